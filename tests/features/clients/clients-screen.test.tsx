import { advisor } from '@dev/fake-api/responses/auth';
import { fireEvent, screen } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { findHeading, pressButton } from '@tests/support/session';

import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';

async function searchClients(text) {
  const field = await screen.findByLabelText('Search clients');
  await fireEvent(field, 'focus');
  await fireEvent.changeText(field, text);
}

test('a client row shows the count, sum and restriction of its accounts', async () => {
  await launchSignedIn();

  const row = await screen.findByRole('button', { name: /Thomas Ellery/ });

  expect(row).toHaveTextContent(/3 accounts.*Restricted\$266,886\.63/);
});

test('the summary shows the value and day change of the whole book', async () => {
  await launchSignedIn();

  expect(await screen.findByText('$282,286.88')).toBeOnTheScreen();
  expect(screen.getByText('+$500.00 (+0.18%)')).toBeOnTheScreen();
});

test('"All accounts" shows each account with its own restriction', async () => {
  await launchSignedIn();

  await fireEvent.press(await screen.findByRole('tab', { name: 'All accounts' }));

  expect(await screen.findByRole('button', { name: /7730/ })).toHaveTextContent(/Frozen\$706\.61/);
});

test('the Restricted count filters the list', async () => {
  await launchSignedIn();

  await fireEvent.press(await screen.findByRole('switch', { name: /restricted accounts, 2/ }));

  expect(screen.getByText('Thomas Ellery')).toBeOnTheScreen();
  expect(screen.queryByText('Margaret Alvarez')).toBeNull();
});

test('searching hides the summary', async () => {
  await launchSignedIn();

  await searchClients('ellery');

  expect(screen.queryByText('Total book value')).toBeNull();
});

test('cancelling a search shows the summary again', async () => {
  await launchSignedIn();
  await searchClients('ellery');

  await pressButton('Cancel search');

  expect(screen.getByText('Total book value')).toBeOnTheScreen();
});

test('a search with no match offers to show all clients', async () => {
  await launchSignedIn();
  await searchClients('nobody');

  await pressButton('Show all clients');

  expect(await screen.findByText('Margaret Alvarez')).toBeOnTheScreen();
});

test('searching a held symbol offers its holders', async () => {
  await launchSignedIn();
  await searchClients(' aapl');

  await pressButton(/AAPL · Held by 2 clients/);

  expect(await findHeading('AAPL holders')).toBeOnTheScreen();
});

test('an open draft is offered for resuming', async () => {
  const draft = createDraft('draft-1', { checkAmountText: '50', updatedAt: Date.now() });
  await createDraftStore(device, advisor.id).saveDraft(draft);

  await launchSignedIn();

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('an advisor with no clients is told so', async () => {
  api.respond('GET /clients', { items: [] });

  await launchSignedIn();

  expect(await screen.findByText('No clients assigned to your rep code.')).toBeOnTheScreen();
});

test('a server error offers a retry that loads the list', async () => {
  api.fail('GET /clients', { status: 500 });
  await launchSignedIn();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.recover('GET /clients');

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Margaret Alvarez')).toBeOnTheScreen();
});
