import {
  allocateCheck,
  captureCheck,
  chooseContribution,
  getButton,
  searchAccounts,
  startDeposit,
} from '../support/deposit-check';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => signIn(page));

test('A check split across two accounts gets a reference', async ({ page }) => {
  await startDeposit(page, '1500');
  await allocateCheck(page, [
    ['4821', '499.99'],
    ['0937', '1000.01'],
  ]);
  await chooseContribution(page);
  await captureCheck(page);
  await expect(getButton(page, /Edit check number \d{4}/)).toBeVisible();

  const response = page.waitForResponse((response) => response.status() === 201);
  await getButton(page, 'Submit $1,500.00').click();

  const deposit = await (await response).json();
  expect(deposit.allocations).toMatchObject([
    { numberLast4: '4821', amount: '499.99' },
    { numberLast4: '0937', amount: '1000.01', contributionType: 'Contribution' },
  ]);
  await expect(page.getByText(deposit.reference, { exact: true })).toBeVisible();
  await getButton(page, 'View deposit').click();
  await expect(page).toHaveURL(`/deposits/${deposit.id}`);
});

test('A dragged corner stays where it is released', async ({ page }) => {
  await startDeposit(page, '1500');
  await getButton(page, 'Photograph front').click();
  await getButton(page, 'Take photo').click();
  await page.getByText('Clear and readable').waitFor();
  const corner = getButton(page, 'Top left corner');
  const start = await corner.boundingBox();

  await corner.hover();
  await page.mouse.down();
  await page.mouse.move(start.x + start.width / 2, start.y - 40, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByText('Checking the photo')).toBeHidden();
  expect((await corner.boundingBox()).y).toBeLessThan(start.y - 40);
});

test('Acceptance check 6: Allocation mismatch', async ({ page }) => {
  await startDeposit(page, '500');
  await allocateCheck(page, [
    ['4821', '300'],
    ['1184', '150'],
  ]);

  await getButton(page, 'Review').click();

  await expect(page.getByRole('alert')).toHaveText('Allocations must total 500.00.');
  await expect(page.getByText('1 of 3')).toBeVisible();
});

test('Acceptance check 7: Restricted account', async ({ page }) => {
  await startDeposit(page, '500');

  await searchAccounts(page, 'ellery');

  const account = page.getByRole('checkbox', { name: 'No deposits' });
  await expect(account).toBeDisabled();
  await expect(account).toContainText('Trustee certification has expired');
});

test('Acceptance check 9: Offline submission', async ({ page }) => {
  await page.getByRole('tab', { name: 'Deposits' }).click();
  await startDeposit(page, '1500');
  await allocateCheck(page, [['4821', '1500']]);
  await page.evaluate(() => window.device.network.setConnected(false));

  await captureCheck(page);

  await expect(page.getByRole('status').first()).toHaveText(
    /^Offline – showing data as of \d\d:\d\d/,
  );
  await expect(page.getByText('You can’t submit while offline')).toBeVisible();
  await expect(getButton(page, 'Submit $1,500.00')).toBeDisabled();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Ready to review/)).toContainText('$1,500.00');
});
