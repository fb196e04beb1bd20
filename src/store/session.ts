import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/api/types';

import { useAppSelector } from './hooks';
import type { AppThunk } from './store';

interface SessionState {
  status: 'signedOut' | 'active';
  advisor: Schemas['Advisor'] | null;
  challenge: Schemas['Challenge'] | null;
}

const initialState: SessionState = { status: 'signedOut', advisor: null, challenge: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setChallenge(state, action: PayloadAction<Schemas['Challenge']>) {
      state.challenge = action.payload;
    },
    activateSession(state, action: PayloadAction<Schemas['Advisor']>) {
      state.status = 'active';
      state.advisor = action.payload;
    },
  },
});

export function startSignIn(request: Schemas['LoginRequest']): AppThunk {
  return async (dispatch, _getState, { api }) => {
    const { data } = await api.post<Schemas['Challenge']>('/auth/login', request);
    dispatch(sessionSlice.actions.setChallenge(data));
  };
}

export function completeSignIn(code: string): AppThunk {
  return async (dispatch, getState, { api, cache, credentials, dependencies }) => {
    const challengeId = getState().session.challenge?.challengeId;
    const { data } = await api.post<Schemas['SignInResult']>('/auth/verify', { challengeId, code });
    credentials.tokens = data;
    await cache.open(await dependencies.cryptography.createKey());
    dispatch(sessionSlice.actions.activateSession(data.advisor));
  };
}

/**
 * Resolves with an access token that the server has just accepted, for a connection that does not
 * go through the API client. Rejects with an `ApiError` when offline, locked or signed out.
 */
export function fetchAccessToken(): AppThunk<string> {
  return async (_dispatch, _getState, { api }) => {
    const { config } = await api.get('/me');
    return String(config.headers.getAuthorization()).replace('Bearer ', '');
  };
}

/** The signed-in advisor, for screens under the signed-in layout. */
export function useAdvisor(): Schemas['Advisor'] {
  const advisor = useAppSelector((state) => state.session.advisor);
  if (!advisor) throw new Error('useAdvisor requires a signed-in session');
  return advisor;
}
