import type { Schemas } from '@/api/types';

import { isOpenStatus } from './deposits';

export const IMAGE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Whether the deposit reached its final status at least 30 days before `now`. */
export function areImagesExpired(
  deposit: Pick<Schemas['Deposit'], 'events'>,
  now: number,
): boolean {
  return deposit.events.some(
    ({ status, occurredAt }) =>
      !isOpenStatus(status) && now - Date.parse(occurredAt) >= IMAGE_RETENTION_MS,
  );
}
