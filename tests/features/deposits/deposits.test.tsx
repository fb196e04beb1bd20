import { advisor } from '@dev/fake-api/responses/auth';
import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { act, screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { pressButton } from '@tests/support/session';

import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';

const acceptedDeposit = buildDeposit({ status: 'Accepted', updatedAt: '2026-03-03T14:00:00Z' });

function respondWithDeposit(deposit) {
  api.respond('GET /deposits', { items: [deposit], nextCursor: null });
  api.respond('GET /deposits/{deposit_id}', deposit);
}

function saveDraft(fields = {}) {
  const draft = createDraft('draft-1', { checkAmountText: '1200', ...fields });
  return createDraftStore(device, advisor.id).saveDraft(draft);
}

async function findOpenSocket() {
  await waitFor(() => expect(device.openSocket.openSockets.size).toBe(1));
  return [...device.openSocket.openSockets][0];
}

describe('the list', () => {
  test('shows a status in the advisor’s words', async () => {
    respondWithDeposit(buildDeposit({ status: 'UnderReview' }));

    await launchSignedIn('/deposits');

    expect(await screen.findByText('Under review')).toBeOnTheScreen();
  });

  test('says when there is no deposit', async () => {
    await launchSignedIn('/deposits');

    expect(await screen.findByText('No deposits yet')).toBeOnTheScreen();
  });

  test('loads the next page at its end', async () => {
    api.respond('GET /deposits', ({ url }) =>
      url.searchParams.get('cursor') === 'page-2'
        ? { items: [buildDeposit({ id: '70', reference: 'DEP-OLDER' })], nextCursor: null }
        : { items: [buildDeposit()], nextCursor: 'page-2' },
    );

    await launchSignedIn('/deposits');

    expect(await screen.findByText('DEP-OLDER')).toBeOnTheScreen();
  });

  test('shows drafts when the server fails', async () => {
    await saveDraft();
    api.fail('GET /deposits', { status: 500 });

    await launchSignedIn('/deposits');

    await screen.findByText('Couldn’t load this');
    expect(await screen.findByText('$1,200.00')).toBeOnTheScreen();
  });

  test('warns before it discards a draft that was sent', async () => {
    await saveDraft({ isOutcomeUnknown: true });
    await launchSignedIn('/deposits');

    await pressButton('Discard draft: New deposit');

    expect(await screen.findByText(/may have reached your firm/)).toBeOnTheScreen();
  });

  test('discards a draft after confirmation', async () => {
    await saveDraft();
    await launchSignedIn('/deposits');

    await pressButton('Discard draft: New deposit');
    await pressButton('Yes, discard');

    await waitFor(() => expect(screen.queryByText('$1,200.00')).toBeNull());
  });
});

describe('a deposit', () => {
  test('is cancelled after confirmation', async () => {
    await launchSignedIn('/deposits/71');
    await pressButton('Cancel deposit');
    respondWithDeposit(buildDeposit({ status: 'Cancelled' }));

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('explains a cancellation that came too late', async () => {
    api.fail('POST /deposits/{deposit_id}/cancel', { status: 409, code: 'invalid_status_change' });
    await launchSignedIn('/deposits/71');

    await pressButton('Cancel deposit');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('This deposit can no longer be cancelled.')).toBeOnTheScreen();
  });

  test.each(['UnderReview', 'Accepted', 'Rejected', 'Cancelled'])(
    'has no Cancel button when %s',
    async (status) => {
      respondWithDeposit(buildDeposit({ status }));

      await launchSignedIn('/deposits/71');

      await screen.findByText('DEP-7K4M-92QX');
      expect(screen.queryByRole('button', { name: 'Cancel deposit' })).toBeNull();
    },
  );

  test('shows why it was rejected', async () => {
    respondWithDeposit(buildDeposit({ status: 'Rejected', rejectReason: 'Check is not signed' }));

    await launchSignedIn('/deposits/71');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check is not signed/);
  });
});

describe('a back-office decision', () => {
  test('appears in the open list', async () => {
    respondWithDeposit(buildDeposit());
    await launchSignedIn('/deposits');
    await screen.findByText('Submitted');
    respondWithDeposit(acceptedDeposit);

    await act((await findOpenSocket()).onDepositsChanged);

    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  test('becomes a notification with only the reference and the status', async () => {
    await launchSignedIn('/deposits');

    (await findOpenSocket()).onDepositStatus({ reference: 'DEP-7K4M-92QX', status: 'Rejected' });

    expect(device.notifications.shownNotifications).toEqual([
      { id: 'DEP-7K4M-92QX', title: 'Deposit rejected', body: 'DEP-7K4M-92QX' },
    ]);
  });

  test('made while the app was closed becomes a notification at the next launch', async () => {
    respondWithDeposit(buildDeposit());
    await launchSignedIn('/deposits');
    await screen.findByText('Submitted');
    await screen.unmount();
    respondWithDeposit(acceptedDeposit);

    await launchSignedIn('/deposits');

    await waitFor(() => expect(device.notifications.shownNotifications).toHaveLength(1));
  });
});

test.each(['/deposits', '/deposits/71'])('%s masks the amount in a reject reason', async (url) => {
  respondWithDeposit(buildDeposit({ status: 'Rejected', rejectReason: 'Written for $1,250.00' }));
  await launchSignedIn(url);

  await pressButton('Hide amounts');

  expect(await screen.findByText('Written for •••••')).toBeOnTheScreen();
});

test('a failure to store the last change time is reported', async () => {
  const error = new Error('The disk is full');
  const { setItem } = device.keyValueStore;
  device.keyValueStore.setItem = (key, value) =>
    key.startsWith('last-deposit-change') ? Promise.reject(error) : setItem(key, value);

  await launchSignedIn('/deposits');

  await waitFor(() => expect(device.crashReporter.reportedErrors).toContain(error));
});

test('a lost socket is reopened', async () => {
  await launchSignedIn('/deposits');
  const firstSocket = await findOpenSocket();

  firstSocket.onClose();

  expect(await findOpenSocket()).not.toBe(firstSocket);
});

test('pressing a notification opens Deposits', async () => {
  await launchSignedIn('/');
  await findOpenSocket();

  await act(device.notifications.pressNotification);

  expect(await screen.findByRole('heading', { name: 'Deposits' })).toBeOnTheScreen();
});

describe('an unreadable draft', () => {
  const recordKey = `deposit-drafts.v1.${advisor.id}.draft-1`;

  beforeEach(async () => {
    await saveDraft();
    await device.keyValueStore.setItem(recordKey, 'AAAA');
    await launchSignedIn('/deposits');
  });

  test('is shown as an alert', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(/1 draft can’t be opened/);
  });

  test('can be discarded', async () => {
    await pressButton('Discard');

    await pressButton('Yes, discard');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    expect(await device.keyValueStore.getItem(recordKey)).toBeNull();
  });
});
