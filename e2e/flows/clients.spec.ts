import type { Page } from '@playwright/test';

import { openClient, searchClients } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

function getOpenedUrls(page: Page) {
  return page.evaluate(() => window.device.linking.openedUrls);
}

test.beforeEach(({ page }) => signIn(page));

test('Acceptance check 3: Client grouping', async ({ page }) => {
  await expect(page.getByRole('tab', { name: 'By client', selected: true })).toBeVisible();

  await searchClients(page, 'Helen Okafor');

  const row = page.getByRole('button', { name: 'Helen Okafor' });
  await expect(row).toContainText('3 accounts');
  await expect(row).toContainText('$300,000.00');
  await expect(row).toContainText('Restricted');
});

test('Acceptance check 4: Contact actions', async ({ page }) => {
  await openClient(page, 'Margaret Alvarez');

  await page.getByText('(415) 555-0142').click();

  expect(await getOpenedUrls(page)).toEqual(['tel:4155550142']);
});

test('the search field keeps focus while the list empties and fills', async ({ page }) => {
  await page.getByLabel('Search clients').click();

  await page.keyboard.type('okaforx');
  await page.getByText('No matching clients').waitFor();
  await page.keyboard.press('Backspace');

  await expect(page.getByRole('button', { name: 'Helen Okafor' })).toBeVisible();
  await expect(page.getByLabel('Search clients')).toBeFocused();
});

test('searching a symbol leads to a call to its largest holder', async ({ page }) => {
  await searchClients(page, 'aapl');
  await page.getByRole('button', { name: 'AAPL · Held by' }).click();

  await page
    .getByRole('button', { name: /^Call / })
    .first()
    .click();

  expect(await getOpenedUrls(page)).toEqual(['tel:6505550163']);
});
