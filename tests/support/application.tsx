import { startFakeApi, type FakeApi } from '@dev/fake-api/server';
import { createFakeDependencies, type FakeDependencies } from '@dev/fakes/dependencies';
import { createMemoryDisk } from '@dev/fakes/disk';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { ApplicationProvider, createApplication } from '@/application';
import { enableBiometrics } from '@/store/biometric-unlock';
import { sessionActions } from '@/store/session';
import { completeSignIn, startSignIn } from '@/store/sign-in';

import { httpTransport } from './http-transport';

/** The HTTP fake of the current test. */
export let api: FakeApi;

/** The fake phone of the current test. Its storage survives `screen.unmount()` and a new launch. */
export let device: FakeDependencies;

beforeEach(async () => {
  api = await startFakeApi();
  device = createFakeDependencies({ apiUrl: api.url, disk: createMemoryDisk(), httpTransport });
});

afterEach(() => api.stop());

/** The router requires a screen at its first render, which on a cold cache would use up a wait. */
function loadRoutes() {
  const routeContext = getMockContext('src/app');
  for (const routePath of routeContext.keys()) routeContext(routePath);
  return routeContext;
}

async function renderApplication(application, url) {
  await render(
    <ApplicationProvider application={application}>
      <ExpoRoot context={loadRoutes()} location={url} />
    </ApplicationProvider>,
  );
  return application;
}

/** Starts the app as a cold launch does. */
export function launchApp(url = '/') {
  return renderApplication(createApplication(device), url);
}

/** Signs in and answers the biometric opt-in, without rendering. */
export async function createSignedInApplication({ usesBiometrics = false } = {}) {
  const application = createApplication(device);
  const { dispatch } = application.store;
  await dispatch(startSignIn({ userId: 'jwhitfield', password: 'password' }));
  await dispatch(completeSignIn('123456'));
  if (usesBiometrics) await dispatch(enableBiometrics());
  dispatch(sessionActions.dismissOptIn());
  return application;
}

/** Signs in without the screens, then shows `url` through the real router. */
export async function launchSignedIn(url = '/', { usesBiometrics = false } = {}) {
  return renderApplication(await createSignedInApplication({ usesBiometrics }), url);
}
