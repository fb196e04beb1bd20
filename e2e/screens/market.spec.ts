import { API_URL } from '../support/addresses';
import { captureState, captureWithText } from '../support/capture-state';
import { addSymbols, getQuoteButton, submitSymbol } from '../support/market';
import { goBack, openTab, pressButton } from '../support/navigation';
import { logins, signIn } from '../support/session';
import { test } from '../support/test';

const MARKET_URLS = `${API_URL}/market/**`;

async function openMarketWithWatchlist(page) {
  await signIn(page);
  await openTab(page, 'Market');
  await addSymbols(page, ['AAPL', 'BRK.B', 'VTI', 'ZZZZ']);
  await page.getByText('ZZZZ added').waitFor({ state: 'hidden' });
}

async function reopenMarket(page) {
  await openTab(page, 'Settings');
  await openTab(page, 'Market');
}

test('Market and its watchlist', async ({ page }) => {
  await openMarketWithWatchlist(page);
  await captureState(page, 'market-content', { isContent: true });

  await pressButton(page, 'Add symbol');
  await captureState(page, 'market-add-sheet', { isContent: true });
  await pressButton(page, 'Cancel');
  await submitSymbol(page, 'AAPL');
  await captureState(page, 'market-add-duplicate');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove ZZZZ');
  await captureState(page, 'market-editing');
  await pressButton(page, 'Done');

  await page.route(MARKET_URLS, (route) => route.fulfill({ status: 503 }));
  await getQuoteButton(page, 'AAPL').getByText('As of').waitFor();
  await getQuoteButton(page, 'S&P 500').getByText('As of').waitFor();
  await captureState(page, 'market-stale', { isContent: true });
  await getQuoteButton(page, 'AAPL').click();
  await captureWithText(page, 'Couldn’t refresh the quote.', 'quote-stale');
  await page.unrouteAll();
  await goBack(page);
  await page.getByText('Couldn’t refresh quotes.').waitFor({ state: 'hidden' });

  await page.evaluate(() => window.device.network.setConnected(false));
  await captureState(page, 'market-offline');
});

test('Quotes', async ({ page }) => {
  await openMarketWithWatchlist(page);
  const statesByTitle = { AAPL: 'quote-content', ZZZZ: 'quote-unlisted', 'S&P 500': 'quote-index' };
  for (const [title, name] of Object.entries(statesByTitle)) {
    await getQuoteButton(page, title).click();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await captureState(page, name, { isContent: title === 'AAPL' });
    await goBack(page);
  }

  await openTab(page, 'Clients');
  await pressButton(page, 'Hide amounts');
  await openTab(page, 'Market');
  await getQuoteButton(page, 'AAPL').click();
  await captureState(page, 'quote-amounts-hidden');
});

test('Articles', async ({ page }) => {
  await openMarketWithWatchlist(page);
  for (const outcome of ['success', 'pending', 'failure'] as const) {
    await page.evaluate((value) => window.device.ArticleView.setOutcome(value), outcome);
    await pressButton(page, 'Sample feed');
    await captureState(page, `article-${outcome}`, { isContent: outcome === 'failure' });
    await goBack(page);
  }
});

test('Market without content', async ({ page }) => {
  const pendingRoutes = [];
  await page.route(MARKET_URLS, (route) => pendingRoutes.push(route));
  await signIn(page, logins.edgeCases);
  await openTab(page, 'Market');
  await captureState(page, 'market-loading');

  for (const route of pendingRoutes) await route.fulfill({ status: 503 });
  await captureWithText(page, 'Couldn’t load the indices.', 'market-error');

  const json = { isConfigured: false, sourceLabel: null, items: [] };
  await page.route(MARKET_URLS, (route) => route.fulfill({ json }));
  await reopenMarket(page);
  await captureWithText(page, 'Your firm hasn’t set up market data', 'market-not-configured');

  await page.unrouteAll();
  await reopenMarket(page);
  await captureWithText(page, 'S&P 500', 'market-empty');

  await pressButton(page, 'Add all');
  await pressButton(page, 'Held by');
  await page.getByRole('button', { name: 'See all' }).waitFor();
  await captureState(page, 'quote-edge-cases', { isContent: true });
});
