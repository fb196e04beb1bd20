import { buildOrder } from '@dev/fake-api/responses/accounts';

import { computeFillPercent, filterOrders } from '@/domain/orders';

describe('filterOrders', () => {
  const orders = [
    buildOrder({ id: 'june', status: 'Filled', placedAt: '2026-06-15T12:00:00Z' }),
    buildOrder({ id: 'may', status: 'Cancelled', placedAt: '2026-05-15T12:00:00Z' }),
    buildOrder({ id: 'open', orderType: 'Stop', placedAt: '2026-04-15T12:00:00Z' }),
  ];
  const getIds = (criteria) => filterOrders(orders, criteria).map(({ id }) => id);

  test('puts first an open order that was placed before the range', () => {
    expect(getIds({ range: { from: '2026-06-01' } })).toEqual(['open', 'june']);
  });

  test('omits an open order that was placed after the range', () => {
    expect(getIds({ range: { to: '2026-03-31' } })).toEqual([]);
  });

  test('selects by order type', () => {
    expect(getIds({ range: {}, orderType: 'Limit' })).toEqual(['june', 'may']);
  });
});

test.each([
  ['0', 0],
  ['1', 1],
  ['400', 40],
  ['999.5', 99],
  ['1000', 100],
])('%s of 1,000 is %d%% filled', (filledQty, expected) => {
  expect(computeFillPercent(buildOrder({ quantity: '1000', filledQty }))).toBe(expected);
});
