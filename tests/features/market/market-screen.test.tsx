import {
  buildNewsItem,
  buildNewsList,
  buildQuote,
  buildQuoteList,
} from '@dev/fake-api/responses/market';
import { timeoutManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { api, device } from '@tests/support/application';
import { findTextInRow, launchWithWatchlist } from '@tests/support/market';
import { resumeAfter } from '@tests/support/clock';
import { findHeading, pressButton } from '@tests/support/session';

import { lightPalette } from '@/theme/palettes';

const QUOTE_TIME = new Date(new Date().setHours(9, 42, 15)).toISOString();
const LIVE_STYLE = { color: lightPalette.onSurface };
const STALE_STYLE = { color: lightPalette.onSurfaceVariant };
const UNCONFIGURED_FEED = { isConfigured: false, sourceLabel: null, items: [] };

// Query intervals fire on demand. Every other timer stays real, as HTTP requests need.
const intervals = new Map();
let lastIntervalId = 0;
timeoutManager.setTimeoutProvider({
  setTimeout,
  clearTimeout,
  setInterval(callback, delayMs) {
    intervals.set(++lastIntervalId, { callback, delayMs });
    return lastIntervalId;
  },
  clearInterval: (intervalId) => void intervals.delete(intervalId),
});

function getQuotePolls() {
  return [...intervals.values()].filter(({ delayMs }) => delayMs === 15_000);
}

async function fireQuotePolls() {
  await act(() => getQuotePolls().forEach(({ callback }) => callback()));
}

function respondWithQuotes(...items) {
  api.respond('GET /market/quotes', buildQuoteList({ items }));
}

async function openTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await findHeading(name);
}

async function launchWithAppleQuote() {
  respondWithQuotes(buildQuote({ time: QUOTE_TIME }));
  await launchWithWatchlist(['AAPL']);
  await screen.findByText('6,912.40');
  await screen.findByText('190.00');
}

describe('content', () => {
  beforeEach(launchWithAppleQuote);

  test('an index card shows its live value', async () => {
    expect(await findTextInRow('S&P 500', '6,912.40')).toHaveStyle(LIVE_STYLE);
  });

  test('a watchlist row shows its change and holder count', async () => {
    expect(await findTextInRow('AAPL', '+1.06%')).toBeVisible();
    expect(await findTextInRow('AAPL', 'Held by 2 clients')).toBeVisible();
  });

  test('the watchlist names the time and source of its quotes', () => {
    expect(screen.getByText('As of 09:42:15 · Sample data')).toBeVisible();
  });

  test('the news lists its headlines', async () => {
    expect(await screen.findByText('Treasury yields ease after jobs report')).toBeVisible();
  });
});

describe('polling', () => {
  test('updates a price every 15 seconds', async () => {
    await launchWithAppleQuote();
    respondWithQuotes(buildQuote({ last: '191.25' }));

    await fireQuotePolls();

    expect(await findTextInRow('AAPL', '191.25')).toBeVisible();
  });

  test('does not re-render a row whose price is unchanged', async () => {
    await launchWithWatchlist(['AAPL', 'MSFT']);
    await screen.findByText('Held by 2 clients');
    await screen.findByText('501.77');
    // Each render of a `Text` gives it a new style array.
    const getStyle = (text) => screen.getByText(text).props.style;
    const symbolStyle = getStyle('MSFT');
    const priceStyle = getStyle('501.77');

    respondWithQuotes(
      buildQuote({ last: '191.25' }),
      buildQuote({ symbol: 'MSFT', last: '501.77' }),
    );
    await fireQuotePolls();
    await screen.findByText('191.25');

    expect(getStyle('MSFT')).toBe(symbolStyle);
    expect(getStyle('501.77')).toBe(priceStyle);
  });

  test('stops on another tab', async () => {
    await launchWithAppleQuote();

    await openTab('Settings');

    expect(getQuotePolls()).toEqual([]);
  });

  test('resumes immediately on return to the tab', async () => {
    await launchWithAppleQuote();
    await openTab('Settings');
    respondWithQuotes(buildQuote({ last: '191.25' }));

    await openTab('Market');

    expect(await screen.findByText('191.25')).toBeVisible();
  });

  test('stops while the app is in the background', async () => {
    await launchWithAppleQuote();

    await act(() => device.lifecycle.setActive(false));

    expect(getQuotePolls()).toEqual([]);
  });

  test('resumes immediately on return to the foreground', async () => {
    await launchWithAppleQuote();
    respondWithQuotes(buildQuote({ last: '191.25' }));

    await resumeAfter({ seconds: 1 });

    expect(await screen.findByText('191.25')).toBeVisible();
  });
});

describe('unavailable quotes', () => {
  const failures = {
    'the feed times out': () => respondWithQuotes(buildQuote({ time: QUOTE_TIME, isStale: true })),
    'the feed times out and the server has no last value': () =>
      api.respond('GET /market/quotes', buildQuoteList({ unavailableSymbols: ['AAPL'] })),
    'the server answers 503': () =>
      api.fail('GET /market/quotes', { status: 503, code: 'market_data_unavailable' }),
  };

  test.each(Object.keys(failures))('190.00 stays, greyed with its time, when %s', async (name) => {
    await launchWithAppleQuote();

    failures[name]();
    await fireQuotePolls();

    expect(await findTextInRow('AAPL', 'As of 09:42')).toBeVisible();
    expect(screen.getByText('190.00')).toHaveStyle(STALE_STYLE);
  });

  test('going offline greys prices and indices without waiting for a poll', async () => {
    await launchWithAppleQuote();

    await act(() => device.network.setConnected(false));

    expect(screen.getByText('190.00')).toHaveStyle(STALE_STYLE);
    expect(screen.getByText('6,912.40')).toHaveStyle(STALE_STYLE);
  });

  test('a greyed price stays when the watchlist changes during the outage', async () => {
    await launchWithAppleQuote();
    failures['the server answers 503']();

    await pressButton('Add symbol');
    await fireEvent.changeText(await screen.findByLabelText('Symbol'), 'MSFT');
    await pressButton('Add to watchlist');

    expect(await findTextInRow('MSFT', 'Unavailable')).toBeVisible();
    expect(screen.getByText('190.00')).toHaveStyle(STALE_STYLE);
  });

  test('a price is live again after a successful retry', async () => {
    await launchWithAppleQuote();
    api.fail('GET /market/quotes', { status: 503 }, 1);
    await fireQuotePolls();

    respondWithQuotes(buildQuote({ last: '191.25' }));
    await pressButton('Try again');

    expect(await screen.findByText('191.25')).toHaveStyle(LIVE_STYLE);
  });

  test('a symbol that the feed does not carry says so', async () => {
    await launchWithWatchlist(['ZZZZ']);

    expect(await findTextInRow('ZZZZ', 'No quote')).toBeVisible();
  });
});

describe('feeds', () => {
  test('says that the firm has not set up market data', async () => {
    api.respond('GET /market/indices', UNCONFIGURED_FEED);
    api.respond('GET /market/news', buildNewsList(UNCONFIGURED_FEED));
    await launchWithWatchlist([]);

    expect(await screen.findByText('Your firm hasn’t set up market data')).toBeVisible();
  });

  test('shows news when only quotes are not set up', async () => {
    api.respond('GET /market/indices', UNCONFIGURED_FEED);
    await launchWithWatchlist([]);

    expect(await screen.findByText('Your firm hasn’t set up quotes.')).toBeVisible();
    expect(await screen.findByText('Treasury yields ease after jobs report')).toBeVisible();
  });

  test('reports a failed news feed instead of an empty one', async () => {
    api.respond('GET /market/news', buildNewsList({ isUnavailable: true }));
    await launchWithWatchlist([]);

    expect(await screen.findByText('Couldn’t load the news.')).toBeVisible();
  });

  test('warns that stale news may lack stories', async () => {
    api.respond('GET /market/news', buildNewsList({ items: [buildNewsItem()], isStale: true }));
    await launchWithWatchlist([]);

    expect(await screen.findByText('The latest stories may be missing.')).toBeVisible();
  });
});
