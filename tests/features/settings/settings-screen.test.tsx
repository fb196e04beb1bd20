import { buildSignInResult } from '@dev/fake-api/responses/auth';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api, device, launchApp, launchSignedIn } from '@tests/support/application';
import { resumeAfter } from '@tests/support/clock';
import { confirmSignOut, enterCode, findHeading, pressButton } from '@tests/support/session';

const BIOMETRIC_SWITCH = /Unlock with Face ID/;

function findSwitch(name) {
  return screen.findByRole('switch', { name, busy: false });
}

async function selectSegment(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test('Settings names the advisor and the version', async () => {
  await launchSignedIn('/settings');

  expect(await screen.findByText('Rep code W208')).toBeOnTheScreen();
  expect(screen.getByText(`Repbook ${device.appVersion}`)).toBeOnTheScreen();
});

describe('biometric unlock', () => {
  test('turning it on needs a fresh code', async () => {
    await launchSignedIn('/settings');
    await fireEvent.press(await findSwitch(BIOMETRIC_SWITCH));
    await findHeading('Enter your 6-digit code');
    expect(api.getRequests('POST /auth/biometrics')).toEqual([]);

    await enterCode();

    expect(await findSwitch(BIOMETRIC_SWITCH)).toBeChecked();
  });

  test('a cancelled prompt can be retried without another code', async () => {
    device.biometrics.promptFailure = 'cancelled';
    await launchSignedIn('/settings');
    await fireEvent.press(await findSwitch(BIOMETRIC_SWITCH));
    await enterCode();
    await screen.findByText(/Face ID was cancelled/);
    device.biometrics.promptFailure = null;

    await pressButton('Turn on Face ID');

    expect(await findSwitch(BIOMETRIC_SWITCH)).toBeChecked();
  });

  test('after turning it off, a timeout needs the password', async () => {
    await launchSignedIn('/settings', { usesBiometrics: true });
    await fireEvent.press(await findSwitch(BIOMETRIC_SWITCH));
    await screen.findByText('Needs a new code to turn on');

    await resumeAfter({ minutes: 10 });

    expect(await screen.findByText(/Your session timed out/)).toBeOnTheScreen();
  });

  test('a phone without a sensor says so', async () => {
    device.biometrics.status = { method: 'other', failure: 'noHardware' };

    await launchSignedIn('/settings');

    expect(await findSwitch(/has no face or fingerprint sensor/)).toBeDisabled();
  });
});

describe('the session timeout', () => {
  test('a shorter one applies at once', async () => {
    const { sessionStorage } = await launchSignedIn('/settings');
    await selectSegment('5 min');
    await waitFor(async () =>
      expect((await sessionStorage.loadSession()).advisor.sessionTimeoutMin).toBe(5),
    );

    await resumeAfter({ minutes: 5 });

    expect(await screen.findByText(/Your session timed out/)).toBeOnTheScreen();
  });

  test('a failed save is reported and undone', async () => {
    api.fail('PATCH /me', { status: 500 });
    await launchSignedIn('/settings');

    await selectSegment('15 min');

    expect(await screen.findByText(/server had a problem/)).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: '10 min', selected: true })).toBeOnTheScreen();
  });
});

describe('deposit notifications', () => {
  async function turnOnNotifications() {
    api.respond('POST /auth/verify', buildSignInResult({ depositNotificationsEnabled: false }));
    await launchSignedIn('/settings');
    await fireEvent.press(await findSwitch(/Deposit status/));
  }

  test('turning them on saves the setting', async () => {
    await turnOnNotifications();

    await waitFor(() => expect(api.getRequests('PATCH /me')).toHaveLength(1));
    expect(api.getRequests('PATCH /me')[0].body).toBe('{"depositNotificationsEnabled":true}');
  });

  test('turning them on asks for the phone’s permission', async () => {
    device.notifications.permission = 'undetermined';

    await turnOnNotifications();

    await waitFor(() => expect(device.notifications.permission).toBe('granted'));
  });

  test('a permission revoked in the phone’s settings shows on return', async () => {
    await launchSignedIn('/settings');
    await screen.findByText('Notify me when it changes');
    device.notifications.permission = 'denied';

    await resumeAfter({ seconds: 5 });

    expect(await screen.findByText('By email only')).toBeOnTheScreen();
  });

  test('a denied permission links to the phone’s settings', async () => {
    device.notifications.permission = 'denied';
    await launchSignedIn('/settings');

    await pressButton('Allow');

    await waitFor(() => expect(device.linking.openedUrls).toEqual(['app-settings:']));
  });
});

test('the appearance survives a relaunch', async () => {
  await launchSignedIn('/settings');
  await selectSegment('Dark');
  await screen.unmount();

  await launchSignedIn('/settings');

  expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
});

test.each([
  [true, /All accounts saved at \d\d:\d\d/],
  [false, /kept only until Repbook locks/],
])('when hasSqlCipher is %s, the offline data row says %s', async (hasSqlCipher, expectedText) => {
  device.sqlite.hasSqlCipher = hasSqlCipher;

  await launchSignedIn('/settings');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the offline data row reports a first sync that fails while connected', async () => {
  api.fail('GET /account-snapshots', { status: 500 });

  await launchSignedIn('/settings');

  expect(await screen.findByText(/Couldn’t save your accounts/)).toBeOnTheScreen();
});

test('Privacy and disclosures lists each kind of personal data', async () => {
  await launchSignedIn('/settings');

  await pressButton(/Privacy and disclosures/);

  for (const title of ['Location', 'User content', 'Identifiers', 'Usage data']) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
});

describe('signing out', () => {
  test('it ends the session on the server', async () => {
    await launchSignedIn('/settings');

    await confirmSignOut();

    await waitFor(() => expect(api.getRequests('POST /auth/logout')).toHaveLength(1));
  });

  test('it deletes the cache', async () => {
    await launchSignedIn('/settings');
    await waitFor(async () => expect(await device.sqlite.listDatabaseNames()).toHaveLength(1));

    await confirmSignOut();

    await waitFor(async () => expect(await device.sqlite.listDatabaseNames()).toEqual([]));
  });

  test('offline, it leaves no session to unlock', async () => {
    await launchSignedIn('/settings', { usesBiometrics: true });
    await act(() => device.network.setConnected(false));
    await confirmSignOut();
    await screen.unmount();

    await launchApp();

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });
});
