import { expect, type Page } from '@playwright/test';

import testLogins from '../../dev/test-logins.json';
import { API_URL } from './addresses';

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

export async function signIn(page: Page, login = logins.main) {
  await page.goto('/');
  await submitCredentials(page, login);
  await enterSmsCode(page, login);
  await expect(page.getByRole('heading', { name: 'Clients' })).toBeVisible();
}
