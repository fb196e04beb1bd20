import testLogins from '../../dev/test-logins.json';
import { API_URL } from '../support/addresses';
import { allocateCheck, captureCheck, getButton, startDeposit } from '../support/deposit-check';
import { openTab } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

/** Submits a new deposit, opens it, and returns its body. */
async function openNewDeposit(page) {
  await startDeposit(page, '250');
  await allocateCheck(page, [['1184', '250']]);
  await captureCheck(page);
  const response = page.waitForResponse((response) => response.status() === 201);
  await getButton(page, 'Submit $250.00').click();
  await getButton(page, 'View deposit').click();
  await getButton(page, 'Cancel deposit').waitFor();
  return (await response).json();
}

test.beforeEach(({ page }) => signIn(page));

test('Acceptance check 8: Cancel deposit', async ({ page }) => {
  await openNewDeposit(page);

  await getButton(page, 'Cancel deposit').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('Cancelled', { exact: true }).first()).toBeVisible();
});

test('Acceptance check 8: Cancel deposit (hidden once accepted)', async ({ page }) => {
  await openTab(page, 'Deposits');

  await page.getByRole('button', { name: 'Accepted' }).first().click();

  await expect(page.getByText('Reference')).toBeVisible();
  await expect(getButton(page, 'Cancel deposit')).toBeHidden();
});

test('A back-office decision appears in the open app without a refresh', async ({ page }) => {
  const deposit = await openNewDeposit(page);

  await page.request.post(`${API_URL}/back-office/deposits/${deposit.id}/status`, {
    headers: { Authorization: `Bearer ${testLogins.backOfficeApiKey}` },
    data: { status: 'Accepted' },
  });

  await expect(page.getByText('Accepted', { exact: true }).first()).toBeVisible();
});
