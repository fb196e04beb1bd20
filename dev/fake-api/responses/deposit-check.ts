import type { CannedResponses } from '../routes';

export const depositCheckResponses: CannedResponses = {};
