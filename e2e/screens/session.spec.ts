import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureState, captureWithText } from '../support/capture-state';
import {
  enterSmsCode,
  logins,
  resumeAfterMinutes,
  signIn,
  submitCredentials,
} from '../support/session';
import { test } from '../support/test';

function pressLastButton(page: Page, name) {
  return page.getByRole('button', { name }).last().click();
}

function configureBiometrics(page: Page, changes) {
  return page.evaluate((values) => void Object.assign(window.device.biometrics, values), changes);
}

test('Sign-in', async ({ page }) => {
  const unknownLogin = {
    userId: `advisor-${randomUUID().slice(0, 6)}`,
    password: 'wrong-password',
  };
  await page.goto('/');
  await captureWithText(page, 'User ID', 'sign-in-content', { isContent: true });
  await pressLastButton(page, 'Sign in');
  await captureWithText(page, 'Enter your user ID.', 'sign-in-required');
  await submitCredentials(page, unknownLogin);
  await captureWithText(page, 'Invalid credentials', 'sign-in-error');

  const json = { code: 'account_locked', message: 'Locked', retryAfter: 900 };
  await page.route('**/auth/login', (route) => route.fulfill({ status: 423, json }));
  await pressLastButton(page, 'Sign in');
  await captureWithText(page, 'Your account is locked', 'sign-in-locked');
  await page.evaluate(() => window.device.network.setConnected(false));
  await pressLastButton(page, 'Sign in');
  await captureWithText(page, 'Can’t reach your firm', 'sign-in-offline');
});

test('Second factor and opt-in', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, logins.authenticator);
  await captureWithText(page, 'authenticator app', 'second-factor-authenticator');
  await pressLastButton(page, 'Back');
  await submitCredentials(page, logins.main);
  await page.getByLabel('6-digit code').fill('407');
  await captureState(page, 'second-factor-content', { isContent: true });
  await page.getByLabel('6-digit code').fill('000000');
  await captureWithText(page, 'That code is incorrect', 'second-factor-error');

  await enterSmsCode(page, logins.main);
  await captureWithText(page, 'Not now', 'opt-in-content', { isContent: true });
  await configureBiometrics(page, { status: { method: 'fingerprint', failure: 'notEnrolled' } });
  await resumeAfterMinutes(page, 0);
  await captureWithText(page, 'Open phone settings', 'opt-in-not-enrolled');
});

test('Unlock', async ({ page }) => {
  await signIn(page, logins.noClients, { usesBiometrics: true });
  await page.evaluate(() => window.device.lifecycle.setActive(false));
  await captureState(page, 'privacy-cover');
  await configureBiometrics(page, { promptFailure: 'cancelled' });
  await resumeAfterMinutes(page, 16);
  await captureWithText(page, 'was cancelled', 'unlock-content', { isContent: true });
  await configureBiometrics(page, { promptFailure: 'lockedOut' });
  await pressLastButton(page, 'Unlock with Face ID');
  await captureWithText(page, 'is paused', 'unlock-locked-out');
  await pressLastButton(page, 'Use password instead');
  await captureWithText(page, 'Use your password', 'sign-in-fallback');
  await pressLastButton(page, 'Back');
  await page.evaluate(() => window.device.biometrics.changeEnrollment());
  await pressLastButton(page, 'Unlock with Face ID');
  await captureWithText(page, 'biometric unlock is off', 'sign-in-biometrics-changed');
});

test('Settings', async ({ page }) => {
  await signIn(page, logins.main, { usesBiometrics: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithText(page, 'All accounts saved', 'settings-content', { isContent: true });
  await pressLastButton(page, 'Privacy and disclosures');
  await captureWithText(page, 'Usage data', 'privacy-content', { isContent: true });
  await pressLastButton(page, 'Back');
  await pressLastButton(page, 'Sign out');
  await captureWithText(page, 'Stay signed in', 'settings-sign-out');
  await pressLastButton(page, 'Stay signed in');

  await page.evaluate(() => (window.device.notifications.permission = 'undetermined'));
  await resumeAfterMinutes(page, 0);
  await captureWithText(page, 'Notifications are off', 'settings-permission-denied');
  await pressLastButton(page, 'Allow');

  await page.evaluate(() => window.device.network.setConnected(false));
  await page.getByRole('tab', { name: '15 min' }).click();
  await captureWithText(page, 'Can’t reach your firm', 'settings-offline');
});

test('Step-up', async ({ page }) => {
  await signIn(page, logins.noClients);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  await captureWithText(page, 'Enter your 6-digit code', 'step-up-content');
  await configureBiometrics(page, { promptFailure: 'cancelled' });
  await enterSmsCode(page, logins.noClients);
  await captureWithText(page, 'was cancelled', 'step-up-prompt-cancelled');
});

test('Rendering error', async ({ page }) => {
  await page.route('**/auth/verify', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({
      response,
      json: { ...json, advisor: { ...json.advisor, displayName: 0 } },
    });
  });
  await signIn(page, logins.noClients);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureWithText(page, 'Something went wrong', 'rendering-error');
});
