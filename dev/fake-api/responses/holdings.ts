import type { CannedResponses } from '../routes';

export const holdingResponses: CannedResponses = {};
