import { startFakeApi, type FakeApi } from '@dev/fake-api/server';
import { createFakeDependencies, type FakeDependencies } from '@dev/fakes/dependencies';
import { createMemoryDisk } from '@dev/fakes/disk';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { ApplicationProvider, createApplication } from '@/application';
import { completeSignIn, startSignIn } from '@/store/session';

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

async function renderApplication(application, url) {
  await render(
    <ApplicationProvider application={application}>
      <ExpoRoot context={getMockContext('src/app')} location={url} />
    </ApplicationProvider>,
  );
  return application;
}

/** Starts the app as a cold launch does. */
export function launchApp(url = '/') {
  return renderApplication(createApplication(device), url);
}

/** Signs in without the screens, then shows `url` through the real router. */
export async function launchSignedIn(url = '/') {
  const application = createApplication(device);
  await application.store.dispatch(startSignIn({ userId: 'jwhitfield', password: 'password' }));
  await application.store.dispatch(completeSignIn('123456'));
  return renderApplication(application, url);
}
