import { isAxiosError, type AxiosInstance } from 'axios';

import { createBearerHeader, type Credentials, type SessionSecrets } from './credentials';
import { ApiError, hasErrorCode, toApiError } from './errors';
import type { Schemas } from './types';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** `Credentials.generation` when the request was first sent. */
    generation?: number;
    accessToken?: string | null;
    isRetry?: boolean;
  }
}

export interface SessionOptions {
  credentials: Credentials;
  /** Whether the inactivity timeout has passed, although the app has not locked yet. */
  isIdle: () => boolean;
  onTokensRotated: () => Promise<void>;
  onSessionLocked: () => void;
  onSessionEnded: (error: ApiError) => void;
}

/** Whether `error` is a 401 about the session, as opposed to one about a step-up code. */
export function isSessionRefusal(error: unknown): error is ApiError {
  const isUnauthorized = error instanceof ApiError && error.status === 401;
  return isUnauthorized && !['invalid_code', 'challenge_expired'].includes(error.body.code);
}

/** Makes `api` send the access token, renew it once when it is refused, and drop late responses. */
export function addSessionInterceptors(
  api: AxiosInstance,
  publicApi: AxiosInstance,
  { credentials, isIdle, onTokensRotated, onSessionLocked, onSessionEnded }: SessionOptions,
): void {
  const pendingRenewals = new WeakMap<SessionSecrets, Promise<void>>();

  function assertCurrent(generation: number | undefined): void {
    if (generation !== credentials.generation) {
      const message = 'The session locked or ended during the request.';
      throw new ApiError(null, { code: 'session_closed', message });
    }
  }

  function reportRefusal(error: unknown): void {
    if (isSessionRefusal(error)) onSessionEnded(error);
    else if (hasErrorCode(error, 'session_locked')) onSessionLocked();
  }

  function canUnlock(secrets: SessionSecrets): boolean {
    return secrets === credentials.secrets && secrets.unlockSecret !== null && !isIdle();
  }

  /** Tries a refresh first, because an unlock counts as activity on the server. */
  async function requestTokens(secrets: SessionSecrets): Promise<Schemas['TokenPair']> {
    const config = { headers: createBearerHeader(secrets.refreshToken) };
    try {
      return (await publicApi.post<Schemas['TokenPair']>('/auth/refresh', undefined, config)).data;
    } catch (error) {
      if (!hasErrorCode(error, 'session_locked') || !canUnlock(secrets)) throw error;
      const body = { unlockSecret: secrets.unlockSecret };
      return (await publicApi.post<Schemas['TokenPair']>('/auth/unlock', body, config)).data;
    }
  }

  async function rotateTokens(secrets: SessionSecrets): Promise<void> {
    const { generation } = credentials;
    const tokens = await requestTokens(secrets).catch((error: unknown) => {
      assertCurrent(generation);
      reportRefusal(error);
      throw error;
    });
    assertCurrent(generation);
    secrets.accessToken = tokens.accessToken;
    secrets.refreshToken = tokens.refreshToken;
    await onTokensRotated();
  }

  /** Concurrent callers share one rotation. */
  function renewTokens(secrets: SessionSecrets): Promise<void> {
    const renewal =
      pendingRenewals.get(secrets) ??
      rotateTokens(secrets).finally(() => pendingRenewals.delete(secrets));
    pendingRenewals.set(secrets, renewal);
    return renewal;
  }

  api.interceptors.request.use(async (config) => {
    const { secrets, generation } = credentials;
    config.generation ??= generation;
    if (secrets?.accessToken === null) await renewTokens(secrets);
    assertCurrent(config.generation);
    config.accessToken = secrets?.accessToken;
    if (config.accessToken) config.headers.set(createBearerHeader(config.accessToken));
    return config;
  });

  api.interceptors.response.use(
    (response) => {
      assertCurrent(response.config.generation);
      return response;
    },
    async (failure: unknown) => {
      const config = isAxiosError(failure) ? failure.config : undefined;
      if (!config) throw failure;
      assertCurrent(config.generation);

      const { secrets } = credentials;
      const error = toApiError(failure);
      const isRenewable = isSessionRefusal(error) || hasErrorCode(error, 'session_locked');
      if (!secrets || !isRenewable) throw error;
      if (config.isRetry) {
        reportRefusal(error);
        throw error;
      }
      // Another request may have renewed the token since this one was sent.
      if (config.accessToken === secrets.accessToken) await renewTokens(secrets);
      return api.request({ ...config, isRetry: true });
    },
  );
}
