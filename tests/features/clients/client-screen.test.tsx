import { buildAccountSnapshot } from '@dev/fake-api/responses/accounts';
import { buildClient } from '@dev/fake-api/responses/clients';
import { screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { findHeading, pressButton } from '@tests/support/session';
import { Platform } from 'react-native';

const MAP_URL = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });

function findPositionRow() {
  return screen.findByRole('button', { name: /Apple Inc\./ });
}

test.each([
  ['Call (415) 555-0142', 'tel:4155550142'],
  ['Email m.alvarez@example.com', 'mailto:m.alvarez@example.com'],
  [/^Map 218/, `${MAP_URL}?q=218%20Laurel%20Street%2C%20San%20Carlos%2C%20CA%2094070`],
])('%s opens %s', async (label, expectedUrl) => {
  await launchSignedIn('/clients/1');

  await pressButton(label);

  expect(device.linking.openedUrls).toEqual([expectedUrl]);
});

test('a device without a dialer reports that the call failed', async () => {
  device.linking.unhandledSchemes.add('tel');
  await launchSignedIn('/clients/1');

  await pressButton(/^Call/);

  expect(await findHeading('Couldn’t start the call')).toBeOnTheScreen();
});

test('a missing phone number is stated, and is not a button', async () => {
  api.respond('GET /clients', { items: [buildClient({ phone: null })] });

  await launchSignedIn('/clients/1');

  expect(await screen.findByText('No phone on file')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Call|phone/ })).toBeNull();
});

test('combined holdings merge a symbol across the client’s accounts', async () => {
  await launchSignedIn('/clients/1');

  expect(await findPositionRow()).toHaveTextContent(
    /80 shares · 2 accounts\$16,000\.00\+\$3,000\.00/,
  );
});

test('combined holdings come from the cache when the server is unreachable', async () => {
  api.respond('GET /account-snapshots', {
    items: ['11', '12'].map((accountId) => buildAccountSnapshot({ accountId })),
    nextCursor: null,
  });
  api.fail('GET /accounts/{account_id}/snapshot', 'disconnect');
  const { cache } = await launchSignedIn();
  await waitFor(async () =>
    expect(await cache.getStore().read('/accounts/12/snapshot')).toBeTruthy(),
  );

  await pressButton(/Margaret Alvarez/);

  expect(await findPositionRow()).toHaveTextContent(/80 shares/);
});

test('hiding amounts masks every amount and quantity', async () => {
  await launchSignedIn('/clients/1');
  await findPositionRow();

  await pressButton('Hide amounts');

  expect(screen.queryAllByText(/\$|shares/)).toEqual([]);
});

test('holdings that fail to load can be retried', async () => {
  api.fail('GET /accounts/{account_id}/snapshot', { status: 500 });
  await launchSignedIn('/clients/1');
  await screen.findByText('Couldn’t load holdings.');
  api.recover('GET /accounts/{account_id}/snapshot');

  await pressButton('Try again');

  expect(await findPositionRow()).toBeOnTheScreen();
});

test('a client outside the advisor’s book is not available', async () => {
  await launchSignedIn('/clients/99');

  expect(await screen.findByText('Client not available')).toBeOnTheScreen();
});
