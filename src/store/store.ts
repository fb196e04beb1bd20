import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Credentials } from '@/api/credentials';
import type { Dependencies } from '@/device/dependencies';
import type { OfflineCache } from '@/storage/offline-cache';
import type { SessionStorage } from '@/storage/session-storage';

import { connectivitySlice } from './connectivity';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

const reducer = combineSlices(connectivitySlice, preferencesSlice, sessionSlice);

/** The development checks time themselves by the wall clock, so a busy CPU would make them warn. */
const CHECK_OPTIONS = { warnAfter: Infinity };

/** The third argument of every thunk. */
export interface Services {
  api: AxiosInstance;
  cache: OfflineCache;
  credentials: Credentials;
  dependencies: Dependencies;
  /** For the routes that take no access token. It never refreshes or retries. */
  publicApi: AxiosInstance;
  sessionStorage: SessionStorage;
}

export type AppState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;
export type AppStore = Store<AppState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  AppState,
  Services,
  UnknownAction
>;

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: CHECK_OPTIONS,
      }),
  });
}
