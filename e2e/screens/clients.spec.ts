import { scrollList } from '../support/account';
import { API_URL } from '../support/addresses';
import { captureState, captureWithText } from '../support/capture-state';
import { startDeposit } from '../support/deposit-check';
import { goBack, openClient, openTab, pressButton, searchClients } from '../support/navigation';
import { suspendRequests } from '../support/requests';
import { logins, resumeAfterMinutes, signIn } from '../support/session';
import { test } from '../support/test';

test('Clients', async ({ page }) => {
  const failRequests = await suspendRequests(page, /^\/(clients|alerts)$/);
  await signIn(page);
  await captureState(page, 'clients-loading');
  await openTab(page, 'Alerts');
  await captureState(page, 'alerts-loading');
  failRequests();
  await captureState(page, 'alerts-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await openTab(page, 'Clients');
  await captureState(page, 'clients-error');
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Total book value', 'clients-content', { isContent: true });

  await pressButton(page, 'Sort');
  await captureState(page, 'clients-sort');
  await page.getByRole('radio', { name: 'Value' }).click();
  await page.getByRole('tab', { name: 'All accounts' }).click();
  await page.getByRole('switch').click();
  await captureState(page, 'clients-restricted-accounts');
  await pressButton(page, 'Show all');
  await page.getByRole('tab', { name: 'By client' }).click();

  await searchClients(page, 'mar');
  await captureState(page, 'clients-search', { isContent: true });
  await searchClients(page, 'zzz');
  await captureState(page, 'clients-filtered-empty');
  await searchClients(page, 'aapl');
  await captureState(page, 'clients-symbol');
});

test('Client, holders and alerts', async ({ page }) => {
  const failRequests = await suspendRequests(page, /snapshot/);
  await signIn(page);
  await openClient(page, 'Margaret Alvarez');
  await captureState(page, 'client-holdings-loading');
  failRequests();
  await captureState(page, 'client-holdings-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await page.getByText('Other', { exact: true }).waitFor();
  await captureState(page, 'client-content', { isContent: true });
  await page.evaluate(() => window.device.linking.unhandledSchemes.add('tel'));
  await pressButton(page, 'Call');
  await captureState(page, 'client-call-failed');
  await pressButton(page, 'Done');
  await scrollList(page, 540);
  await captureState(page, 'client-holdings', { isContent: true });
  await scrollList(page, 5000);
  await captureState(page, 'client-holdings-end');
  await goBack(page);

  const failHolderRequests = await suspendRequests(page, /^\/holdings$/);
  await searchClients(page, 'aapl');
  await pressButton(page, 'Held by');
  await captureState(page, 'holders-loading');
  failHolderRequests();
  await captureState(page, 'holders-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Chen Family Trust', 'holders-content', { isContent: true });

  await pressButton(page, 'Hide amounts');
  await page.evaluate(() => window.device.network.setConnected(false));
  await captureState(page, 'holders-offline-hidden');
  await goBack(page);
  await openClient(page, 'Margaret Alvarez');
  await scrollList(page, 300);
  await captureState(page, 'client-offline-hidden');
  await goBack(page);
  await pressButton(page, 'Cancel search');
  await captureState(page, 'clients-offline-hidden');
  await openTab(page, 'Alerts');
  await captureState(page, 'alerts-offline-hidden');
  await page.evaluate(() => window.device.network.setConnected(true));
  await pressButton(page, 'Show amounts');

  await captureState(page, 'alerts-content', { isContent: true });
  await page.mouse.move(320, 220);
  await page.mouse.down();
  await page.mouse.move(160, 220, { steps: 8 });
  await page.mouse.up();
  await page.getByText('1 alert dismissed').waitFor();
  await pressButton(page, 'Dismiss all in Needs action');
  await captureState(page, 'alerts-dismissed');
  await pressButton(page, 'Dismiss all in Worth a call');
  await captureState(page, 'alerts-empty');
});

test('Extreme names, amounts and missing details', async ({ page }) => {
  await signIn(page, logins.edgeCases);
  await captureWithText(page, 'Total book value', 'clients-extreme');
  await searchClients(page, '');
  await captureState(page, 'clients-extreme-search', { isContent: true });
  const statesByName = {
    Montgomery: 'client-extreme',
    'Victor Underhill': 'client-negative',
    'Bo Li': 'client-no-contact',
    Zoë: 'client-no-accounts',
  };
  for (const [name, state] of Object.entries(statesByName)) {
    await openClient(page, name);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
    await captureState(page, state, { isContent: state === 'client-extreme' });
    await goBack(page);
  }
  await searchClients(page, 'spy');
  await pressButton(page, 'Held by');
  await captureWithText(page, 'Held across your book', 'holders-extreme', { isContent: true });
  await goBack(page);
  await page.route(`${API_URL}/holdings?*`, (route) => route.fulfill({ json: { items: [] } }));
  await searchClients(page, 'tsla');
  await pressButton(page, 'Held by');
  await captureState(page, 'holders-empty');
  await goBack(page);
  await openTab(page, 'Alerts');
  await captureState(page, 'alerts-extreme', { isContent: true });
});

test('An open draft, a failed refresh and a reassigned client', async ({ page }) => {
  await signIn(page);
  await startDeposit(page, '500');
  await goBack(page);
  await captureWithText(page, 'Unfinished deposit', 'clients-draft');

  await page.route(`${API_URL}/clients`, (route) => route.fulfill({ status: 500 }));
  await resumeAfterMinutes(page, 1);
  await captureWithText(page, 'Couldn’t refresh.', 'clients-stale');

  await openClient(page, 'Margaret Alvarez');
  await captureState(page, 'client-stale');
  await page.route(`${API_URL}/clients`, (route) => route.fulfill({ json: { items: [] } }));
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Client not available', 'client-unavailable');
});

test('A client whose data is not saved', async ({ page }) => {
  await page.route(/snapshot/, (route) => route.abort());
  await signIn(page);
  await openClient(page, 'Margaret Alvarez');
  await page.evaluate(() => window.device.network.setConnected(false));
  await page.getByText('Not saved on this phone.').waitFor();
  await scrollList(page, 5000);
  await captureState(page, 'client-not-saved');

  // Data fetched after the phone's current time counts as expired.
  await suspendRequests(page, /^\/clients$/);
  await page.evaluate(() => window.device.network.setConnected(true));
  await resumeAfterMinutes(page, -0.9);
  await page.getByRole('heading', { name: 'Client', exact: true }).waitFor();
  await captureState(page, 'client-loading');
});

test('A draft from yesterday', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-12T23:55:00-05:00');
  await signIn(page);
  await startDeposit(page, '500');
  await goBack(page);
  await resumeAfterMinutes(page, 5);
  await openTab(page, 'Alerts');
  await captureWithText(page, 'Draft from yesterday', 'alerts-draft');
});

test('No clients', async ({ page }) => {
  await signIn(page, logins.noClients);
  await captureWithText(page, 'No clients assigned to your rep code.', 'clients-empty');
});
