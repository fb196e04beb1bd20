import { buildAlert } from '@dev/fake-api/responses/alerts';

import { createDraft } from '@/domain/deposit-draft';
import { buildDraftItems, buildServerItems } from '@/features/alerts/alert-items';

const MIDNIGHT = Date.parse('2026-03-06T00:00:00');
const yesterdayDraft = createDraft('draft-1', { updatedAt: MIDNIGHT - 1 });

function buildItem(fields) {
  return buildServerItems([buildAlert(fields)])[0];
}

test.each([
  [{ kind: 'NewRestriction' }, {}],
  [{ kind: 'RejectedOrder' }, { tab: 'activity', segment: 'orders' }],
  [
    { kind: 'LargeWithdrawal', activityStatus: 'Pending' },
    { tab: 'activity', segment: 'pending' },
  ],
  [
    { kind: 'LargeWithdrawal', activityStatus: 'Settled' },
    { tab: 'activity', segment: 'history' },
  ],
  [{ kind: 'MarginDebit' }, { tab: 'balances' }],
  [{ kind: 'HighCash' }, { tab: 'balances' }],
])('%j opens the account at %j', (fields, expectedParams) => {
  expect(buildItem(fields).href).toEqual({
    pathname: '/accounts/[accountId]',
    params: { accountId: '11', ...expectedParams },
  });
});

test('a rejected deposit opens the deposit', () => {
  expect(buildItem({ kind: 'RejectedDeposit', depositId: '7' }).href).toEqual({
    pathname: '/deposits/[depositId]',
    params: { depositId: '7' },
  });
});

test('a withdrawal is shown as a negative amount', () => {
  expect(buildItem({ kind: 'LargeWithdrawal', amount: '600.00' }).figure.amount).toBe(-60_000);
});

test('a draft from before midnight raises an alert that resumes it', () => {
  expect(buildDraftItems([yesterdayDraft], MIDNIGHT)).toMatchObject([
    {
      title: 'Check not submitted',
      details: ['Draft from yesterday'],
      href: { pathname: '/deposit-check', params: { draftId: 'draft-1' } },
    },
  ]);
});

test('a draft from today raises no alert', () => {
  expect(buildDraftItems([{ ...yesterdayDraft, updatedAt: MIDNIGHT }], MIDNIGHT)).toEqual([]);
});

test('a draft that may have reached the server is not called unsubmitted', () => {
  const [item] = buildDraftItems([{ ...yesterdayDraft, isOutcomeUnknown: true }], MIDNIGHT);

  expect(item.title).toBe('Check sent, not confirmed');
});
