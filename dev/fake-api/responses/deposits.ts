import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

const SUBMITTED_AT = '2026-03-02T15:04:00Z';

export function buildDeposit(fields: Partial<Schemas['Deposit']> = {}): Schemas['Deposit'] {
  const { id = '71' } = fields;
  return {
    id,
    advisorId: '1',
    reference: 'DEP-7K4M-92QX',
    idempotencyKey: 'draft-71',
    checkAmount: '500.00',
    checkNumber: '1042',
    allocations: [
      {
        accountId: '11',
        amount: '500.00',
        contributionType: null,
        taxYear: null,
        clientName: 'Margaret Alvarez',
        registration: 'Individual',
        numberLast4: '4821',
      },
    ],
    frontImagePath: `/deposits/${id}/images/front`,
    backImagePath: `/deposits/${id}/images/back`,
    status: 'Submitted',
    rejectReason: null,
    events: [{ status: 'Submitted', occurredAt: SUBMITTED_AT }],
    capturedLat: null,
    capturedLon: null,
    processingDate: '2026-03-02',
    createdAt: SUBMITTED_AT,
    updatedAt: SUBMITTED_AT,
    ...fields,
  };
}

export const depositResponses: CannedResponses = {
  'GET /deposits': { items: [], nextCursor: null },
  'GET /deposits/{deposit_id}': buildDeposit(),
  // The start and end markers of a JPEG.
  'GET /deposits/{deposit_id}/images/{side}': Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
  'POST /deposits/{deposit_id}/cancel': buildDeposit({ status: 'Cancelled' }),
};
