import { buildSignInResult } from '@dev/fake-api/responses/auth';
import { act, screen, waitFor } from '@testing-library/react-native';
import { api, createSignedInApplication, device, launchApp } from '@tests/support/application';
import { resumeAfter } from '@tests/support/clock';
import {
  confirmSignOut,
  enterCode,
  findHeading,
  pressButton,
  submitCredentials,
} from '@tests/support/session';
import { router } from 'expo-router';

import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';
import { writeWatchlist } from '@/storage/watchlist';

async function openTab(url, title) {
  await act(() => router.navigate(url));
  await findHeading(title);
}

async function signOut() {
  await openTab('/settings', 'Settings');
  await confirmSignOut();
}

async function leaveSessionLocked() {
  device.biometrics.promptFailure = 'cancelled';
  await resumeAfter({ minutes: 10 });
  await pressButton('Use password instead');
}

/** Also opens the screens whose data the app then holds in memory. */
async function launchAsFirstAdvisor() {
  await createSignedInApplication({ usesBiometrics: true });
  await createDraftStore(device, '1').saveDraft(createDraft('draft-1', { checkAmountText: '75' }));
  await writeWatchlist(device.keyValueStore, '1', ['MSFT']);
  const application = await launchApp();
  await screen.findByText('Unfinished deposit');
  const store = application.cache.getStore();
  await waitFor(async () => expect(await store.read('/clients')).not.toBeNull());
  await device.notifications.showNotification({ id: 'DEP-1', title: 'Deposit accepted', body: '' });
  await openTab('/market', 'Market');
  await screen.findByText('MSFT');
  return application;
}

async function signInAsSecondAdvisor() {
  // While the server fails, only cached clients could show.
  api.fail('GET /clients', { status: 500 });
  api.respond('POST /auth/verify', buildSignInResult({ id: '2', displayName: 'Sam Marlowe' }));
  await submitCredentials('smarlowe');
  await enterCode();
  await pressButton('Not now');
  await screen.findByRole('button', { name: 'Try again' });
}

describe.each([
  ['signs out', signOut],
  ['leaves a locked session', leaveSessionLocked],
])('after one advisor %s, a second', (_name, closeSession) => {
  let application;

  beforeEach(async () => {
    application = await launchAsFirstAdvisor();
    await closeSession();
    await signInAsSecondAdvisor();
  });

  test('sees no client, draft, symbol or profile of the first', async () => {
    await openTab('/market', 'Market');
    await screen.findByText('Your watchlist is empty');
    await openTab('/settings', 'Settings');
    await screen.findByText('Sam Marlowe');

    const firstAdvisorText = /Thomas Ellery|Unfinished deposit|Jordan Whitfield|MSFT/;
    expect(screen.queryByText(firstAdvisorText, { includeHiddenElements: true })).toBeNull();
  });

  test('has an empty cache', async () => {
    expect(await application.cache.getStore().read('/clients')).toBeNull();
  });

  test('has no unlock secret', () => {
    expect(application.credentials.secrets.unlockSecret).toBeNull();
  });

  test('has no delivered notifications', () => {
    expect(device.notifications.shownNotifications).toEqual([]);
  });
});
