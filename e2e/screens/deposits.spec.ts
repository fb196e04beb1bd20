import { captureState, captureWithText } from '../support/capture-state';
import { allocateCheck, startDeposit } from '../support/deposit-check';
import { goBack, openTab, pressButton } from '../support/navigation';
import { suspendRequests } from '../support/requests';
import { logins, resumeAfterMinutes, signIn } from '../support/session';
import { test } from '../support/test';

async function openDeposit(page, statusLabel) {
  await pressButton(page, statusLabel);
  await page.getByRole('button', { name: 'Back of check' }).locator('img').waitFor();
}

test('Deposits and a deposit in each status', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Deposits');
  await captureWithText(page, 'Under review', 'deposits-content', { isContent: true });

  await openDeposit(page, 'Submitted');
  await captureState(page, 'deposit-submitted', { isContent: true });
  await page.getByRole('button', { name: 'Cancel deposit' }).tap();
  await captureState(page, 'deposit-cancel-sheet');
  await pressButton(page, 'Keep deposit');
  await goBack(page);

  await openDeposit(page, 'Rejected');
  await captureState(page, 'deposit-rejected');
  await pressButton(page, 'Front of check');
  await captureState(page, 'deposit-image-sheet');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
  await goBack(page);

  await openDeposit(page, 'Accepted');
  await pressButton(page, 'Hide amounts');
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
  await pressButton(page, 'Try again');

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
  await captureWithText(page, 'Couldn’t load this', 'deposits-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureWithText(page, 'No deposits yet', 'deposits-empty');
});
