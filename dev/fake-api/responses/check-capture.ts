import type { CannedResponses } from '../routes';

const micr = { routingNumber: '123456780', accountLast4: '4417', checkNumber: '1042' };

export const checkCaptureResponses: CannedResponses = {
  'POST /deposits/image-analysis': ({ body }) => ({
    warnings: [],
    micr: body.includes('"side":"front"') ? micr : null,
  }),
};
