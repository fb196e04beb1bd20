import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { useAppSelector } from './hooks';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceConnected: true, isServerReachable: true },
  reducers: {
    setDeviceConnected(state, action: PayloadAction<boolean>) {
      // Failures on the previous connection do not apply to a new one.
      if (action.payload && !state.isDeviceConnected) state.isServerReachable = true;
      state.isDeviceConnected = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
});

export const { setDeviceConnected, setServerReachable } = connectivitySlice.actions;

/** True in airplane mode, and after a request that got no response. */
export function useIsOffline(): boolean {
  return useAppSelector(
    ({ connectivity }) => !connectivity.isDeviceConnected || !connectivity.isServerReachable,
  );
}
