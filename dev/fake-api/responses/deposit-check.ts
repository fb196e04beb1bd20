import type { CannedResponses } from '../routes';
import { buildDeposit } from './deposits';

export const depositCheckResponses: CannedResponses = {
  'GET /deposits/schedule': {
    processingDate: '2026-03-03',
    cutoffAt: '2026-03-03T21:00:00Z',
    taxYears: [2026, 2025],
  },
  'POST /deposits': ({ headers }) =>
    buildDeposit({ idempotencyKey: String(headers['idempotency-key']) }),
};
