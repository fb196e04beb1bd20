import type { CannedResponses } from '../routes';

export const accountResponses: CannedResponses = {};
