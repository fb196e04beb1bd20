import type { Page } from '@playwright/test';

import {
  scrollList,
  selectFilter,
  selectPinnedTab,
  selectSection,
  startScrubbing,
} from '../support/account';
import { captureState, captureWithText } from '../support/capture-state';
import { goBack, openAccount, pressButton, searchClients } from '../support/navigation';
import { suspendRequests } from '../support/requests';
import { logins, signIn } from '../support/session';
import { expect, test } from '../support/test';

async function captureDetail(page: Page, rowName, stateName, options = {}) {
  await pressButton(page, rowName);
  await captureState(page, stateName, options);
  await goBack(page);
}

async function leaveAccount(page: Page) {
  await goBack(page);
  await goBack(page);
}

test('chart, positions and balances', async ({ page }) => {
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await captureState(page, 'account-content', { isContent: true });

  const scrubTo = await startScrubbing(page);
  await scrubTo(0.7);
  await captureState(page, 'account-scrubbing', { isDragging: true });
  await page.mouse.up();

  await pressButton(page, 'includes deposits');
  await captureState(page, 'account-performance-sheet');
  await pressButton(page, 'Done');

  await pressButton(page, 'Hide amounts');
  await captureState(page, 'account-amounts-hidden');
  await pressButton(page, 'Show amounts');

  await scrollList(page, 2000);
  await captureState(page, 'account-positions');
  await captureDetail(page, 'TSLA', 'position-short', { isContent: true });
  await captureDetail(page, 'Treasury', 'position-bond');

  await selectPinnedTab(page, 'Balances');
  await captureState(page, 'account-balances', { isContent: true });

  await goBack(page);
  await page.route('**/snapshot', (route) => route.fulfill({ status: 500, json: {} }));
  // Past the queries' stale time, opening the account revalidates it.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await pressButton(page, '•••• 0937');
  await expect(page.getByRole('alert')).toContainText('Couldn’t refresh');
  await captureState(page, 'account-stale');
});

test('activity and orders', async ({ page }) => {
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await selectPinnedTab(page, 'Activity');
  await captureState(page, 'activity-history', { isContent: true });

  await selectSection(page, 'Pending');
  await captureState(page, 'activity-pending');
  await captureDetail(page, 'Deposit from bank', 'activity-detail', { isContent: true });

  await selectPinnedTab(page, 'Activity');
  await selectSection(page, 'Orders');
  await captureState(page, 'activity-orders', { isContent: true });
  await captureDetail(page, 'Partially filled', 'order-detail', { isContent: true });
  await pressButton(page, 'Hide amounts');
  await captureDetail(page, 'Partially filled', 'order-amounts-hidden');
  await selectPinnedTab(page, 'Activity');
  await selectSection(page, 'History');
  await captureState(page, 'activity-amounts-hidden');
  await pressButton(page, 'Show amounts');

  await pressButton(page, 'Type:');
  await captureState(page, 'activity-type-sheet');
  await page.getByRole('radio', { name: 'Other' }).click();
  await captureState(page, 'activity-filtered-empty');

  await selectFilter(page, 'Type', 'Deposit');
  await page.route('**/activity?*', (route) => route.fulfill({ status: 500, json: {} }));
  await pressButton(page, 'Date range:');
  await captureState(page, 'activity-date-sheet');
  await page.getByRole('radio', { name: 'Custom range' }).click();
  await pressButton(page, 'Previous month');
  await pressButton(page, /^\w{3} 8, /);
  await pressButton(page, /^\w{3} 23, /);
  await captureState(page, 'activity-custom-range-sheet', { isContent: true });
  await pressButton(page, 'Previous year');
  await pressButton(page, /^\w{3} 8, /);
  await pressButton(page, 'Apply');
  await scrollList(page, 20_000);
  await captureState(page, 'activity-page-error');

  await page.evaluate(() => window.device.network.setConnected(false));
  await expect(page.getByText('isn’t available offline')).toBeVisible();
  await scrollList(page, 20_000);
  await captureState(page, 'activity-offline');
});

test('extreme amounts and short histories', async ({ page }) => {
  await signIn(page, logins.edgeCases);
  await openAccount(page, 'Montgomery-Featherstonehaugh', '9999');
  await captureState(page, 'account-largest', { isContent: true });
  await captureDetail(page, 'SPY', 'position-largest', { isContent: true });
  await selectPinnedTab(page, 'Activity');
  await captureState(page, 'activity-largest', { isContent: true });
  await captureDetail(page, 'Wire to', 'activity-detail-largest', { isContent: true });

  for (const [fullName, numberLast4, stateName] of [
    ['Victor Underhill', '4040', 'account-negative'],
    ['Bo Li', '1001', 'account-one-point'],
    ['Bo Li', '1002', 'account-flat'],
    ['Bo Li', '1003', 'account-empty'],
  ]) {
    await leaveAccount(page);
    await openAccount(page, fullName, numberLast4);
    await captureState(page, stateName);
  }
});

test('an account that is not cached', async ({ page }) => {
  const failRequests = await suspendRequests(page, /snapshot/);
  await signIn(page);
  await selectSection(page, 'All accounts');
  await searchClients(page, 'Alvarez 4821');
  await pressButton(page, '4821');
  await captureState(page, 'account-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, 'account-error');
});

test('a new account with a custodian’s long descriptions', async ({ page }) => {
  await page.route('**/account-snapshots*', (route) => route.fulfill({ status: 500, json: {} }));
  await page.route('**/snapshot', async (route) => {
    const response = await route.fetch();
    const snapshot = await response.json();
    snapshot.history = snapshot.history.slice(-4);
    const growthRatio = snapshot.history[3].value / snapshot.history[0].value - 1;
    for (const range of snapshot.ranges) range.netReturnPct = (100 * growthRatio).toFixed(2);
    snapshot.positions[0].description =
      'EXAMPLE SCOTTSDALE FDS INTER TERM CORP BD INDEX FD ETF SHS CLASS A';
    await route.fulfill({ response, json: snapshot });
  });
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await captureWithText(page, 'net of deposits, since', 'account-short-history', {
    isContent: true,
  });

  await selectPinnedTab(page, 'Positions');
  await captureState(page, 'account-long-description', { isContent: true });
});
