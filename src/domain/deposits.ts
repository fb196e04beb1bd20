import type { Schemas } from '@/api/types';

type Deposit = Schemas['Deposit'];
type DepositStatus = Schemas['DepositStatus'];

export const DEPOSIT_STATUS_LABELS: Record<DepositStatus, string> = {
  Submitted: 'Submitted',
  UnderReview: 'Under review',
  Accepted: 'Accepted',
  Rejected: 'Rejected',
  Cancelled: 'Cancelled',
};

/** Whether the back office sets `status`, as opposed to the advisor. */
export function isBackOfficeStatus(status: DepositStatus): boolean {
  return status !== 'Submitted' && status !== 'Cancelled';
}

export function isOpenStatus(status: DepositStatus): boolean {
  return status === 'Submitted' || status === 'UnderReview';
}

/** "Margaret Alvarez", or "Margaret Alvarez + 1" for a check that spans clients. */
export function formatClientNames([firstName = '', ...otherNames]: readonly string[]): string {
  return otherNames.length > 0 ? `${firstName} + ${otherNames.length}` : firstName;
}

export type Contribution = Pick<Schemas['DepositAllocation'], 'contributionType' | 'taxYear'>;

/** "Contribution for 2026", "Rollover", or null when no type is chosen. */
export function formatContribution({ contributionType, taxYear }: Contribution): string | null {
  return taxYear === null ? contributionType : `${contributionType} for ${taxYear}`;
}

/** The server's time of the newest change to `deposits`, in milliseconds; 0 for none. */
export function getLastChangeTime(deposits: readonly Deposit[]): number {
  return Math.max(0, ...deposits.map((deposit) => Date.parse(deposit.updatedAt)));
}
