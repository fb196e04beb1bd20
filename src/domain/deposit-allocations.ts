import type { Schemas } from '@/api/types';

import type { DraftAllocation, DraftAmounts } from './deposit-draft';
import { parseCents } from './money';
import { formatTypedAmount } from './typed-amount';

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
export function addAllocation(amounts: DraftAmounts, allocation: DraftAllocation): DraftAmounts {
  const { checkAmountText } = amounts;
  const allocations = [...setCheckAmount(amounts, '').allocations, allocation];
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
