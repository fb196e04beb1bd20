import { createBearerHeader, type SessionSecrets } from '@/api/credentials';
import { isSessionRefusal } from '@/api/session-interceptors';
import type { Schemas } from '@/api/types';

import { sessionActions } from './session';
import {
  activateSession,
  endSession,
  enforceSessionLimits,
  getEndReason,
  measureCurrentLimits,
  saveSession,
} from './session-lifecycle';
import type { AppThunk } from './store';

/** After this long the app unlocks as if offline, and its first request asks the server again. */
const UNLOCK_TIMEOUT_MS = 5000;

/** Shows the biometric prompt, and rejects with a `BiometricError` when it fails. */
export function unlockSession(): AppThunk {
  return async (dispatch, getState, { publicApi, sessionStorage }) => {
    const stored = await sessionStorage.loadSession();
    if (!stored) return dispatch(endSession('revoked'));
    const biometricSecrets = await sessionStorage.loadBiometricSecrets(stored.advisor.id);
    if (!biometricSecrets) return dispatch(endSession('biometricsChanged'));

    const { refreshToken } = stored;
    let secrets: SessionSecrets = { ...biometricSecrets, accessToken: null, refreshToken };
    try {
      const { data } = await publicApi.post<Schemas['TokenPair']>(
        '/auth/unlock',
        { unlockSecret: secrets.unlockSecret },
        { headers: createBearerHeader(refreshToken), timeout: UNLOCK_TIMEOUT_MS },
      );
      secrets = { ...secrets, ...data };
    } catch (error) {
      if (isSessionRefusal(error)) return dispatch(endSession(getEndReason(error)));
    }

    // The session can expire while the prompt is open.
    await dispatch(enforceSessionLimits());
    const limits = measureCurrentLimits(getState());
    if (!limits || getState().session.status !== 'locked') return;
    const expiresAt = Date.now() + limits.msUntilExpiry;
    await dispatch(activateSession({ advisor: stored.advisor, expiresAt }, secrets));
  };
}

export function startStepUp(): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { data } = await api.post<Schemas['Challenge']>('/auth/step-up');
    dispatch(sessionActions.setChallenge(data));
  };
}

export function completeStepUp(code: string): AppThunk {
  return async (_dispatch, getState, { api }) => {
    const challengeId = getState().session.challenge?.challengeId;
    await api.post('/auth/step-up/verify', { challengeId, code });
  };
}

/** Moves the cache key into or out of the stored session, unless `secrets` is no longer current. */
function applyUnlockSecret(secrets: SessionSecrets, unlockSecret: string | null): AppThunk {
  return async (dispatch, _getState, { credentials }) => {
    if (credentials.secrets !== secrets) return;
    secrets.unlockSecret = unlockSecret;
    dispatch(sessionActions.setBiometricsEnabled(unlockSecret !== null));
    await dispatch(saveSession());
  };
}

/** Needs a second factor from the last 5 minutes, and shows the biometric prompt. */
export function enableBiometrics(): AppThunk {
  return async (dispatch, getState, { api, credentials: { secrets }, sessionStorage }) => {
    const advisorId = getState().session.current?.advisor.id;
    if (!advisorId || !secrets) return;
    const { unlockSecret } = (await api.post<Schemas['UnlockSecret']>('/auth/biometrics')).data;
    try {
      const { cacheKey } = secrets;
      await sessionStorage.saveBiometricSecrets(advisorId, { unlockSecret, cacheKey });
    } catch (error) {
      await Promise.allSettled([
        sessionStorage.deleteBiometricSecrets(advisorId),
        api.delete('/auth/biometrics'),
      ]);
      throw error;
    }
    await dispatch(applyUnlockSecret(secrets, unlockSecret));
  };
}

export function disableBiometrics(): AppThunk {
  return async (dispatch, getState, { api, credentials: { secrets }, sessionStorage }) => {
    const advisorId = getState().session.current?.advisor.id;
    if (!advisorId || !secrets) return;
    await api.delete('/auth/biometrics');
    await dispatch(applyUnlockSecret(secrets, null));
    await sessionStorage.deleteBiometricSecrets(advisorId);
  };
}
