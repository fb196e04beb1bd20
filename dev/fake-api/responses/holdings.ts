import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

export function buildHolder(fields: Partial<Schemas['Holding']> = {}): Schemas['Holding'] {
  return {
    clientId: '1',
    clientName: 'Margaret Alvarez',
    clientPhone: '415-555-0142',
    clientTotalValue: '15400.25',
    quantity: '40',
    marketValue: '8000.00',
    ...fields,
  };
}

const holders: Schemas['Holding'][] = [
  buildHolder({
    clientId: '2',
    clientName: 'Thomas Ellery',
    clientPhone: '617-555-0117',
    clientTotalValue: '266886.63',
    quantity: '120',
    marketValue: '24000.00',
  }),
  buildHolder(),
];

export const holdingResponses: CannedResponses = {
  'GET /holdings': { items: holders },
  'GET /holdings/symbols': {
    items: [{ symbol: 'AAPL', description: 'Apple Inc.', clientCount: holders.length }],
  },
};
