import { advisor } from '@dev/fake-api/responses/auth';
import { buildAccount, clients } from '@dev/fake-api/responses/clients';
import { buildAllocation, buildDraft, buildPhoto } from '@tests/support/drafts';

import { summarizeDraft } from '@/domain/deposit-draft';
import { describeRefusal } from '@/domain/deposit-refusals';
import {
  addAllocation,
  computeTaxYears,
  copyDepositAmounts,
  getIneligibilityReason,
  removeAllocation,
  setCheckAmount,
} from '@/domain/deposit-rules';
import { areImagesExpired } from '@/domain/image-retention';

const splitDraft = buildDraft({
  allocations: [
    buildAllocation({ amountText: '300' }),
    buildAllocation({ accountId: '21', clientId: '2', amountText: '200' }),
  ],
});

function getAmountTexts({ allocations }) {
  return allocations.map(({ amountText }) => amountText);
}

test.each([
  [{ restriction: { type: 'CloseOnly', reason: 'Margin call' } }, null],
  [{ restriction: { type: 'NoDeposits', reason: 'Papers expired' } }, 'Papers expired'],
  [{ restriction: { type: 'Frozen', reason: null } }, 'Frozen'],
  [{ depositEligible: false }, 'Not eligible for check deposits'],
])('an account with %j has the ineligibility reason %s', (fields, expected) => {
  expect(getIneligibilityReason(buildAccount(fields))).toBe(expected);
});

test.each([
  ['2027-04-15T23:59', [2027, 2026]],
  ['2027-04-16T00:00', [2027]],
])('at %s the open tax years are %j', (time, expected) => {
  expect(computeTaxYears(advisor.policy, new Date(time))).toEqual(expected);
});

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
  const added = buildAllocation({ accountId: '99', amountText: '' });

  expect(getAmountTexts(addAllocation(draft, added))).toEqual(expected);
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

test.each([
  ['Sent, not confirmed', { isOutcomeUnknown: true }],
  ['Check amount missing', { checkAmountText: '' }],
  ['No account chosen', { allocations: [] }],
  ['Amounts don’t add up', { checkAmountText: '501' }],
  ['Photos missing', { photos: { front: null, back: null } }],
  ['Back photo missing', { photos: { front: buildPhoto(), back: null } }],
  ['Ready to review', {}],
])('a draft’s progress reads "%s"', (expected, fields) => {
  expect(summarizeDraft(buildDraft(fields)).progress).toBe(expected);
});

test('a draft’s title counts the other clients', () => {
  expect(summarizeDraft(splitDraft).title).toBe('Margaret Alvarez + 1');
});

test.each([
  [{ code: 'account_not_eligible' }, 'amounts'],
  [{ code: 'account_restricted' }, 'amounts'],
  [{ code: 'allocation_mismatch' }, 'amounts'],
  [{ code: 'deposit_limit_exceeded' }, 'amounts'],
  [{ code: 'duplicate_account' }, 'amounts'],
  [{ code: 'invalid_contribution' }, 'amounts'],
  [{ code: 'invalid_request' }, 'amounts'],
  [{ code: 'invalid_tax_year' }, 'amounts'],
  [{ code: 'not_found' }, 'amounts'],
  [{ code: 'duplicate_check' }, 'front'],
  [{ code: 'request_entity_too_large' }, 'front'],
  [{ code: 'image_rejected', side: 'back' }, 'back'],
])('the refusal %j is fixed on the %s step', (error, expected) => {
  expect(describeRefusal({ message: 'Refused.', ...error }).fixStep).toBe(expected);
});

test.each(['duplicate_check', 'idempotency_conflict'])('%s names the existing deposit', (code) => {
  expect(describeRefusal({ code, reference: 'DEP-7K4M-92QX' }).message).toContain('DEP-7K4M-92QX');
});

test.each([
  ['Accepted', '2027-03-31T11:59:59Z', false],
  ['Accepted', '2027-03-31T12:00:00Z', true],
  ['Rejected', '2027-03-31T12:00:00Z', true],
  ['Cancelled', '2027-03-31T12:00:00Z', true],
  ['UnderReview', '2028-01-01T00:00:00Z', false],
])('for a deposit %s at noon on March 1, expiry at %s is %s', (status, now, expected) => {
  const events = [
    { status: 'Submitted', occurredAt: '2027-01-04T12:00:00Z' },
    { status, occurredAt: '2027-03-01T12:00:00Z' },
  ];

  expect(areImagesExpired({ events }, Date.parse(now))).toBe(expected);
});
