import { clients } from '@dev/fake-api/responses/clients';
import { buildAllocation, buildDraft, buildSplitAllocations } from '@tests/support/drafts';

import {
  addAllocation,
  copyDepositAmounts,
  removeAllocation,
  setCheckAmount,
} from '@/domain/deposit-allocations';

const splitDraft = buildDraft({ allocations: buildSplitAllocations() });

function getAmountTexts({ allocations }) {
  return allocations.map(({ amountText }) => amountText);
}

test('a single account follows the check amount', () => {
  expect(getAmountTexts(setCheckAmount(buildDraft(), '750'))).toEqual(['750']);
});

test('a split keeps its amounts when the check amount changes', () => {
  expect(getAmountTexts(setCheckAmount(splitDraft, '750'))).toEqual(['300', '200']);
});

test.each([
  ['first', ['500'], buildDraft({ allocations: [] })],
  ['second', ['', ''], buildDraft()],
  ['third', ['300', '200', ''], splitDraft],
])('adding a %s account leaves the amounts %j', (_ordinal, expected, draft) => {
  const allocation = buildAllocation({ accountId: '99', amountText: '' });

  expect(getAmountTexts(addAllocation(draft, allocation))).toEqual(expected);
});

test('the last remaining account takes the whole check', () => {
  expect(getAmountTexts(removeAllocation(splitDraft, '11'))).toEqual(['500']);
});

test('a copied deposit omits an account that left the book', () => {
  const allocations = [
    { accountId: '11', amount: '1000.00' },
    { accountId: '21', amount: '200.00' },
    { accountId: '99', amount: '50.00' },
  ];

  expect(copyDepositAmounts({ checkAmount: '1250.00', allocations }, clients)).toEqual({
    checkAmountText: '1,250.00',
    allocations: [
      { accountId: '11', clientId: '1', amountText: '1,000.00' },
      { accountId: '21', clientId: '2', amountText: '200.00' },
    ],
  });
});
