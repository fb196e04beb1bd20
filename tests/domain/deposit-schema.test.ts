import { clients } from '@dev/fake-api/responses/clients';
import { buildAllocation } from '@tests/support/drafts';

import { createAmountsSchema } from '@/domain/deposit-schema';

const accounts = clients.flatMap((client) => client.accounts);
const schema = createAmountsSchema({
  depositLimit: 5_000_000,
  taxYears: [2027],
  accountsById: new Map(accounts.map((account) => [account.id, account])),
});

function getErrors(checkAmountText, allocationFields) {
  const amounts = { checkAmountText, allocations: allocationFields.map(buildAllocation) };
  return schema.validate(amounts, { abortEarly: false }).then(
    () => [],
    (error) => error.errors,
  );
}

function buildAmountFields(...amountTexts) {
  return amountTexts.map((amountText) => ({ amountText }));
}

test.each(['0.01', '50,000.00'])('a check for %s is valid', async (text) => {
  expect(await getErrors(text, buildAmountFields(text))).toEqual([]);
});

test.each([
  ['', 'Enter the check amount.'],
  ['0', 'Enter at least $0.01.'],
  ['1.005', 'Enter an amount such as 1250.00.'],
  ['50000.01', 'The most you can deposit is $50,000.00.'],
])('a check for "%s" is refused', async (text, expected) => {
  expect(await getErrors(text, buildAmountFields(text))).toContain(expected);
});

test('allocations add up without floating-point error', async () => {
  expect(await getErrors('0.30', buildAmountFields('0.10', '0.20'))).toEqual([]);
});

test.each([
  [['300', '199.99'], 'Allocations must total 500.00.'],
  [['300', '200.01'], 'Allocations must total 500.00.'],
  [['500', '0'], 'Enter at least $0.01.'],
  [[], 'Choose at least one account.'],
  [['495', '1', '1', '1', '1', '1'], 'Choose at most 5 accounts.'],
])('splitting 500 as %j is refused', async (amountTexts, expected) => {
  expect(await getErrors('500', buildAmountFields(...amountTexts))).toEqual([expected]);
});

test.each([
  [{ accountId: '23' }, 'This account can’t take deposits: Court order on file'],
  [{ accountId: '99' }, 'This account is no longer in your book. Remove it.'],
  [{ registration: 'Roth' }, 'Choose a contribution, rollover or transfer.'],
  [
    { registration: 'IRA', contributionType: 'Contribution', taxYear: 2026 },
    'Contributions for 2026 are closed. Choose another year.',
  ],
])('an allocation with %j is refused', async (fields, expected) => {
  expect(await getErrors('500', [fields])).toEqual([expected]);
});
