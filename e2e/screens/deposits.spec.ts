import { API_URL } from '../support/addresses';
import { captureState } from '../support/capture-state';
import { goBack, openTab } from '../support/navigation';
import { logins, signIn } from '../support/session';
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

test('Deposits without content', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(`${API_URL}/deposits`, (route) => pendingRoutes.push(route));
  await signIn(page, logins.noClients);
  await openTab(page, 'Deposits');
  await captureState(page, 'deposits-loading');

  await pendingRoutes.at(-1).fulfill({ status: 500 });
  await page.getByText('Couldn’t load this').waitFor();
  await captureState(page, 'deposits-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByText('No deposits yet').waitFor();
  await captureState(page, 'deposits-empty');
});
