import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { createApiClient, type Credentials } from '@/api/client';
import { ApiContext } from '@/api/context';
import { DependenciesContext, type Dependencies } from '@/device/dependencies';
import { createOfflineCache, OfflineCacheContext } from '@/storage/offline-cache';
import { setServerReachable } from '@/store/connectivity';
import { createStore, type AppStore, type Services } from '@/store/store';

export interface Application extends Services {
  store: AppStore;
}

/** Builds the objects that live as long as the app's process. */
export function createApplication(dependencies: Dependencies): Application {
  const credentials: Credentials = { tokens: null };
  const api = createApiClient(dependencies, {
    credentials,
    onReachabilityChange: (isReachable) => store.dispatch(setServerReachable(isReachable)),
  });
  const cache = createOfflineCache(dependencies.sqlite);
  const services: Services = { api, cache, credentials, dependencies };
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
