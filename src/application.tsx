import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { createApiClients } from '@/api/client';
import { ApiContext } from '@/api/context';
import { Credentials } from '@/api/credentials';
import { DependenciesContext, type Dependencies } from '@/device/dependencies';
import { createOfflineCache, OfflineCacheContext } from '@/storage/offline-cache';
import { createSessionStorage } from '@/storage/session-storage';
import { setServerReachable } from '@/store/connectivity';
import {
  endSession,
  getEndReason,
  lockSession,
  measureCurrentLimits,
  saveSession,
} from '@/store/session-lifecycle';
import { createStore, type AppStore, type Services } from '@/store/store';

interface Application extends Services {
  store: AppStore;
}

/** Builds the objects that live as long as the app's process. */
export function createApplication(dependencies: Dependencies): Application {
  const credentials = new Credentials();
  const apiClients = createApiClients(dependencies, {
    credentials,
    onReachabilityChange: (isReachable) => store.dispatch(setServerReachable(isReachable)),
    isIdle: () => (measureCurrentLimits(store.getState())?.msUntilLock ?? 0) <= 0,
    onTokensRotated: () => store.dispatch(saveSession()),
    onSessionLocked: () => store.dispatch(lockSession()),
    onSessionEnded: (error) => store.dispatch(endSession(getEndReason(error))),
  });
  const cache = createOfflineCache(dependencies.sqlite);
  const sessionStorage = createSessionStorage(dependencies);
  const services: Services = { ...apiClients, cache, credentials, dependencies, sessionStorage };
  const store = createStore(services);
  return { ...services, store };
}

interface ApplicationProviderProps {
  application: Application;
  children: ReactNode;
}

export function ApplicationProvider({
  application,
  children,
}: ApplicationProviderProps): ReactElement {
  return (
    <DependenciesContext value={application.dependencies}>
      <ApiContext value={application.api}>
        <OfflineCacheContext value={application.cache}>
          <StoreProvider store={application.store}>
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
          </StoreProvider>
        </OfflineCacheContext>
      </ApiContext>
    </DependenciesContext>
  );
}
