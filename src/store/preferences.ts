import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './store';

const STORAGE_KEY = 'preferences.v1';

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  areAmountsMasked: boolean;
}

const initialState: Preferences = { appearance: 'system', areAmountsMasked: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    mergePreferences: (state, action: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

const { mergePreferences } = preferencesSlice.actions;

export function loadPreferences(): AppThunk {
  return async (dispatch, _getState, { dependencies }) => {
    const storedJson = await dependencies.keyValueStore.getItem(STORAGE_KEY);
    if (storedJson) dispatch(mergePreferences(JSON.parse(storedJson) as Preferences));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return async (dispatch, getState, { dependencies }) => {
    dispatch(mergePreferences(changes));
    await dependencies.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  };
}
