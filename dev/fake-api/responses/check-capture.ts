import type { CannedResponses } from '../routes';

export const checkCaptureResponses: CannedResponses = {};
