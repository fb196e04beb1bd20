import { createSignedInApplication, device } from '@tests/support/application';

import { createApplication } from '@/application';
import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';
import { restoreSession } from '@/store/session-lifecycle';

async function getStatusAfterLaunch() {
  const { store } = createApplication(device);
  await store.dispatch(restoreSession());
  return store.getState().session.status;
}

async function listPathsContaining(text) {
  const paths = await device.disk.listPaths();
  const values = await Promise.all(paths.map((path) => device.disk.read(path)));
  return paths.filter((_path, index) => String(values[index]).includes(text));
}

test.each(['unlockSecret', 'cacheKey'])(
  'with biometrics on, only the biometric item holds %s',
  async (secretName) => {
    const { credentials } = await createSignedInApplication({ usesBiometrics: true });

    expect(await listPathsContaining(credentials.secrets[secretName])).toEqual([
      'keychain/biometric/biometric-secrets.v1.1',
    ]);
  },
);

test('the access token is never stored', async () => {
  const { credentials } = await createSignedInApplication();

  expect(await listPathsContaining(credentials.secrets.accessToken)).toEqual([]);
});

test('the first launch after a reinstall empties the keychain', async () => {
  await createSignedInApplication({ usesBiometrics: true });
  await createDraftStore(device, '1').saveDraft(createDraft('draft-1'));
  await device.sqlite.closeConnections();
  for (const path of await device.disk.listPaths()) {
    if (!path.startsWith('keychain/')) await device.disk.remove(path);
  }

  expect(await getStatusAfterLaunch()).toBe('signedOut');
  expect(await device.disk.listPaths()).toEqual(['async-storage/device-id.v1']);
});

test('an unreadable stored session leads to Sign-in', async () => {
  await createSignedInApplication();
  await device.secureStore.setItem('session.v1', '{');

  expect(await getStatusAfterLaunch()).toBe('signedOut');
});
