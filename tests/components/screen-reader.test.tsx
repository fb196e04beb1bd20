import { screen } from '@testing-library/react-native';
import { launchSignedIn } from '@tests/support/application';
import { findHeading, pressButton } from '@tests/support/session';
import { Platform } from 'react-native';

async function openSheet() {
  await launchSignedIn('/settings');
  await pressButton('Sign out');
  await findHeading('Sign out of Repbook?');
}

test('a screen reader reads "tab" as a tab’s value on iOS only', async () => {
  await launchSignedIn('/settings');

  const { accessibilityValue } = (await screen.findByRole('tab', { name: 'Dark' })).props;

  expect(accessibilityValue.text).toBe(Platform.select({ ios: 'tab' }));
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await openSheet();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('a screen reader reaches the screen again once the sheet closes', async () => {
  await openSheet();

  await pressButton('Stay signed in');

  expect(await findHeading('Settings')).toBeOnTheScreen();
});
