import { buildAccount } from '@dev/fake-api/responses/clients';

import { computeValuation, formatValuationTime } from '@/domain/valuation';

const reportedAccount = buildAccount({ totalValue: '110.00', dayChange: '10.00' });
const unreportedAccount = buildAccount({ totalValue: '900.00', dayChange: null });

test('the day change percent is against the previous value', () => {
  expect(computeValuation([reportedAccount]).dayChangePercent).toBe(10);
});

test('the day change is unknown when no account reports one', () => {
  expect(computeValuation([unreportedAccount])).toMatchObject({
    dayChange: null,
    dayChangePercent: null,
  });
});

test('an account with no day change is counted apart, not as unchanged', () => {
  expect(computeValuation([reportedAccount, unreportedAccount])).toEqual({
    totalValue: 101_000,
    dayChange: 1000,
    dayChangePercent: 10,
    unreportedAccountCount: 1,
  });
});

test('an empty account needs no day change', () => {
  const emptyAccount = buildAccount({ totalValue: '0.00', dayChange: null });

  expect(computeValuation([reportedAccount, emptyAccount]).unreportedAccountCount).toBe(0);
});

test('a negative previous value has no day change percent', () => {
  const account = buildAccount({ totalValue: '-90.00', dayChange: '10.00' });

  expect(computeValuation([account]).dayChangePercent).toBeNull();
});

test.each([
  [['2026-03-06T09:42:05', '2026-03-06T09:42:50'], 'As of 09:42'],
  [['2026-03-06T09:42:00', '2026-03-06T08:15:00'], 'As of 08:15 to 09:42 today'],
  [['2026-03-06T09:42:00', '2026-03-02T16:00:00'], 'As of Mar 2 to 09:42 today'],
  [['2026-03-02T16:00:00', '2026-03-05T16:00:00'], 'As of Mar 2 to 16:00 yesterday'],
  [[], null],
])('accounts valued at %j give %p', (localTimes, expectedText) => {
  const accounts = localTimes.map((time) => buildAccount({ asOf: new Date(time).toISOString() }));

  expect(formatValuationTime(accounts, Date.parse('2026-03-06T12:00:00'))).toBe(expectedText);
});

test('an empty account does not widen the valuation time', () => {
  const emptyAccount = buildAccount({ totalValue: '0.00', asOf: '2020-01-02T12:00:00Z' });

  expect(formatValuationTime([reportedAccount, emptyAccount])).toBe(
    formatValuationTime([reportedAccount]),
  );
});
