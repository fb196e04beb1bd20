import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '@/api/types';
import type { ClockReading } from '@/domain/session-limits';

import { useAppSelector } from './hooks';
import type { AppState } from './store';

export type EndReason =
  'signOut' | 'expired' | 'revoked' | 'clockRolledBack' | 'biometricsChanged' | 'unlockRefused';

export type CloseReason = EndReason | 'inactivity';

/** A session that is active or locked. Its secrets are in `Credentials`. */
export interface Session {
  advisor: Schemas['Advisor'];
  /** False when a lock needs the password and a code. */
  canUnlock: boolean;
  expiresAt: number;
  lastActivity: ClockReading;
}

export type PendingChallenge = Schemas['Challenge'] & { resendAvailableAt: number };

export type OptInReason = 'firstSignIn' | 'biometricsChanged';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'locked' | 'active';
  current: Session | null;
  /** Why the session locked or ended. Null at launch. */
  closeReason: CloseReason | null;
  /** The newest sign-in or step-up challenge. */
  challenge: PendingChallenge | null;
  /** Set while the biometric opt-in awaits an answer. */
  optInReason: OptInReason | null;
}

const initialState: SessionState = {
  status: 'restoring',
  current: null,
  closeReason: null,
  challenge: null,
  optInReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setRestored: (_state, { payload }: PayloadAction<Session | null>): SessionState => ({
      ...initialState,
      status: payload ? 'locked' : 'signedOut',
      current: payload,
    }),
    setActive: (
      _state,
      { payload }: PayloadAction<{ current: Session; optInReason: OptInReason | null }>,
    ): SessionState => ({ ...initialState, ...payload, status: 'active' }),
    setLocked: ({ current }): SessionState => ({
      ...initialState,
      status: 'locked',
      current,
      closeReason: 'inactivity',
    }),
    setEnded: (_state, { payload }: PayloadAction<EndReason>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      closeReason: payload,
    }),
    updateSession(state, { payload }: PayloadAction<Partial<Session>>) {
      if (state.current) Object.assign(state.current, payload);
    },
    setBiometricsEnabled({ current }, { payload }: PayloadAction<boolean>) {
      if (!current) return;
      current.canUnlock = payload;
      current.advisor.biometricEnabled = payload;
    },
    setChallenge: {
      prepare: (challenge: Schemas['Challenge']) => ({
        payload: { ...challenge, resendAvailableAt: Date.now() + challenge.resendAfter * 1000 },
      }),
      reducer(state, { payload }: PayloadAction<PendingChallenge>) {
        state.challenge = payload;
      },
    },
    dismissOptIn(state) {
      state.optInReason = null;
    },
  },
});

export const sessionActions = sessionSlice.actions;

export function selectIsUnlockable({ session }: AppState): boolean {
  return session.status === 'locked' && session.current?.canUnlock === true;
}

/** The current session, for screens that a route guard shows only while there is one. */
export function useSession<Selected>(selectValue: (session: Session) => Selected): Selected {
  return useAppSelector(({ session }) => {
    if (!session.current) throw new Error('useSession requires an active or locked session');
    return selectValue(session.current);
  });
}

export function useAdvisor(): Schemas['Advisor'] {
  return useSession((session) => session.advisor);
}
