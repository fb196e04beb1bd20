import type { CannedResponses } from '../routes';

export const depositResponses: CannedResponses = {};
