import { subDays } from 'date-fns/subDays';

import type { Schemas } from '@/api/types';
import { formatIsoDate } from '@/domain/dates';

import type { CannedResponses } from '../routes';
import { clients } from './clients';

/** The ISO date `dayCount` days before today. A snapshot's periods all end today. */
export function getPastDate(dayCount: number): string {
  return formatIsoDate(subDays(Date.now(), dayCount).getTime());
}

export function buildPosition(fields: Partial<Schemas['Position']> = {}): Schemas['Position'] {
  const { accountId = '11', symbol = 'AAPL' } = fields;
  return {
    id: `${accountId}-${symbol}`,
    accountId,
    symbol,
    description: 'Apple Inc.',
    quantity: '40',
    price: '200.00',
    marketValue: '8000.00',
    dayChange: '100.00',
    costBasis: '6500.00',
    ...fields,
  };
}

export function buildBalance(fields: Partial<Schemas['Balance']> = {}): Schemas['Balance'] {
  return {
    accountId: '11',
    cash: '1500.00',
    margin: '0.00',
    moneyMarket: '500.00',
    total: '10000.00',
    availableToWithdraw: '2000.00',
    asOf: '2026-03-02T21:00:00Z',
    ...fields,
  };
}

export function buildActivity(fields: Partial<Schemas['Activity']> = {}): Schemas['Activity'] {
  return {
    id: '101',
    accountId: '11',
    kind: 'Dividend',
    status: 'Settled',
    amount: '10.40',
    symbol: 'AAPL',
    tradeDate: getPastDate(5),
    settleDate: getPastDate(5),
    description: 'Apple Inc. dividend',
    ...fields,
  };
}

export function buildOrder(fields: Partial<Schemas['Order']> = {}): Schemas['Order'] {
  return {
    id: '201',
    accountId: '11',
    symbol: 'AAPL',
    side: 'Buy',
    quantity: '10',
    orderType: 'Limit',
    limitPrice: '190.00',
    stopPrice: null,
    status: 'Open',
    filledQty: '0',
    placedAt: `${getPastDate(2)}T15:30:00Z`,
    ...fields,
  };
}

export function buildAccountSnapshot(
  fields: Partial<Schemas['AccountSnapshot']> = {},
): Schemas['AccountSnapshot'] {
  const { accountId = '11', balance = buildBalance({ accountId }) } = fields;
  return {
    accountId,
    positions: [buildPosition({ accountId })],
    balance,
    history: [
      { accountId, date: getPastDate(365), value: '8000.00' },
      { accountId, date: getPastDate(180), value: '8600.00' },
      { accountId, date: getPastDate(90), value: '9100.00' },
      { accountId, date: getPastDate(30), value: '9500.00' },
      { accountId, date: getPastDate(0), value: balance.total },
    ],
    ranges: [
      { range: '1M', startDate: getPastDate(30), netReturnPct: null },
      { range: '3M', startDate: getPastDate(90), netReturnPct: null },
      { range: '6M', startDate: getPastDate(180), netReturnPct: null },
      { range: '1Y', startDate: getPastDate(365), netReturnPct: null },
      { range: 'YTD', startDate: `${new Date().getFullYear()}-01-01`, netReturnPct: null },
    ],
    activity: [buildActivity({ accountId })],
    activityFrom: getPastDate(90),
    orders: [buildOrder({ accountId })],
    ordersFrom: getPastDate(90),
    ...fields,
  };
}

const accounts = clients.flatMap((client) => client.accounts);

function buildCannedSnapshot(accountId = '11'): Schemas['AccountSnapshot'] {
  const total = accounts.find(({ id }) => id === accountId)?.totalValue ?? '10000.00';
  return buildAccountSnapshot({ accountId, balance: buildBalance({ accountId, total }) });
}

export const accountResponses: CannedResponses = {
  // The sync caches nothing by default, so a test's own snapshot is the first one on screen.
  'GET /account-snapshots': { items: [], nextCursor: null },
  'GET /accounts/{account_id}/snapshot': ({ pathParameters }) =>
    buildCannedSnapshot(pathParameters.account_id),
};
