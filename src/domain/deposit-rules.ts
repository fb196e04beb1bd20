import { format } from 'date-fns/format';

import type { Schemas } from '@/api/types';

import { RESTRICTION_LABELS } from './accounts';
import type { DraftAllocation } from './deposit-draft';

export const MAX_ALLOCATION_COUNT = 5;

/** Returns why the account takes no deposit, in the advisor's words, or null when it does. */
export function getIneligibilityReason(account: Schemas['Account']): string | null {
  const { type, reason } = account.restriction;
  if (type === 'NoDeposits' || type === 'Frozen') return reason || RESTRICTION_LABELS[type];
  return account.depositEligible ? null : 'Not eligible for check deposits';
}

export function isRetirementAccount({
  registration,
}: Pick<DraftAllocation, 'registration'>): boolean {
  return registration === 'IRA' || registration === 'Roth';
}

/** The tax years open to a contribution, newest first, for when the server cannot be asked. */
export function computeTaxYears(policy: Schemas['Policy'], now = new Date()): number[] {
  const year = now.getFullYear();
  return format(now, 'MM-dd') <= policy.priorYearContributionDeadline ? [year, year - 1] : [year];
}
