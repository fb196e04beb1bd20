import { advisor } from '@dev/fake-api/responses/auth';
import { buildAccount } from '@dev/fake-api/responses/clients';

import { computeTaxYears, getIneligibilityReason } from '@/domain/deposit-rules';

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
