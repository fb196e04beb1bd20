import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

export function buildAlert(fields: Partial<Schemas['Alert']> = {}): Schemas['Alert'] {
  const { kind = 'MarginDebit' } = fields;
  return {
    id: `alert-${kind}`,
    kind,
    date: '2026-03-02',
    clientId: '1',
    clientName: 'Margaret Alvarez',
    accountId: '11',
    registration: 'Individual',
    numberLast4: '4821',
    depositId: null,
    amount: '48210.00',
    percent: null,
    detail: null,
    restrictionType: null,
    activityStatus: null,
    orderSide: null,
    symbol: null,
    quantity: null,
    ...fields,
  };
}

export const alertResponses: CannedResponses = {
  'GET /alerts': { items: [] },
};
