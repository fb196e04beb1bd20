import { expect, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import testLogins from '../../dev/test-logins.json';
import { API_URL } from './addresses';

const TOTP_STEP_MS = 30_000;

export const logins = testLogins.advisors;

export async function submitCredentials(page: Page, { userId, password }) {
  await page.getByLabel('User ID').fill(userId);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Types the newest code that the dev server sent to `phone`. The sixth digit submits it. */
export async function enterSmsCode(page: Page, { phone }) {
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  const response = await page.request.get(`${API_URL}/dev/messages`, {
    params: { recipient: phone.slice(-10) },
  });
  const [message] = (await response.json()).items;
  await codeField.fill(message.body.match(/\d{6}/)[0]);
}

/** Signs in, and answers the biometric opt-in if this is the advisor's first sign-in on `page`. */
export async function signIn(page: Page, login = logins.main, { usesBiometrics = false } = {}) {
  await page.goto('/');
  await submitCredentials(page, login);
  await enterSmsCode(page, login);
  const clientsHeading = page.getByRole('heading', { name: 'Clients', exact: true });
  const optInButton = page.getByRole('button', {
    name: usesBiometrics ? 'Turn on Face ID' : 'Not now',
  });
  await expect(clientsHeading.or(optInButton)).toBeVisible();
  if (await optInButton.isVisible()) await optInButton.click();
  await expect(clientsHeading).toBeVisible();
}

/** Types the current RFC 6238 code of `totpSecret`, or the next if an earlier run used that one. */
export async function enterAuthenticatorCode(page: Page, { totpSecret }) {
  const script = 'import pyotp, sys; print(pyotp.TOTP(sys.argv[1]).now())';
  await expect(async () => {
    const code = execFileSync('server/.venv/bin/python', ['-c', script, totpSecret]);
    const response = page.waitForResponse(`${API_URL}/auth/verify`);
    await page.getByLabel('6-digit code').fill(String(code).trim());
    expect((await response).status()).toBe(200);
  }).toPass({ intervals: [TOTP_STEP_MS], timeout: 3 * TOTP_STEP_MS });
}

/** Sends the app to the background for `minutes`, during which no timer fires. */
export async function resumeAfterMinutes(page: Page, minutes) {
  await page.evaluate(() => window.device.lifecycle.setActive(false));
  await page.getByLabel('Content hidden').waitFor();
  await page.evaluate((offsetMs) => {
    const readClock = Date.now;
    Date.now = () => readClock() + offsetMs;
    window.device.lifecycle.setActive(true);
  }, minutes * 60_000);
}
