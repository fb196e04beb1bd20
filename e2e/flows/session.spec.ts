import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openTab } from '../support/navigation';
import {
  enterAuthenticatorCode,
  enterSmsCode,
  logins,
  resumeAfterMinutes,
  signIn,
  submitCredentials,
} from '../support/session';
import { expect, test } from '../support/test';

function getHeading(page: Page, name) {
  return page.getByRole('heading', { name, exact: true });
}

function waitForPost(page: Page, path) {
  return page.waitForResponse(
    (response) => response.url().endsWith(path) && response.request().method() === 'POST',
  );
}

test('Acceptance check 1: Lockout', async ({ page }) => {
  // An unknown user ID locks like a real one, and a new one keeps the test repeatable.
  const login = { userId: randomUUID(), password: 'wrong-password' };
  const lockMessage = /Your account is locked .* Try again in 15 minutes\./;
  await page.goto('/');

  for (const expectedStatus of [401, 401, 401, 401, 423, 423]) {
    const response = waitForPost(page, '/auth/login');
    await submitCredentials(page, login);

    expect((await response).status()).toBe(expectedStatus);
    await expect(page.getByRole('alert')).toHaveText(
      expectedStatus === 401 ? 'Invalid credentials' : lockMessage,
    );
  }
});

test('Acceptance check 2: Biometric unlock', async ({ page }) => {
  await signIn(page, logins.main, { usesBiometrics: true });
  await openTab(page, 'Settings');
  const response = waitForPost(page, '/auth/unlock');

  await resumeAfterMinutes(page, 16);

  expect((await response).status()).toBe(200);
  await expect(getHeading(page, 'Clients')).toBeVisible();
  await expect(page.getByRole('button', { name: /\d accounts?/ }).first()).toBeVisible();
  expect(await page.evaluate(() => window.device.biometrics.promptCount)).toBe(2);
});

test('after a biometrics change, the password and a code are required', async ({ page }) => {
  await signIn(page, logins.noClients, { usesBiometrics: true });
  await page.evaluate(() => window.device.biometrics.changeEnrollment());

  await page.reload();

  await expect(page.getByText(/changed, so biometric unlock is off/)).toBeVisible();
  await submitCredentials(page, logins.noClients);
  await enterSmsCode(page, logins.noClients);
  await page.getByRole('button', { name: 'Not now' }).click();
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Unlock with Face ID' })).not.toBeChecked();
});

test('a step-up code turns on biometric unlock, which then guards a link', async ({ page }) => {
  await signIn(page, logins.noClients);
  await openTab(page, 'Settings');
  const biometricSwitch = page.getByRole('switch', { name: 'Unlock with Face ID' });
  await biometricSwitch.click();
  await enterSmsCode(page, logins.noClients);
  await expect(biometricSwitch).toContainText('Instead of your password');

  await page.goto('/privacy');

  await expect(getHeading(page, 'Clients')).toBeVisible();
  expect(await page.evaluate(() => window.device.biometrics.promptCount)).toBe(1);
});

test('an advisor signs in with an authenticator code', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, logins.authenticator);
  await expect(page.getByText('Open your authenticator app')).toBeVisible();

  await enterAuthenticatorCode(page, logins.authenticator);

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(getHeading(page, 'Clients')).toBeVisible();
});
