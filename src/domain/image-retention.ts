import type { Schemas } from '@/api/types';

export const IMAGE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const FINAL_STATUSES: Schemas['DepositStatus'][] = ['Accepted', 'Rejected', 'Cancelled'];

/** Whether the deposit reached its final status at least 30 days before `now`. */
export function areImagesExpired(
  deposit: Pick<Schemas['Deposit'], 'events'>,
  now: number,
): boolean {
  return deposit.events.some(
    ({ status, occurredAt }) =>
      FINAL_STATUSES.includes(status) && now - Date.parse(occurredAt) >= IMAGE_RETENTION_MS,
  );
}
