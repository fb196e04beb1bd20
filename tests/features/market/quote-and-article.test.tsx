import { buildNewsItem } from '@dev/fake-api/responses/market';
import { screen, waitFor } from '@testing-library/react-native';
import { device, launchSignedIn } from '@tests/support/application';
import { FULL_WATCHLIST, launchWithWatchlist, readStoredSymbols } from '@tests/support/market';
import { findHeading, pressButton } from '@tests/support/session';

describe('quote', () => {
  test('shows every field', async () => {
    await launchSignedIn('/quotes/AAPL');

    const expectedTexts = [
      'Apple Inc.',
      '$190.00',
      '+2.00 (+1.06%)',
      'Day low 187.25',
      'Day high 191.50',
      '188.40',
      '188.00',
      /^Last price · \d\d:\d\d:\d\d$/,
      'Sample data',
    ];
    for (const text of expectedTexts) expect(await screen.findByText(text)).toBeVisible();
  });

  test('calls a holder', async () => {
    await launchSignedIn('/quotes/AAPL');

    await pressButton('Call Thomas Ellery');

    expect(device.linking.openedUrls).toEqual([expect.stringMatching(/^tel:.*6175550117$/)]);
  });

  test('"See all" opens the holders', async () => {
    await launchSignedIn('/quotes/AAPL');

    await pressButton('See all');

    expect(await findHeading('AAPL holders')).toBeVisible();
  });

  test.each([
    ['Add to watchlist', ['MSFT'], ['MSFT', 'AAPL']],
    ['Remove from watchlist', ['AAPL', 'MSFT'], ['MSFT']],
  ])('the star can "%s"', async (label, symbols, expectedSymbols) => {
    await launchWithWatchlist(symbols, '/quotes/AAPL');

    await pressButton(label);

    await waitFor(async () => expect(await readStoredSymbols()).toEqual(expectedSymbols));
  });

  test('the star refuses a 51st symbol', async () => {
    await launchWithWatchlist(FULL_WATCHLIST, '/quotes/AAPL');

    await pressButton('Add to watchlist');

    expect(await screen.findByText(/full at 50 symbols/)).toBeOnTheScreen();
    expect(await readStoredSymbols()).toEqual(FULL_WATCHLIST);
  });

  test('a CUSIP has holders, but no quote and no star', async () => {
    await launchSignedIn('/quotes/91282CJL6');

    expect(await screen.findByText('There’s no quote for this symbol.')).toBeVisible();
    expect(await findHeading('Held by 2 clients')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Add to watchlist' })).toBeNull();
  });
});

describe('article', () => {
  const item = buildNewsItem();

  test('opens from company news', async () => {
    await launchSignedIn('/quotes/AAPL');

    await pressButton(/Suppliers report stronger holiday orders/);

    expect(await screen.findByText('https://example.com/news/holiday-orders')).toBeVisible();
  });

  test('opens in the browser', async () => {
    await launchSignedIn('/market');
    await pressButton(new RegExp(item.headline));

    await pressButton('Open in browser');

    expect(device.linking.openedUrls).toEqual([item.url]);
  });

  test('shows progress while the page loads', async () => {
    device.ArticleView.setOutcome('pending');
    await launchSignedIn(`/articles/${item.id}`);

    expect(await screen.findByLabelText('Loading story')).toHaveAccessibilityValue({ now: 40 });
  });

  test('shows the summary until a retry loads the page', async () => {
    device.ArticleView.setOutcome('failure');
    await launchSignedIn(`/articles/${item.id}`);
    expect(await screen.findByText(item.summary)).toBeVisible();

    device.ArticleView.setOutcome('success');
    await pressButton('Try again');

    expect(await screen.findByText(item.url)).toBeVisible();
  });

  test('a deep link cannot supply a URL or text', async () => {
    const url = encodeURIComponent('https://injected.example.com');
    await launchSignedIn(`/articles/${url}?url=${url}&headline=injected&symbol=injected`);

    expect(await screen.findByText('This story is no longer in the feed')).toBeVisible();
    expect(screen.queryByText(/injected/i)).toBeNull();
  });
});
