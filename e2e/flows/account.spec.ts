import type { Page } from '@playwright/test';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';

import {
  scrollList,
  selectFilter,
  selectPinnedTab,
  selectSection,
  startScrubbing,
} from '../support/account';
import { openAccount, openTab } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

const currencyFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' });
const percentFormat = new Intl.NumberFormat('en-US', {
  style: 'percent',
  minimumFractionDigits: 2,
  signDisplay: 'exceptZero',
});

/** Opens an account and returns its 1Y points from the history route, which the app never calls. */
async function openAccountWithHistory(page: Page, fullName, numberLast4) {
  const clientsResponse = page.waitForResponse(
    (response) => response.url().endsWith('/clients') && response.request().method() === 'GET',
  );
  await signIn(page);
  const response = await clientsResponse;
  const account = (await response.json()).items
    .find((client) => client.fullName === fullName)
    .accounts.find((candidate) => candidate.numberLast4 === numberLast4);
  const historyUrl = new URL(`/accounts/${account.id}/history?range=1Y`, response.url());
  const { authorization } = response.request().headers();
  const history = await page.request.get(historyUrl.href, { headers: { authorization } });
  await openAccount(page, fullName, numberLast4);
  return (await history.json()).items;
}

async function openAccountAndDisconnect(page: Page) {
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await page.getByRole('slider').waitFor();
  await page.evaluate(() => window.device.network.setConnected(false));
  await page
    .getByText(/^Offline –/)
    .filter({ visible: true })
    .waitFor();
}

async function getTabsTop(page: Page) {
  return (await page.getByRole('tablist', { name: 'Account sections' }).boundingBox())?.y;
}

test('Acceptance check 5: Position weights', async ({ page }) => {
  await signIn(page);
  await openAccount(page, 'Helen Okafor', '2750');

  await selectSection(page, 'Positions');

  await expect(page.getByTestId('balance-readout')).toContainText('$10,000.00');
  const row = page.getByRole('button', { name: /SCHD.*of account/ });
  await expect(row).toContainText('$2,500.00');
  await expect(row).toContainText('25.0% of account');
});

test('Acceptance check 10: Chart scrubbing', async ({ page }) => {
  const points = await openAccountWithHistory(page, 'Margaret Alvarez', '4821');
  const [first, last] = [points[0], points.at(-1)];
  const getElapsedTime = ({ date }) => Date.parse(date) - Date.parse(first.date);
  const readout = page.getByTestId('balance-readout');
  // A Monday, whose weekend gives the pointer more than one pixel to hit.
  const middle = points.slice(100).find(({ date }) => new Date(date).getUTCDay() === 1);
  await selectSection(page, '1M');
  await selectSection(page, '1Y');

  const scrubTo = await startScrubbing(page);

  const targets = [
    { point: first, widthRatio: 0 },
    { point: middle, widthRatio: getElapsedTime(middle) / getElapsedTime(last) },
    { point: last, widthRatio: 1 },
  ];
  for (const { point, widthRatio } of targets) {
    await scrubTo(widthRatio);
    const percent = percentFormat.format((point.value - first.value) / first.value);
    await expect(readout).toContainText(dateFormat.format(new Date(point.date)));
    await expect(readout).toContainText(currencyFormat.format(point.value));
    await expect(page.getByText('includes deposits')).toContainText(percent.replace('-', '−'));
  }
  await page.mouse.up();
  await expect(readout).toContainText('As of');
});

test('Acceptance check 12: Pending activity', async ({ page }) => {
  await signIn(page);
  await openAccount(page, 'Helen Okafor', '6318');
  await selectSection(page, 'Activity');
  await expect(page.getByText('Annual custody fee')).toBeVisible();

  await selectSection(page, 'Pending (1)');

  await expect(page.getByText('Contribution from bank')).toBeVisible();
  await expect(page.getByText('Annual custody fee')).toBeHidden();
});

test('the pinned tabs do not move when a shorter tab is selected', async ({ page }) => {
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await scrollList(page, 2000);
  await expect.poll(() => getTabsTop(page)).toBeGreaterThan(0);
  await expect(page.getByRole('button', { name: 'TSLA' })).toBeInViewport();
  const pinnedTop = await getTabsTop(page);

  await selectSection(page, 'Balances');

  await expect(page.getByText('Margin balance')).toBeInViewport();
  expect(await getTabsTop(page)).toBeCloseTo(pinnedTop, 0);
});

test('a rejected order’s alert opens the account scrolled to its orders', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Alerts');

  await page.getByRole('button', { name: /^(?!Dismiss).*AMZN/ }).click();

  await expect(page.getByRole('button', { name: /Buy 25 AMZN.*Rejected$/ })).toBeInViewport();
  await expect(page.getByRole('tablist', { name: 'Chart range' })).not.toBeInViewport();
});

test('a margin debit’s alert opens the account scrolled to its balances', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Alerts');

  await page.getByRole('button', { name: 'Margin debit Daniel Brandt' }).click();

  await expect(page.getByRole('heading', { name: '2208' })).toBeVisible();
  await expect(page.getByText('Margin balance')).toBeInViewport();
  await expect(page.getByRole('tablist', { name: 'Chart range' })).not.toBeInViewport();
});

test('scrolling through all dates loads pages up to the last one', async ({ page }) => {
  const nextCursors = [];
  page.on('response', async (response) => {
    if (response.url().includes('/activity?') && response.request().method() === 'GET') {
      nextCursors.push((await response.json()).nextCursor);
    }
  });
  await signIn(page);
  await openAccount(page, 'Margaret Alvarez', '4821');
  await selectSection(page, 'Activity');

  await selectFilter(page, 'Date range', 'All dates');

  await expect(async () => {
    await scrollList(page, 20_000);
    expect(nextCursors).toContain(null);
  }).toPass();
  expect(nextCursors.length).toBeGreaterThan(1);
});

test('offline, another chart range shows its own closes', async ({ page }) => {
  await openAccountAndDisconnect(page);

  await selectSection(page, '1M');

  const summary = await page.getByRole('slider').getAttribute('aria-label');
  const firstDate = new Date(/Starts at \S+ on ([^.]+)/.exec(summary)[1]);
  expect(differenceInWeeks(Date.now(), firstDate)).toBeLessThan(5);
});

test('offline, a type filter narrows the activity', async ({ page }) => {
  await openAccountAndDisconnect(page);
  await selectPinnedTab(page, 'Activity');
  const tradeRows = page.getByRole('button', { name: /^Trade/ });
  await tradeRows.first().waitFor();

  await selectFilter(page, 'Type', 'Dividend');

  await expect(page.getByRole('button', { name: /^Dividend/ }).first()).toBeVisible();
  await expect(tradeRows).toHaveCount(0);
});

test('offline, all dates end with the date that the cache starts at', async ({ page }) => {
  await openAccountAndDisconnect(page);
  await selectPinnedTab(page, 'Activity');

  await selectFilter(page, 'Date range', 'All dates');

  await expect(page.getByText(/^Activity before .+ isn’t available offline/)).toBeVisible();
});
