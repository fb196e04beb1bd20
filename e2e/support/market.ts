import { expect, type Page } from '@playwright/test';

export async function submitSymbol(page: Page, symbol) {
  await page.getByRole('button', { name: 'Add symbol' }).click();
  await page.getByLabel('Symbol', { exact: true }).fill(symbol);
  await page.getByRole('button', { name: 'Add to watchlist' }).click();
}

/** Starts on the Market tab. */
export async function addSymbols(page: Page, symbols) {
  for (const symbol of symbols) {
    await submitSymbol(page, symbol);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

/** A watchlist row or an index card. */
export function getQuoteButton(page: Page, title) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}
