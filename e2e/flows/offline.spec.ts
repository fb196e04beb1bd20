import type { Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { openAccount, openTab } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

function getOfflineBanner(page: Page) {
  return page.getByText(/^Offline – showing data as of \d\d:\d\d/).filter({ visible: true });
}

async function signInAndSync(page: Page) {
  await signIn(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('All accounts saved')).toBeVisible({ timeout: 60_000 });
  await openTab(page, 'Clients');
}

/** Searches for an account that this phone has not opened, and checks its total and position. */
async function readUnopenedAccount(page: Page) {
  await openAccount(page, 'Helen Okafor', '2750');
  await expect(page.getByText('$10,000.00').filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /SCHD.*\$2,500\.00/ })).toBeVisible();
}

test('Acceptance check 9: Offline (reading)', async ({ page }) => {
  await signInAndSync(page);

  await page.evaluate(() => window.device.network.setConnected(false));

  await readUnopenedAccount(page);
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('A server that stops answering leaves accounts readable until it returns', async ({
  page,
}) => {
  await signInAndSync(page);

  // A route that is never fulfilled holds each request until the app's timeout.
  await page.route(`${API_URL}/**`, () => {});
  await readUnopenedAccount(page);
  await expect(getOfflineBanner(page)).toBeVisible();

  await page.unrouteAll();
  await expect(getOfflineBanner(page)).toBeHidden({ timeout: 60_000 });
});
