import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

export function buildAccount(fields: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: '11',
    clientId: '1',
    numberLast4: '4821',
    registration: 'Individual',
    totalValue: '10000.00',
    dayChange: '100.00',
    depositEligible: true,
    restriction: { type: 'None', reason: null, since: null },
    asOf: '2026-03-02T21:00:00Z',
    ...fields,
  };
}

export function buildClient(fields: Partial<Schemas['Client']> = {}): Schemas['Client'] {
  const { id = '1', accounts = [buildAccount()] } = fields;
  return {
    advisorId: '1',
    fullName: 'Margaret Alvarez',
    phone: '415-555-0142',
    email: 'm.alvarez@example.com',
    address: { line1: '218 Laurel Street', city: 'San Carlos', state: 'CA', zip: '94070' },
    ...fields,
    id,
    accountIds: accounts.map((account) => account.id),
    accounts: accounts.map((account) => ({ ...account, clientId: id })),
  };
}

export const clients: Schemas['Client'][] = [
  buildClient({
    accounts: [
      buildAccount(),
      buildAccount({ id: '12', numberLast4: '0937', registration: 'IRA', totalValue: '5400.25' }),
    ],
  }),
  buildClient({
    id: '2',
    fullName: 'Thomas Ellery',
    phone: '617-555-0117',
    email: 't.ellery@example.com',
    accounts: [
      buildAccount({ id: '21', numberLast4: '1184', totalValue: '204310.02' }),
      buildAccount({
        id: '22',
        numberLast4: '3359',
        registration: 'Trust',
        totalValue: '61870.00',
        restriction: {
          type: 'NoDeposits',
          reason: 'Trustee certification has expired',
          since: '2026-01-12',
        },
      }),
      buildAccount({
        id: '23',
        numberLast4: '7730',
        registration: 'Joint',
        totalValue: '706.61',
        restriction: { type: 'Frozen', reason: 'Court order on file', since: '2026-02-04' },
      }),
    ],
  }),
];

export const clientResponses: CannedResponses = {
  'GET /clients': { items: clients },
};
