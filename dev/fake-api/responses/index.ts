import type { CannedResponses } from '../routes';
import { accountResponses } from './accounts';
import { alertResponses } from './alerts';
import { authResponses } from './auth';
import { checkCaptureResponses } from './check-capture';
import { clientResponses } from './clients';
import { depositCheckResponses } from './deposit-check';
import { depositResponses } from './deposits';
import { holdingResponses } from './holdings';
import { marketResponses } from './market';

/** The first matching route answers, so fixed paths come before templates that also match. */
export const cannedResponses: CannedResponses = {
  ...accountResponses,
  ...alertResponses,
  ...authResponses,
  ...checkCaptureResponses,
  ...clientResponses,
  ...depositCheckResponses,
  ...depositResponses,
  ...holdingResponses,
  ...marketResponses,
};
