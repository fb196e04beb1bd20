import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

const SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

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

export const authResponses: CannedResponses = {
  'GET /health': { status: 'ok' },
  'GET /me': advisor,
  'POST /auth/login': challenge,
  'POST /auth/verify': () => ({
    accessToken: 'access-token-1',
    refreshToken: 'refresh-token-1',
    advisor,
    expiresAt: new Date(Date.now() + SESSION_LIFETIME_MS).toISOString(),
  }),
};
