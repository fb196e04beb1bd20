import type { CannedResponses } from '../routes';

export const marketResponses: CannedResponses = {};
