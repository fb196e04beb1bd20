import { expect, type Page } from '@playwright/test';

/** Selects a tab of the tab bar, whatever count it shows. */
export async function openTab(page: Page, title) {
  await page.getByRole('tab', { name: new RegExp(`^${title}(,|$)`) }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

export async function searchClients(page: Page, query) {
  await page.getByLabel('Search clients', { exact: true }).fill(query);
}

/** Starts on the Clients tab. */
export async function openClient(page: Page, fullName) {
  await searchClients(page, fullName);
  await page.getByRole('button', { name: fullName }).first().click();
  await expect(page.getByRole('heading', { name: fullName })).toBeVisible();
}

/** Starts on the Clients tab, and passes through the client's screen. */
export async function openAccount(page: Page, fullName, numberLast4) {
  await openClient(page, fullName);
  await page.getByRole('button', { name: `•••• ${numberLast4}` }).click();
  await expect(page.getByRole('heading', { name: numberLast4 })).toBeVisible();
}

export async function goBack(page: Page) {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Presses the first button whose name contains `name`. */
export async function pressButton(page: Page, name) {
  await page.getByRole('button', { name }).first().click();
}
