import { buildAlert } from '@dev/fake-api/responses/alerts';
import { advisor, buildSignInResult } from '@dev/fake-api/responses/auth';
import { buildDeposit } from '@dev/fake-api/responses/deposits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { pressButton } from '@tests/support/session';

import { createDraft } from '@/domain/deposit-draft';
import { createDraftStore } from '@/storage/draft-store';

const marginAlert = buildAlert();

async function launchWithAlerts(items) {
  api.respond('GET /alerts', { items });
  await launchSignedIn('/alerts');
}

async function relaunchWithAlerts(items) {
  await screen.unmount();
  await launchWithAlerts(items);
}

function findMarginRow() {
  return screen.findByRole('button', { name: /Margin debit/ });
}

async function performDismissAction() {
  await fireEvent(await findMarginRow(), 'accessibilityAction', {
    nativeEvent: { actionName: 'dismiss' },
  });
}

async function saveOldDraft() {
  const draft = createDraft('draft-1', {
    checkAmountText: '50',
    updatedAt: Date.parse('2026-03-02'),
  });
  await createDraftStore(device, advisor.id).saveDraft(draft);
}

test('the tab counts the server’s alerts and drafts from an earlier day', async () => {
  await saveOldDraft();

  await launchWithAlerts([marginAlert]);

  expect(await screen.findByRole('tab', { name: 'Alerts, 2' })).toBeOnTheScreen();
});

test('hiding amounts masks the amount in a reject reason', async () => {
  await launchWithAlerts([
    buildAlert({ kind: 'RejectedDeposit', depositId: '71', detail: 'Written for $1,250.00' }),
  ]);

  await pressButton('Hide amounts');

  expect(await screen.findByText(/^Written for ••••• · Mar 2/)).toBeOnTheScreen();
});

test('a deposit rejected while the app is open raises its alert at once', async () => {
  await launchWithAlerts([]);
  await screen.findByText('Nothing needs attention');
  await waitFor(() => expect(device.openSocket.openSockets.size).toBe(1));
  api.respond('GET /deposits', { items: [buildDeposit({ status: 'Rejected' })], nextCursor: null });
  api.respond('GET /alerts', { items: [buildAlert({ kind: 'RejectedDeposit', depositId: '7' })] });

  await act(() => device.openSocket.openSockets.forEach((socket) => socket.onDepositsChanged()));

  expect(await screen.findByText('Check rejected')).toBeOnTheScreen();
});

test('hiding amounts masks an alert’s amount', async () => {
  await launchWithAlerts([marginAlert]);
  expect(await findMarginRow()).toHaveTextContent(/−\$48,210\.00/);

  await pressButton('Hide amounts');

  expect(await findMarginRow()).not.toHaveTextContent(/48,210/);
});

test('a dismissal that cannot be saved says so and keeps the alert', async () => {
  await launchWithAlerts([marginAlert]);
  await findMarginRow();
  device.keyValueStore.setItem = async (key) => {
    if (key.startsWith('dismissed-alerts')) throw new Error('Disk full');
  };

  await performDismissAction();

  expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
  expect(await findMarginRow()).toBeOnTheScreen();
});

test('a draft’s alert stays dismissed after a restart', async () => {
  await saveOldDraft();
  await launchWithAlerts([]);
  await pressButton('Dismiss all in Needs action');
  await screen.findByText('Nothing needs attention');

  await relaunchWithAlerts([marginAlert]);
  // This write runs after the launch's removal of ended dismissals.
  await performDismissAction();

  expect(await screen.findByText('Restore 2 dismissed alerts')).toBeOnTheScreen();
});

describe('after the only alert is dismissed', () => {
  beforeEach(async () => {
    await launchWithAlerts([marginAlert]);
    await performDismissAction();
    await screen.findByText('Nothing needs attention');
  });

  test('the tab has no count', () => {
    expect(screen.getByLabelText('Alerts')).toBeOnTheScreen();
  });

  test.each(['Undo', 'Restore 1 dismissed alert'])('"%s" brings it back', async (label) => {
    await pressButton(label);

    expect(await findMarginRow()).toBeOnTheScreen();
  });

  test('it stays dismissed after a restart', async () => {
    await relaunchWithAlerts([marginAlert]);

    expect(await screen.findByText('Restore 1 dismissed alert')).toBeOnTheScreen();
  });

  test('it returns when its facts change', async () => {
    await relaunchWithAlerts([buildAlert({ id: 'larger-debit', amount: '96000.00' })]);

    expect(await findMarginRow()).toBeOnTheScreen();
  });

  test('it returns when it ends and then recurs', async () => {
    await relaunchWithAlerts([]);
    await screen.findByText('Nothing needs attention');
    await waitFor(() => expect(screen.queryByText('Restore 1 dismissed alert')).toBeNull());

    await relaunchWithAlerts([marginAlert]);

    expect(await findMarginRow()).toBeOnTheScreen();
  });

  test('a second advisor on the same phone still sees it', async () => {
    const secondAdvisor = { ...advisor, id: '2' };
    api.respond('GET /me', secondAdvisor);
    api.respond('POST /auth/verify', buildSignInResult(secondAdvisor));

    await relaunchWithAlerts([marginAlert]);

    expect(await findMarginRow()).toBeOnTheScreen();
  });
});
