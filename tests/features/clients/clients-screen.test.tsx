import { fireEvent, screen } from '@testing-library/react-native';
import { api, launchSignedIn } from '@tests/support/application';

test('a client row shows the sum of its accounts', async () => {
  await launchSignedIn();

  const row = await screen.findByRole('button', { name: /Thomas Ellery/ });

  expect(row).toHaveTextContent(/\$266,886\.63/);
});

test('a server error offers a retry that loads the list', async () => {
  api.fail('GET /clients', { status: 500 });
  await launchSignedIn();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.recover('GET /clients');

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Margaret Alvarez')).toBeOnTheScreen();
});
