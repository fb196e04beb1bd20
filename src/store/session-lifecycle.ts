import { createBearerHeader, type SessionSecrets } from '@/api/credentials';
import type { ApiError } from '@/api/errors';
import { measureSessionLimits, readClocks, type SessionLimits } from '@/domain/session-limits';
import type { StoredSession } from '@/storage/session-storage';

import { sessionActions, type EndReason, type OptInReason, type Session } from './session';
import type { AppState, AppThunk } from './store';

/** Measures the current session's limits now. Returns null when signed out. */
export function measureCurrentLimits({ session }: AppState): SessionLimits | null {
  if (!session.current) return null;
  const timeoutMin = session.current.advisor.sessionTimeoutMin;
  return measureSessionLimits({ ...session.current, timeoutMin }, readClocks());
}

export function getEndReason({ body }: ApiError): EndReason {
  if (body.code === 'session_expired') return 'expired';
  return body.code === 'invalid_unlock_secret' ? 'unlockRefused' : 'revoked';
}

/** An unreadable item counts as no session, so that signing in remains possible. */
export function loadStoredSession(): AppThunk<StoredSession | null> {
  return async (_dispatch, _getState, { dependencies, sessionStorage }) => {
    try {
      // After a reinstall, this deletes the stored session.
      await sessionStorage.loadDeviceId();
      return await sessionStorage.loadSession();
    } catch (error) {
      dependencies.crashReporter.reportError(error);
      return null;
    }
  };
}

export function saveSession(): AppThunk {
  return async (_dispatch, getState, { credentials, dependencies, sessionStorage }) => {
    const { current } = getState().session;
    const { secrets } = credentials;
    if (!current || !secrets) return;
    await sessionStorage
      .saveSession({
        advisor: current.advisor,
        expiresAt: current.expiresAt,
        lastActivityAt: current.lastActivity.wallMs,
        refreshToken: secrets.refreshToken,
        cacheKey: current.canUnlock ? null : secrets.cacheKey,
      })
      .catch(dependencies.crashReporter.reportError);
  };
}

/** Reads the stored session at launch. It always starts locked. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState) => {
    const stored = await dispatch(loadStoredSession());
    if (getState().session.status === 'restoring') {
      const session = stored && {
        advisor: stored.advisor,
        canUnlock: stored.cacheKey === null,
        expiresAt: stored.expiresAt,
        lastActivity: { ...readClocks(), wallMs: stored.lastActivityAt },
      };
      dispatch(sessionActions.setRestored(session));
    }
    await dispatch(enforceSessionLimits());
  };
}

export function activateSession(
  { advisor, expiresAt }: Pick<Session, 'advisor' | 'expiresAt'>,
  secrets: SessionSecrets,
  optInReason: OptInReason | null = null,
): AppThunk {
  return async (dispatch, _getState, { cache, credentials }) => {
    const canUnlock = secrets.unlockSecret !== null;
    const current = { advisor, canUnlock, expiresAt, lastActivity: readClocks() };
    await cache.open(secrets.cacheKey);
    credentials.replaceSecrets(secrets);
    dispatch(sessionActions.setActive({ current, optInReason }));
    await dispatch(saveSession());
  };
}

export function lockSession(): AppThunk {
  return async (dispatch, getState, { cache, credentials }) => {
    if (getState().session.status !== 'active') return;
    const pendingSave = dispatch(saveSession());
    credentials.replaceSecrets(null);
    dispatch(sessionActions.setLocked());
    await Promise.all([pendingSave, cache.close()]);
  };
}

/** Never rejects: if the request fails, the server locks the session at its timeout. */
export function revokeSession(refreshToken: string): AppThunk {
  return async (_dispatch, _getState, { publicApi }) => {
    const headers = createBearerHeader(refreshToken);
    await publicApi.post('/auth/logout', undefined, { headers }).catch(() => {});
  };
}

/** Signs out without waiting for the server. Drafts and the biometric enrollment remain. */
export function endSession(reason: EndReason): AppThunk {
  return async (dispatch, getState, { cache, credentials, dependencies, sessionStorage }) => {
    const advisorId = getState().session.current?.advisor.id;
    if (!advisorId) return;
    const { secrets } = credentials;
    credentials.replaceSecrets(null);
    dispatch(sessionActions.setEnded(reason));

    const refreshToken = (secrets ?? (await dispatch(loadStoredSession())))?.refreshToken;
    if (refreshToken) void dispatch(revokeSession(refreshToken));
    const isEnrollmentInvalid = reason === 'biometricsChanged' || reason === 'unlockRefused';
    await Promise.all([
      sessionStorage.deleteSession(),
      cache.destroy(),
      dependencies.notifications.dismissNotifications(),
      isEnrollmentInvalid && sessionStorage.deleteBiometricSecrets(advisorId),
    ]).catch(dependencies.crashReporter.reportError);
  };
}

/** Locks or ends a session that is past a limit. The state changes before `dispatch` returns. */
export function enforceSessionLimits(): AppThunk {
  return async (dispatch, getState) => {
    const limits = measureCurrentLimits(getState());
    if (!limits) return;
    if (limits.isClockRolledBack) await dispatch(endSession('clockRolledBack'));
    else if (limits.msUntilExpiry <= 0) await dispatch(endSession('expired'));
    else if (limits.msUntilLock <= 0) await dispatch(lockSession());
  };
}

/** Restarts the inactivity timeout, unless it has already passed. */
export function recordActivity(): AppThunk {
  return async (dispatch, getState) => {
    void dispatch(enforceSessionLimits());
    const limits = measureCurrentLimits(getState());
    if (!limits || getState().session.status !== 'active') return;
    // The deadline moves with a wall clock that was set back since the previous activity.
    const expiresAt = Date.now() + limits.msUntilExpiry;
    dispatch(sessionActions.updateSession({ expiresAt, lastActivity: readClocks() }));
  };
}

/** Reports recent activity to the server, and stores its time for the next launch. */
export function sendHeartbeat(): AppThunk {
  return async (dispatch, getState, { api }) => {
    void dispatch(enforceSessionLimits());
    if (getState().session.status !== 'active') return;
    // The API client handles a refusal, and the next heartbeat replaces a lost one.
    await Promise.all([dispatch(saveSession()), api.post('/auth/heartbeat').catch(() => {})]);
  };
}

/**
 * Resolves with an access token that the server has just accepted, for a connection that does not
 * go through the API client. Rejects with an `ApiError` when offline, locked or signed out.
 */
export function fetchAccessToken(): AppThunk<string> {
  return async (_dispatch, _getState, { api }) => {
    const { accessToken } = (await api.get('/me')).config;
    if (!accessToken) throw new Error('fetchAccessToken requires an active session');
    return accessToken;
  };
}
