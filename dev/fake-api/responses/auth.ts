import type { Schemas } from '@/api/types';
import { SESSION_LIFETIME_MS } from '@/domain/session-limits';

import type { CannedResponses } from '../routes';

export const advisor: Schemas['Advisor'] = {
  id: '1',
  userId: 'jwhitfield',
  repCode: 'W208',
  displayName: 'Jordan Whitfield',
  mfaEnrolled: true,
  biometricEnabled: false,
  sessionTimeoutMin: 10,
  depositNotificationsEnabled: true,
  policy: {
    depositLimit: '50000.00',
    depositCutoffTime: '16:00:00',
    endorsement: 'For mobile deposit only',
    priorYearContributionDeadline: '04-15',
  },
};

export const challenge: Schemas['Challenge'] = {
  challengeId: 'challenge-1',
  method: 'sms',
  phoneLast4: '0188',
  resendAfter: 30,
};

function buildTokenPair(sequenceNumber: number): Schemas['TokenPair'] {
  return {
    accessToken: `access-token-${sequenceNumber}`,
    refreshToken: `refresh-token-${sequenceNumber}`,
  };
}

export function buildSignInResult(
  advisorOverrides: Partial<Schemas['Advisor']> = {},
): Schemas['SignInResult'] {
  return {
    ...buildTokenPair(1),
    advisor: { ...advisor, ...advisorOverrides },
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS).toISOString(),
  };
}

export const authResponses: CannedResponses = {
  'GET /health': { status: 'ok' },
  'GET /me': advisor,
  'PATCH /me': ({ body }) => ({ ...advisor, ...JSON.parse(body) }),
  'POST /auth/login': challenge,
  'POST /auth/resend': challenge,
  'POST /auth/verify': () => buildSignInResult(),
  'POST /auth/refresh': buildTokenPair(2),
  'POST /auth/unlock': buildTokenPair(3),
  'POST /auth/heartbeat': null,
  'POST /auth/logout': null,
  'POST /auth/step-up': { ...challenge, challengeId: 'step-up-1' },
  'POST /auth/step-up/verify': null,
  'POST /auth/biometrics': { unlockSecret: 'unlock-secret-1' },
  'DELETE /auth/biometrics': null,
};
