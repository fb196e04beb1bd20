import { array, object, string, type ObjectSchema, type StringSchema } from 'yup';

import type { Schemas } from '@/api/types';

import { computeUnallocatedAmount, type DraftAllocation, type DraftAmounts } from './deposit-draft';
import { getIneligibilityReason, isRetirementAccount, MAX_ALLOCATION_COUNT } from './deposit-rules';
import { formatCents, type Cents } from './money';
import { formatTypedAmount, parseTypedAmount } from './typed-amount';

export interface DepositConstraints {
  depositLimit: Cents;
  taxYears: readonly number[];
  /** Undefined while the book is not loaded, which leaves the accounts to the server's check. */
  accountsById: ReadonlyMap<string, Schemas['Account']> | undefined;
}

function createAmountSchema(missingMessage: string): StringSchema<string> {
  return string()
    .defined()
    .test((text, { createError }) => {
      const cents = parseTypedAmount(text);
      if (text.trim() === '') return createError({ message: missingMessage });
      if (cents === null) return createError({ message: 'Enter an amount such as 1250.00.' });
      return cents > 0 || createError({ message: 'Enter at least $0.01.' });
    });
}

function findAccountProblem(
  accountId: string,
  { accountsById }: DepositConstraints,
): string | null {
  if (!accountsById) return null;
  const account = accountsById.get(accountId);
  if (!account) return 'This account is no longer in your book. Remove it.';
  const reason = getIneligibilityReason(account);
  return reason && `This account can’t take deposits: ${reason}`;
}

function findContributionProblem(
  allocation: DraftAllocation,
  { taxYears }: DepositConstraints,
): string | null {
  if (!isRetirementAccount(allocation)) return null;
  if (allocation.contributionType === null) return 'Choose a contribution, rollover or transfer.';
  if (allocation.taxYear === null || taxYears.includes(allocation.taxYear)) return null;
  return `Contributions for ${allocation.taxYear} are closed. Choose another year.`;
}

/** Builds a field that fails with the message that `findProblem` returns for its parent object. */
function createRuleSchema<Parent>(
  findProblem: (parent: Parent) => string | null,
): StringSchema<string | null | undefined> {
  return string()
    .nullable()
    .test((_value, { parent, createError }) => {
      const problem = findProblem(parent as Parent);
      // A function, because yup would expand "${…}" in a string such as a restriction's reason.
      return problem === null || createError({ message: () => problem });
    });
}

function findTotalProblem(amounts: DraftAmounts): string | null {
  if (amounts.allocations.length === 0) return 'Choose at least one account.';
  if (amounts.allocations.length > MAX_ALLOCATION_COUNT) {
    return `Choose at most ${MAX_ALLOCATION_COUNT} accounts.`;
  }
  const checkAmount = parseTypedAmount(amounts.checkAmountText);
  if (!checkAmount || computeUnallocatedAmount(amounts) === 0) return null;
  return `Allocations must total ${formatTypedAmount(checkAmount)}.`;
}

/** `total` has no value. It carries the error of the allocations as a whole. */
export type AmountsFormValues = DraftAmounts & { total?: undefined };

export function createAmountsSchema(
  constraints: DepositConstraints,
): ObjectSchema<AmountsFormValues> {
  const { depositLimit } = constraints;
  const schema = object({
    checkAmountText: createAmountSchema('Enter the check amount.').test({
      message: `The most you can deposit is ${formatCents(depositLimit)}.`,
      test: (text) => (parseTypedAmount(text) ?? 0) <= depositLimit,
    }),
    allocations: array(
      object({
        accountId: createRuleSchema<DraftAllocation>(({ accountId }) =>
          findAccountProblem(accountId, constraints),
        ),
        amountText: createAmountSchema('Enter an amount.'),
        contributionType: createRuleSchema<DraftAllocation>((allocation) =>
          findContributionProblem(allocation, constraints),
        ),
      }),
    ).required(),
    total: createRuleSchema(findTotalProblem),
  });
  // The schema names only the fields that have a rule, and passes the others through.
  return schema as ObjectSchema<AmountsFormValues>;
}

export const checkNumberSchema = object({
  checkNumber: string()
    .defined()
    .trim()
    .matches(/^\d{0,20}$/, 'Enter up to 20 digits.'),
});
