import { buildSignInResult } from '@dev/fake-api/responses/auth';
import { buildClient } from '@dev/fake-api/responses/clients';
import { act, screen, waitFor } from '@testing-library/react-native';
import { api, createSignedInApplication, device, launchApp } from '@tests/support/application';
import {
  confirmSignOut,
  enterCode,
  findHeading,
  pressButton,
  resumeAfter,
  submitCredentials,
} from '@tests/support/session';
import { router } from 'expo-router';

import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';
import { writeWatchlist } from '@/storage/watchlist';

const FIRST_ADVISOR_TEXT = /Thomas Ellery|Unfinished deposit|Jordan Whitfield|MSFT/;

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

test.each([
  ['signs out', signOut],
  ['leaves a locked session', leaveSessionLocked],
])('after one advisor %s, a second sees nothing of the first', async (_name, leavePhone) => {
  await createSignedInApplication({ usesBiometrics: true });
  await createDraftStore(device, '1').saveDraft(createDraft('draft-1', { checkAmountText: '75' }));
  await writeWatchlist(device.keyValueStore, '1', ['MSFT']);
  const { cache, credentials } = await launchApp();
  await screen.findByText('Unfinished deposit');
  await waitFor(async () => expect(await cache.getStore().read('/clients')).not.toBeNull());
  await device.notifications.showNotification({ id: 'DEP-1', title: 'Deposit accepted', body: '' });
  await openTab('/market', 'Market');
  await screen.findByText('MSFT');
  await leavePhone();

  // While the server fails, only cached clients could show.
  api.fail('GET /clients', { status: 500 });
  api.respond('GET /clients', { items: [buildClient({ id: '9', fullName: 'Ines Duarte' })] });
  api.respond('POST /auth/verify', buildSignInResult({ id: '2', displayName: 'Sam Marlowe' }));
  await submitCredentials('smarlowe');
  await enterCode();
  await pressButton('Not now');
  await screen.findByRole('button', { name: 'Try again' });
  expect(await cache.getStore().read('/clients')).toBeNull();
  api.recover('GET /clients');
  await pressButton('Try again');
  await screen.findByText('Ines Duarte');
  await openTab('/market', 'Market');
  await screen.findByText('Your watchlist is empty');
  await openTab('/settings', 'Settings');
  await screen.findByText('Sam Marlowe');

  expect(screen.queryAllByText(FIRST_ADVISOR_TEXT, { includeHiddenElements: true })).toHaveLength(
    0,
  );
  expect(credentials.secrets.unlockSecret).toBeNull();
  expect(device.notifications.shownNotifications).toEqual([]);
});
