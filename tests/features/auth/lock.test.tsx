import { buildSignInResult } from '@dev/fake-api/responses/auth';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  api,
  createSignedInApplication,
  device,
  launchApp,
  launchSignedIn,
} from '@tests/support/application';
import { advanceWallClock, freezeWallClock, resumeAfter } from '@tests/support/clock';
import { enterCode, findHeading, pressButton, submitCredentials } from '@tests/support/session';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

async function launchWithBiometrics() {
  const application = await launchSignedIn('/settings', { usesBiometrics: true });
  await screen.findByText('Jordan Whitfield');
  device.biometrics.promptCount = 0;
  return application;
}

async function launchLocked(promptFailure) {
  const application = await launchWithBiometrics();
  device.biometrics.promptFailure = promptFailure;
  await resumeAfter({ minutes: 10 });
  await findHeading('Repbook is locked');
  await waitFor(() => expect(device.biometrics.promptCount).toBe(1));
  device.biometrics.promptFailure = null;
  return application;
}

/** Calls the nearest capture handler that is not a scroll view's. */
async function touchElement(element) {
  const handleTouch = element.type === 'View' && element.props.onStartShouldSetResponderCapture;
  if (handleTouch) await act(() => handleTouch());
  else await touchElement(element.parent);
}

describe('the inactivity lock', () => {
  test('a return before the timeout keeps the screen', async () => {
    await launchWithBiometrics();

    await resumeAfter({ minutes: 9 });

    expect(screen.getByText('Jordan Whitfield')).toBeOnTheScreen();
  });

  test('a return after the timeout prompts and opens Clients', async () => {
    await launchWithBiometrics();

    await resumeAfter({ minutes: 10 });

    expect(await findHeading('Clients')).toBeOnTheScreen();
    expect(device.biometrics.promptCount).toBe(1);
  });

  test('a timeout in the foreground locks without a prompt', async () => {
    await launchWithBiometrics();
    freezeWallClock();
    await touchElement(screen.getByText('Jordan Whitfield'));
    await resumeAfter({ minutes: 9, seconds: 59 });
    await waitFor(() => expect(screen.queryByLabelText('Content hidden')).not.toBeOnTheScreen());

    advanceWallClock({ seconds: 1 });

    expect(await screen.findByText('Locked after 10 minutes without use.')).toBeOnTheScreen();
    expect(device.biometrics.promptCount).toBe(0);
  });

  test('without biometrics it asks for the password', async () => {
    await launchSignedIn();

    await resumeAfter({ minutes: 10 });

    expect(await screen.findByText(/Your session timed out/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  });

  test('a touch inside a sheet restarts the timeout', async () => {
    await launchWithBiometrics();
    await pressButton('Sign out');
    const sheetHeading = await findHeading('Sign out of Repbook?');
    advanceWallClock({ minutes: 9 });

    await touchElement(sheetHeading);
    await resumeAfter({ minutes: 9 });

    expect(sheetHeading).toBeOnTheScreen();
  });

  test('a keystroke restarts the timeout', async () => {
    await launchSignedIn();
    await screen.findByText('Thomas Ellery');
    advanceWallClock({ minutes: 9 });

    await fireEvent.changeText(screen.getByLabelText('Search clients'), 'e');
    await resumeAfter({ minutes: 9 });

    expect(screen.getByLabelText('Search clients')).toHaveDisplayValue('e');
  });

  test('navigation with a screen reader restarts the timeout', async () => {
    await launchWithBiometrics();
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    advanceWallClock({ minutes: 9 });

    await pressButton(/Privacy and disclosures/);
    await resumeAfter({ minutes: 9 });

    expect(screen.getByText('Disclosures')).toBeOnTheScreen();
  });

  test('a touch after the timeout locks instead of restarting it', async () => {
    await launchWithBiometrics();
    advanceWallClock({ minutes: 10 });

    await touchElement(screen.getByText('Jordan Whitfield'));

    expect(await findHeading('Repbook is locked')).toBeOnTheScreen();
  });

  test('several touches send one heartbeat', async () => {
    const application = await launchWithBiometrics();

    await touchElement(screen.getByText('Jordan Whitfield'));
    await touchElement(screen.getByText('Jordan Whitfield'));
    await application.api.get('/me');

    await waitFor(() => expect(api.getRequests('POST /auth/heartbeat')).toHaveLength(1));
  });

  test('locking removes the screens', async () => {
    await launchLocked('cancelled');

    expect(screen.queryByText('Jordan Whitfield', { includeHiddenElements: true })).toBeNull();
  });

  test('locking removes the secrets from memory', async () => {
    const { credentials } = await launchLocked('cancelled');

    expect(credentials.secrets).toBeNull();
  });
});

describe('the offline cache', () => {
  async function lockWithCachedClients() {
    const { cache } = await launchSignedIn('/', { usesBiometrics: true });
    await waitFor(async () => expect(await cache.getStore().read('/clients')).not.toBeNull());
    await act(() => device.network.setConnected(false));
    advanceWallClock({ minutes: 10 });
    await touchElement(await findHeading('Clients'));
    return cache;
  }

  test('locking closes it', async () => {
    const cache = await lockWithCachedClients();

    expect(await cache.getStore().read('/clients')).toBeNull();
  });

  test('unlocking offline opens it again', async () => {
    await lockWithCachedClients();

    await pressButton('Unlock with Face ID');

    expect(await screen.findByText('Thomas Ellery')).toBeOnTheScreen();
  });
});

describe('the privacy cover', () => {
  test('the launch enables the system’s screen protection', async () => {
    await launchWithBiometrics();

    expect(device.screenPrivacy.isProtected()).toBe(true);
  });

  test('it shows only while the app is in the background', async () => {
    await launchWithBiometrics();

    await act(() => device.lifecycle.setActive(false));
    expect(screen.getByLabelText('Content hidden')).toBeOnTheScreen();

    await act(() => device.lifecycle.setActive(true));
    await waitFor(() => expect(screen.queryByLabelText('Content hidden')).not.toBeOnTheScreen());
  });

  test('it is still shown when a resume locks the session', async () => {
    const { store } = await launchWithBiometrics();
    let wasCoveredAtLock;
    store.subscribe(() => {
      if (store.getState().session.status !== 'locked') return;
      wasCoveredAtLock ??= screen.queryByLabelText('Content hidden') !== null;
    });

    await resumeAfter({ minutes: 10 });

    expect(wasCoveredAtLock).toBe(true);
  });
});

describe('Unlock', () => {
  test.each([
    ['cancelled', /Face ID was cancelled/],
    ['lockedOut', /Face ID is paused after too many tries/],
    ['notEnrolled', /Face ID isn’t set up on this phone/],
  ])('a prompt that fails with %s is explained', async (promptFailure, expectedMessage) => {
    await launchLocked(promptFailure);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('the resume that follows a cancelled prompt does not prompt again', async () => {
    await launchLocked('cancelled');

    await resumeAfter({ seconds: 1 });

    expect(device.biometrics.promptCount).toBe(1);
  });

  test('a launch from a link prompts, then opens Clients', async () => {
    await createSignedInApplication({ usesBiometrics: true });

    await launchApp('/privacy');

    expect(await findHeading('Clients')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/unlock')).toHaveLength(1);
  });

  test('navigation while locked does not pass the lock', async () => {
    await launchLocked('cancelled');

    await act(() => router.push('/privacy'));

    expect(await findHeading('Repbook is locked')).toBeOnTheScreen();
    expect(screen.queryByText('Disclosures', { includeHiddenElements: true })).toBeNull();
  });

  test('after an offline unlock, the first request on reconnecting gets a token', async () => {
    await createSignedInApplication({ usesBiometrics: true });
    api.fail('POST /auth/refresh', { status: 403, code: 'session_locked' });
    device.network.setConnected(false);
    const application = await launchApp();
    await findHeading('Clients');

    await act(() => device.network.setConnected(true));
    await application.api.get('/health');

    expect(api.getRequests('GET /health').at(-1).headers.authorization).toBe(
      'Bearer access-token-3',
    );
  });

  test('a revoked session cannot be unlocked', async () => {
    await createSignedInApplication({ usesBiometrics: true });
    api.fail('POST /auth/unlock', { status: 401, code: 'session_ended' });

    await launchApp();

    expect(await screen.findByText(/Your firm ended this session/)).toBeOnTheScreen();
  });

  test('changed biometrics turn it off and ask for the password', async () => {
    await createSignedInApplication({ usesBiometrics: true });
    await device.biometrics.changeEnrollment();

    await launchApp();

    expect(await screen.findByText(/changed, so biometric unlock is off/)).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/unlock')).toEqual([]);
  });
});

describe('the password fallback', () => {
  async function signInWithPassword() {
    api.respond('POST /auth/verify', buildSignInResult({ biometricEnabled: true }));
    await pressButton('Use password instead');
    await submitCredentials();
    await enterCode();
  }

  test('it reads the existing biometric item instead of enrolling again', async () => {
    const { credentials } = await launchLocked('cancelled');

    await signInWithPassword();

    await findHeading('Clients');
    expect(credentials.secrets.unlockSecret).toBe('unlock-secret-1');
    expect(api.getRequests('POST /auth/biometrics')).toHaveLength(1);
  });

  test('after a declined prompt, the next timeout needs the password', async () => {
    await launchLocked('cancelled');
    device.biometrics.promptFailure = 'cancelled';
    await signInWithPassword();
    await findHeading('Clients');

    await resumeAfter({ minutes: 10 });

    expect(await screen.findByText(/Your session timed out/)).toBeOnTheScreen();
  });

  test('after a biometrics change, it revokes the unlock secret', async () => {
    await launchLocked('cancelled');
    await device.biometrics.changeEnrollment();

    await signInWithPassword();

    await waitFor(() => expect(api.getRequests('DELETE /auth/biometrics')).toHaveLength(1));
  });

  test('after a biometrics change, it offers the opt-in', async () => {
    await launchLocked('cancelled');
    await device.biometrics.changeEnrollment();

    await signInWithPassword();

    expect(await screen.findByText(/This phone’s biometrics changed/)).toBeOnTheScreen();
  });

  test('Back returns to Unlock', async () => {
    await launchLocked('cancelled');
    await pressButton('Use password instead');

    await pressButton('Back');

    expect(await findHeading('Repbook is locked')).toBeOnTheScreen();
  });
});

describe('the 12-hour limit', () => {
  test('a resume signs out with the reason', async () => {
    await launchWithBiometrics();

    await resumeAfter({ hours: 12 });

    expect(await screen.findByText(/Sessions end after 12 hours/)).toBeOnTheScreen();
    expect(device.biometrics.promptCount).toBe(0);
  });

  test('an offline launch signs out too', async () => {
    await createSignedInApplication({ usesBiometrics: true });
    device.network.setConnected(false);
    advanceWallClock({ hours: 12 });

    await launchApp();

    expect(await screen.findByText(/Sessions end after 12 hours/)).toBeOnTheScreen();
  });

  test('a clock set back between launches ends the session', async () => {
    await createSignedInApplication({ usesBiometrics: true });
    advanceWallClock({ hours: -1 });

    await launchApp();

    expect(await screen.findByText(/clock was set back/)).toBeOnTheScreen();
  });
});
