import { buildQuote, buildQuoteList } from '@dev/fake-api/responses/market';
import { screen, waitFor } from '@testing-library/react-native';
import { api, device, launchSignedIn } from '@tests/support/application';
import { launchWithWatchlist, readStoredSymbols } from '@tests/support/market';
import { findHeading, pressButton } from '@tests/support/session';

/** 50 distinct symbols: "AA", "AB" and so on. */
const FULL_WATCHLIST = [...'ABCDE'].flatMap((first) =>
  [...'ABCDEFGHIJ'].map((second) => first + second),
);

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

test.each(['^SPX', '^spx'])('the index %s is quoted in points under its name', async (symbol) => {
  const quote = buildQuote({ symbol: '^SPX', last: '6912.40' });
  const items = [{ symbol, name: 'S&P 500', quote: { ...quote, symbol } }];
  api.respond('GET /market/indices', { isConfigured: true, sourceLabel: null, items });
  api.respond('GET /market/quotes', buildQuoteList({ items: [quote] }));
  await launchSignedIn('/market');

  await pressButton(/^S&P 500/);

  await screen.findByText('Previous close');
  expect(screen.getByRole('heading', { name: 'S&P 500' })).toBeVisible();
  expect(screen.getByText('6,912.40')).toBeVisible();
});
