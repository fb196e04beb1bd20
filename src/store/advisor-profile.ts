import type { Schemas } from '@/api/types';

import { sessionActions } from './session';
import { saveSession } from './session-lifecycle';
import type { AppThunk } from './store';

function storeProfile(advisor: Schemas['Advisor']): AppThunk {
  return async (dispatch) => {
    dispatch(sessionActions.updateSession({ advisor }));
    await dispatch(saveSession());
  };
}

export function refreshProfile(): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeProfile((await api.get<Schemas['Advisor']>('/me')).data));
}

export function updateProfile(changes: Schemas['AdvisorUpdate']): AppThunk {
  return async (dispatch, _getState, { api }) =>
    dispatch(storeProfile((await api.patch<Schemas['Advisor']>('/me', changes)).data));
}
