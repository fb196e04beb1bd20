import { addSymbols, getQuoteButton, submitSymbol } from '../support/market';
import { openTab } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

const LONG_PRESS_DURATION_MS = 800;

function readStoredWatchlist(page) {
  return page.evaluate(async () => {
    const paths = await window.device.disk.listPaths();
    return window.device.disk.read(paths.find((path) => path.includes('watchlist')));
  });
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Market');
  await addSymbols(page, ['AAPL']);
});

test('Acceptance check 11: Watchlist', async ({ page }) => {
  await submitSymbol(page, 'AAPL');

  await expect(page.getByText('AAPL is already on your watchlist.')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(getQuoteButton(page, 'AAPL')).toHaveCount(1);
});

test('a dragged order survives a restart', async ({ page }) => {
  const rowTitles = page.getByText(/^(AAPL|MSFT|VTI)$/);
  await addSymbols(page, ['MSFT', 'VTI']);
  // A row's height changes when its quote arrives.
  await expect(getQuoteButton(page, 'VTI')).toContainText('%');
  const { x, y, width, height } = await getQuoteButton(page, 'VTI').boundingBox();

  await getQuoteButton(page, 'AAPL').hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(rowTitles).toHaveText(['MSFT', 'VTI', 'AAPL']);
  // The rows move before the write completes, and a reload would abort it.
  await expect.poll(() => readStoredWatchlist(page)).toMatch(/VTI.*AAPL/);

  await signIn(page);
  await openTab(page, 'Market');
  await expect(rowTitles).toHaveText(['MSFT', 'VTI', 'AAPL']);
});

test('two taps lead from Market to the dialer for the largest holder', async ({ page }) => {
  await getQuoteButton(page, 'AAPL').tap();
  await page
    .getByRole('button', { name: /^Call / })
    .first()
    .tap();

  expect(await page.evaluate(() => window.device.linking.openedUrls)).toEqual([
    expect.stringMatching(/^tel:.*6505550163$/),
  ]);
});
