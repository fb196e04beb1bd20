import { challenge } from '@dev/fake-api/responses/auth';
import { screen } from '@testing-library/react-native';
import { api, device, launchApp, launchSignedIn } from '@tests/support/application';
import { advanceWallClock } from '@tests/support/clock';
import { enterCode, findHeading, pressButton, submitCredentials } from '@tests/support/session';

function readBodies(route) {
  return api.getRequests(route).map(({ body }) => JSON.parse(body));
}

async function openSecondFactor() {
  await launchApp();
  await submitCredentials();
  await findHeading('Enter your 6-digit code');
}

async function completeFirstSignIn() {
  await openSecondFactor();
  await enterCode();
}

describe('Sign-in', () => {
  test('empty fields are refused without a request', async () => {
    await launchApp();

    await submitCredentials('  ', '');

    expect(await screen.findByText('Enter your user ID.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/login')).toEqual([]);
  });

  test('the user ID is trimmed and the password is sent as typed', async () => {
    await launchApp();

    await submitCredentials(' jwhitfield ', ' pass word ');

    await findHeading('Enter your 6-digit code');
    expect(readBodies('POST /auth/login')).toEqual([
      { userId: 'jwhitfield', password: ' pass word ' },
    ]);
  });

  test.each([
    [{ status: 401, code: 'invalid_credentials' }, 'Invalid credentials'],
    [{ status: 503, code: 'sms_unavailable' }, /We couldn’t send your code/],
    ['disconnect', /Can’t reach your firm/],
  ] as const)('%j shows %s', async (failure, expectedMessage) => {
    api.fail('POST /auth/login', failure);
    await launchApp();

    await submitCredentials();

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('the lock message counts down the time left', async () => {
    api.fail('POST /auth/login', { status: 423, code: 'account_locked', retryAfter: 900 });
    await launchApp();
    await submitCredentials();
    await screen.findByText(/locked .* Try again in 15 minutes/);

    advanceWallClock({ minutes: 14 });

    expect(await screen.findByText(/Try again in 1 minute\./)).toBeOnTheScreen();
  });

  test('Show password reveals the password', async () => {
    await launchApp();
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test.each(['/settings', '/second-factor', '/biometric-opt-in', '/unlock'])(
    'a link to %s opens Sign-in when signed out',
    async (url) => {
      await launchApp(url);

      expect(await screen.findByLabelText('User ID')).toBeOnTheScreen();
    },
  );
});

describe('Second factor', () => {
  test('an SMS challenge names the last digits of the phone number', async () => {
    await openSecondFactor();

    expect(screen.getByText('We sent a text to the number ending in 0188.')).toBeOnTheScreen();
  });

  test('an authenticator challenge offers no resend', async () => {
    api.respond('POST /auth/login', { ...challenge, method: 'authenticator', phoneLast4: null });

    await openSecondFactor();

    expect(screen.getByText(/Open your authenticator app/)).toBeOnTheScreen();
    expect(screen.queryByText(/Send a new code/)).toBeNull();
  });

  test('a pasted code is submitted without a press', async () => {
    await openSecondFactor();

    await enterCode('407 219');

    await findHeading('Unlock with Face ID');
    expect(readBodies('POST /auth/verify')).toEqual([
      { challengeId: 'challenge-1', code: '407219', deviceId: expect.any(String) },
    ]);
  });

  test('a wrong code is explained and cleared', async () => {
    api.fail('POST /auth/verify', { status: 401, code: 'invalid_code' });

    await completeFirstSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is incorrect/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('Verify resubmits the code after a network failure', async () => {
    api.fail('POST /auth/verify', 'disconnect', 1);
    await completeFirstSignIn();
    await screen.findByRole('alert');

    await pressButton('Verify');

    expect(await findHeading('Unlock with Face ID')).toBeOnTheScreen();
  });

  test('an expired challenge leads back to an empty password field', async () => {
    api.fail('POST /auth/verify', { status: 401, code: 'challenge_expired' });
    await completeFirstSignIn();

    await pressButton('Start again');

    expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  });

  test('a new code can be requested once the countdown ends', async () => {
    await openSecondFactor();
    expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
    advanceWallClock({ seconds: 30 });

    await pressButton('Send a new code');

    expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
    expect(screen.getByText(/Send a new code in 0:\d\d/)).toBeOnTheScreen();
  });
});

describe('Biometric opt-in', () => {
  test('accepting it enrolls the phone’s own method and opens Clients', async () => {
    device.biometrics.status.method = 'fingerprint';
    await completeFirstSignIn();

    await pressButton('Turn on fingerprint');

    expect(await findHeading('Clients')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/biometrics')).toHaveLength(1);
  });

  test('a cancelled prompt withdraws the enrollment', async () => {
    device.biometrics.promptFailure = 'cancelled';
    await completeFirstSignIn();

    await pressButton('Turn on Face ID');

    expect(await screen.findByText(/Face ID was cancelled/)).toBeOnTheScreen();
    expect(api.getRequests('DELETE /auth/biometrics')).toHaveLength(1);
  });

  test('with nothing enrolled it links to the phone’s settings', async () => {
    device.biometrics.status.failure = 'notEnrolled';
    await completeFirstSignIn();

    await pressButton('Open phone settings');

    expect(screen.getByText(/Face ID isn’t set up on this phone/)).toBeOnTheScreen();
    expect(device.linking.openedUrls).toEqual(['app-settings:']);
  });

  test('it is skipped on a phone without a sensor', async () => {
    device.biometrics.status = { method: 'other', failure: 'noHardware' };

    await completeFirstSignIn();

    expect(await findHeading('Clients')).toBeOnTheScreen();
  });

  test('it is not repeated at the next sign-in', async () => {
    await launchSignedIn();
    await screen.unmount();
    await openSecondFactor();

    await enterCode();

    expect(await findHeading('Clients')).toBeOnTheScreen();
  });
});
