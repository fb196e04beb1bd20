import { addSymbols, getQuoteButton, submitSymbol } from '../support/market';
import { openTab } from '../support/navigation';
import { signIn } from '../support/session';
import { expect, test } from '../support/test';

const LONG_PRESS_DURATION_MS = 800;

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

// The list reports a drop differently when the row needs no animation to reach its new offset.
for (const offsetPx of [10, 0]) {
  test(`the order survives a restart after a drop ${offsetPx} px from the target`, async ({
    page,
  }) => {
    const rowTitles = page.getByText(/^(AAPL|MSFT|VTI)$/);
    await addSymbols(page, ['MSFT', 'VTI']);
    const { x, y, width, height } = await getQuoteButton(page, 'VTI').boundingBox();

    await getQuoteButton(page, 'AAPL').hover();
    await page.mouse.down();
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
    await page.mouse.move(x + width / 2, y + height / 2 + offsetPx, { steps: 20 });
    await page.mouse.up();
    await expect(rowTitles).toHaveText(['MSFT', 'VTI', 'AAPL']);

    await signIn(page);
    await openTab(page, 'Market');
    await expect(rowTitles).toHaveText(['MSFT', 'VTI', 'AAPL']);
  });
}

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
