import { advisor, buildSignInResult } from '@dev/fake-api/responses/auth';
import { act, screen } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { resumeAfter } from '@tests/support/clock';
import { pressButton } from '@tests/support/session';

import { refreshProfile } from '@/store/advisor-profile';

async function launchWithInvalidProfile() {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  api.respond('POST /auth/verify', buildSignInResult({ displayName: null }));
  const application = await launchSignedIn('/settings');
  await screen.findByText('Something went wrong');
  return application;
}

test('a rendering error is reported', async () => {
  await launchWithInvalidProfile();

  expect(device.crashReporter.reportedErrors).toEqual([expect.any(TypeError)]);
});

test('Try again returns to the app', async () => {
  const { store } = await launchWithInvalidProfile();
  await act(() => store.dispatch(refreshProfile()));

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: /Settings/ })).toBeOnTheScreen();
});

test('Try again after the timeout does not pass the lock', async () => {
  await launchWithInvalidProfile();
  await resumeAfter({ minutes: advisor.sessionTimeoutMin });

  await pressButton('Try again');

  expect(await screen.findByText(/Your session timed out/)).toBeOnTheScreen();
});
