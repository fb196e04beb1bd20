import { createBearerHeader } from '@/api/credentials';
import type { Schemas } from '@/api/types';
import { SESSION_LIFETIME_MS } from '@/domain/session-limits';
import type { BiometricSecrets } from '@/storage/session-storage';

import { sessionActions, type OptInReason } from './session';
import { activateSession, loadStoredSession, revokeSession } from './session-lifecycle';
import type { AppThunk } from './store';

export function startSignIn(request: Schemas['LoginRequest']): AppThunk {
  return async (dispatch, _getState, { publicApi }) => {
    const { data } = await publicApi.post<Schemas['Challenge']>('/auth/login', request);
    dispatch(sessionActions.setChallenge(data));
  };
}

/** Replaces the SMS code of the pending sign-in or step-up challenge. */
export function resendCode(): AppThunk {
  return async (dispatch, getState, { publicApi }) => {
    const challengeId = getState().session.challenge?.challengeId;
    const { data } = await publicApi.post<Schemas['Challenge']>('/auth/resend', { challengeId });
    dispatch(sessionActions.setChallenge(data));
  };
}

export function completeSignIn(code: string): AppThunk {
  return async (dispatch, getState, { dependencies, publicApi, sessionStorage }) => {
    const { data } = await publicApi.post<Schemas['SignInResult']>('/auth/verify', {
      challengeId: getState().session.challenge?.challengeId,
      code,
      deviceId: await sessionStorage.loadDeviceId(),
    });
    const expiresAt = Date.now() + SESSION_LIFETIME_MS;
    const previousCacheKey = await dispatch(replacePreviousSession(data.advisor.id));
    const { secrets, isEnabled, optInReason } = await dispatch(resolveEnrollment(data));
    const cacheKey =
      secrets?.cacheKey ?? previousCacheKey ?? (await dependencies.cryptography.createKey());

    const advisor = { ...data.advisor, biometricEnabled: isEnabled };
    const { accessToken, refreshToken } = data;
    const unlockSecret = secrets?.unlockSecret ?? null;
    await dispatch(
      activateSession(
        { advisor, expiresAt },
        { accessToken, refreshToken, unlockSecret, cacheKey },
        optInReason,
      ),
    );
  };
}

/** Revokes a locked session, and returns its stored cache key if it belongs to `advisorId`. */
function replacePreviousSession(advisorId: string): AppThunk<string | null> {
  return async (dispatch, _getState, { cache, dependencies }) => {
    const { crashReporter, notifications } = dependencies;
    const previous = await dispatch(loadStoredSession());
    if (!previous) return null;
    void dispatch(revokeSession(previous.refreshToken));
    if (previous.advisor.id === advisorId) return previous.cacheKey;
    await cache.destroy();
    await notifications.dismissNotifications().catch(crashReporter.reportError);
    return null;
  };
}

interface Enrollment {
  isEnabled: boolean;
  /** Absent when biometrics are off or the prompt failed. */
  secrets?: BiometricSecrets;
  optInReason?: OptInReason;
}

/** Reads the biometric item. Writing it here would accept a newly enrolled face or finger. */
function resolveEnrollment({
  advisor,
  accessToken,
}: Schemas['SignInResult']): AppThunk<Enrollment> {
  return async (_dispatch, _getState, { dependencies, publicApi, sessionStorage }) => {
    const isFirstSignIn = await sessionStorage.registerAdvisor(advisor.id);
    if (!advisor.biometricEnabled) {
      const shouldOffer =
        isFirstSignIn && (await dependencies.biometrics.getStatus()).failure !== 'noHardware';
      return { isEnabled: false, optInReason: shouldOffer ? 'firstSignIn' : undefined };
    }

    try {
      const secrets = await sessionStorage.loadBiometricSecrets(advisor.id);
      if (secrets) return { isEnabled: true, secrets };
    } catch {
      return { isEnabled: true };
    }
    // If this request is lost, the next sign-in repeats it.
    const headers = createBearerHeader(accessToken);
    await publicApi.delete('/auth/biometrics', { headers }).catch(() => {});
    return { isEnabled: false, optInReason: 'biometricsChanged' };
  };
}
