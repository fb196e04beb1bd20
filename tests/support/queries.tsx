import { act, renderHook } from '@testing-library/react-native';

import { ApplicationProvider, createApplication } from '@/application';
import { QueryProvider } from '@/queries/query-provider';
import { useDeviceConnectivity } from '@/queries/use-device-connectivity';

import { device } from './application';

const CACHE_KEY = 'c3'.repeat(32);

export async function setConnected(isConnected) {
  await act(() => device.network.setConnected(isConnected));
}

function DataLayer({ children }) {
  useDeviceConnectivity();
  return <QueryProvider>{children}</QueryProvider>;
}

/** Launches the data layer with no screen. Each launch in a test opens the same cache file. */
export async function launchHook<Result>(useResult: () => Result) {
  const application = createApplication(device);
  await application.cache.open(CACHE_KEY);
  const hook = await renderHook(useResult, {
    wrapper: ({ children }) => (
      <ApplicationProvider application={application}>
        <DataLayer>{children}</DataLayer>
      </ApplicationProvider>
    ),
  });
  return { ...hook, cache: application.cache, store: application.cache.getStore() };
}
