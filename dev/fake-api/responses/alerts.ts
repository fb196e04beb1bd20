import type { CannedResponses } from '../routes';

export const alertResponses: CannedResponses = {};
