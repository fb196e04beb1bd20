import { buildHolder } from '@dev/fake-api/responses/holdings';
import { screen } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { pressButton } from '@tests/support/session';

test('a holder’s row shows quantity, value and share of assets', async () => {
  await launchSignedIn('/holders/AAPL');

  const row = await screen.findByRole('button', { name: /120 shares/ });

  expect(row).toHaveTextContent(/Thomas Ellery.*\$24,000\.009\.0% of assets/);
});

test('one tap calls a holder', async () => {
  await launchSignedIn('/holders/AAPL');

  await pressButton('Call Thomas Ellery');

  expect(device.linking.openedUrls).toEqual(['tel:6175550117']);
});

test('a holder without a phone number has a disabled call button', async () => {
  api.respond('GET /holdings', { items: [buildHolder({ clientPhone: null })] });

  await launchSignedIn('/holders/AAPL');

  expect(await screen.findByRole('button', { name: /No phone on file/ })).toBeDisabled();
});

test('hiding amounts masks every amount and quantity', async () => {
  await launchSignedIn('/holders/AAPL');
  await screen.findByText('$32,000.00');

  await pressButton('Hide amounts');

  expect(screen.queryAllByText(/\$|shares/)).toEqual([]);
});

test('a symbol that no client holds says so', async () => {
  api.respond('GET /holdings', { items: [] });

  await launchSignedIn('/holders/NVDA');

  expect(await screen.findByText('None of your clients holds NVDA.')).toBeOnTheScreen();
});
