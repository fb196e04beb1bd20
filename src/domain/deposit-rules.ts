import { format } from 'date-fns/format';

import type { Schemas } from '@/api/types';

import { RESTRICTION_LABELS } from './accounts';
import type { DepositDraft, DraftAllocation, DraftAmounts } from './deposit-draft';
import { parseCents, serializeCents } from './money';
import { formatTypedAmount, parseTypedAmount } from './typed-amount';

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

export function createAllocation(account: Schemas['Account'], clientName: string): DraftAllocation {
  return {
    accountId: account.id,
    clientId: account.clientId,
    clientName,
    registration: account.registration,
    numberLast4: account.numberLast4,
    amountText: '',
    contributionType: null,
    taxYear: null,
  };
}

/** A single account receives the whole check. */
export function setCheckAmount(
  { allocations }: DraftAmounts,
  checkAmountText: string,
): DraftAmounts {
  return {
    checkAmountText,
    allocations:
      allocations.length === 1
        ? allocations.map((allocation) => ({ ...allocation, amountText: checkAmountText }))
        : allocations,
  };
}

/** A second account starts the split from zero, since the first one held the whole check. */
export function addAllocation(amounts: DraftAmounts, added: DraftAllocation): DraftAmounts {
  const { checkAmountText } = amounts;
  const allocations = [...setCheckAmount(amounts, '').allocations, added];
  return setCheckAmount({ checkAmountText, allocations }, checkAmountText);
}

export function removeAllocation(amounts: DraftAmounts, accountId: string): DraftAmounts {
  const { checkAmountText } = amounts;
  const allocations = amounts.allocations.filter(
    (allocation) => allocation.accountId !== accountId,
  );
  return setCheckAmount({ checkAmountText, allocations }, checkAmountText);
}

/** Copies a deposit's amounts, without the accounts that have since left the advisor's book. */
export function copyDepositAmounts(
  deposit: Schemas['Deposit'],
  clients: readonly Schemas['Client'][],
): DraftAmounts {
  const allocations = deposit.allocations.flatMap(({ amount, ...allocation }) => {
    const client = clients.find(({ accountIds }) => accountIds.includes(allocation.accountId));
    if (!client) return [];
    return {
      ...allocation,
      clientId: client.id,
      amountText: formatTypedAmount(parseCents(amount)),
    };
  });
  const checkAmountText = formatTypedAmount(parseCents(deposit.checkAmount));
  return setCheckAmount({ checkAmountText, allocations }, checkAmountText);
}

function serializeTypedAmount(text: string): string {
  const cents = parseTypedAmount(text);
  if (cents === null) throw new RangeError('text must be a valid amount');
  return serializeCents(cents);
}

/** Throws unless every amount in `draft` is valid. */
export function buildDepositMetadata(draft: DepositDraft): Schemas['DepositMetadata'] {
  return {
    checkAmount: serializeTypedAmount(draft.checkAmountText),
    allocations: draft.allocations.map(({ accountId, amountText, contributionType, taxYear }) => ({
      accountId,
      amount: serializeTypedAmount(amountText),
      contributionType,
      taxYear,
    })),
    checkNumber: draft.checkNumber,
    frontCorners: draft.photos.front?.corners,
    backCorners: draft.photos.back?.corners,
    capturedLat: draft.coordinates?.latitude ?? null,
    capturedLon: draft.coordinates?.longitude ?? null,
  };
}
