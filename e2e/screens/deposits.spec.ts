import { captureState } from '../support/capture-state';
import { allocateCheck, startDeposit } from '../support/deposit-check';
import { goBack, openTab } from '../support/navigation';
import { suspendRequests } from '../support/requests';
import { logins, resumeAfterMinutes, signIn } from '../support/session';
import { test } from '../support/test';

async function openDeposit(page, statusLabel) {
  await page.getByRole('button', { name: statusLabel }).first().click();
  await page.getByRole('button', { name: 'Back of check' }).locator('img').waitFor();
}

test('Deposits and a deposit in each status', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Deposits');
  await page.getByText('Under review').waitFor();
  await captureState(page, 'deposits-content', { isContent: true });

  await openDeposit(page, 'Submitted');
  await captureState(page, 'deposit-submitted', { isContent: true });
  await page.getByRole('button', { name: 'Cancel deposit' }).tap();
  await captureState(page, 'deposit-cancel-sheet');
  await page.getByRole('button', { name: 'Keep deposit' }).click();
  await goBack(page);

  await openDeposit(page, 'Rejected');
  await captureState(page, 'deposit-rejected');
  await page.getByRole('button', { name: 'Front of check' }).click();
  await captureState(page, 'deposit-image-sheet');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await goBack(page);

  await openDeposit(page, 'Accepted');
  await page.getByRole('button', { name: 'Hide amounts' }).click();
  await captureState(page, 'deposit-amounts-hidden');
  await goBack(page);
  await page.evaluate(() => window.device.network.setConnected(false));
  await captureState(page, 'deposits-offline-amounts-hidden');
});

test('A draft, and a deposit without content', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Deposits');
  await openDeposit(page, 'Accepted');
  // Data fetched after the phone's current time counts as expired.
  const failRequests = await suspendRequests(page, /^\/deposits/);
  await resumeAfterMinutes(page, -0.9);
  await page.getByRole('progressbar').waitFor();
  await captureState(page, 'deposit-loading');
  failRequests();
  await captureState(page, 'deposit-error');
  await page.unrouteAll();
  await goBack(page);
  await page.getByRole('button', { name: 'Try again' }).click();

  await startDeposit(page, '1250');
  await allocateCheck(page, [['4821', '1250']]);
  await goBack(page);
  await captureState(page, 'deposits-draft', { isContent: true });
  await page.getByRole('button', { name: 'Discard draft:' }).tap();
  await captureState(page, 'deposits-discard-sheet');
});

test('Deposits without content', async ({ page }) => {
  const failRequests = await suspendRequests(page, /^\/deposits$/);
  await signIn(page, logins.noClients);
  await openTab(page, 'Deposits');
  await captureState(page, 'deposits-loading');

  failRequests();
  await page.getByText('Couldn’t load this').waitFor();
  await captureState(page, 'deposits-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('No deposits yet').waitFor();
  await captureState(page, 'deposits-empty');
});
