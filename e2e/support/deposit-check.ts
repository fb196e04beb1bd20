import type { Page } from '@playwright/test';

export function getButton(page: Page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Starts from Clients or Deposits. */
export async function startDeposit(page: Page, checkAmount) {
  await getButton(page, 'Deposit check').click();
  await page.getByLabel('Check amount').fill(checkAmount);
}

export async function searchAccounts(page: Page, searchText) {
  await getButton(page, 'Add account').click();
  await page.getByLabel('Search accounts').fill(searchText);
}

/** Each allocation is `[numberLast4, amount]`. */
export async function allocateCheck(page: Page, allocations) {
  for (const [numberLast4] of allocations) {
    await searchAccounts(page, numberLast4);
    await page.getByRole('checkbox', { name: `•••• ${numberLast4}` }).click();
    await getButton(page, 'Done').click();
  }
  for (const [numberLast4, amount] of allocations) {
    await page.getByLabel(new RegExp(`Amount for .*${numberLast4}`)).fill(amount);
  }
}

export async function chooseContribution(page: Page) {
  await getButton(page, /Choose deposit type/)
    .first()
    .click();
  await page.getByRole('radio', { name: 'Contribution for' }).first().click();
}

export async function captureSide(page: Page) {
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
}

/** Goes from valid amounts through both photos to Review. */
export async function captureCheck(page: Page) {
  await getButton(page, 'Review').click();
  await captureSide(page);
  await captureSide(page);
  await page.getByRole('heading', { name: 'Review' }).waitFor();
}
