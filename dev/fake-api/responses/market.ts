import type { Schemas } from '@/api/types';

import type { CannedResponses } from '../routes';

const CONFIGURED_FEED = { isConfigured: true, sourceLabel: 'Sample data' };

export function buildQuote(fields: Partial<Schemas['Quote']> = {}): Schemas['Quote'] {
  return {
    symbol: 'AAPL',
    last: '190.00',
    change: '2.00',
    changePct: '1.0638',
    high: '191.50',
    low: '187.25',
    open: '188.40',
    prevClose: '188.00',
    time: new Date().toISOString(),
    isStale: false,
    ...fields,
  };
}

export function buildQuoteList(fields: Partial<Schemas['QuoteList']> = {}): Schemas['QuoteList'] {
  return { ...CONFIGURED_FEED, items: [], unavailableSymbols: [], ...fields };
}

export function buildNewsItem(fields: Partial<Schemas['NewsItem']> = {}): Schemas['NewsItem'] {
  return {
    id: '5f1c0a7be2d94c31',
    headline: 'Treasury yields ease after jobs report',
    summary: 'Hiring slowed more than forecast in December.',
    source: 'Sample feed',
    url: 'https://example.com/news/treasury-yields',
    publishedAt: new Date().toISOString(),
    related: null,
    ...fields,
  };
}

export function buildNewsList(fields: Partial<Schemas['NewsList']> = {}): Schemas['NewsList'] {
  return { ...CONFIGURED_FEED, items: [], isStale: false, isUnavailable: false, ...fields };
}

const quotes = [
  buildQuote(),
  buildQuote({ symbol: 'MSFT', last: '501.77' }),
  buildQuote({ symbol: 'BRK.B', last: '498.60' }),
];

const companyNewsItem = buildNewsItem({
  id: '9a04d6e1c7b3f852',
  headline: 'Suppliers report stronger holiday orders',
  url: 'https://example.com/news/holiday-orders',
  related: 'AAPL',
});

export const marketResponses: CannedResponses = {
  'GET /market/quotes': ({ url }) => {
    const symbols = url.searchParams.get('symbols')?.split(',');
    return buildQuoteList({ items: quotes.filter(({ symbol }) => symbols?.includes(symbol)) });
  },
  'GET /market/indices': {
    ...CONFIGURED_FEED,
    items: [
      { symbol: '^GSPC', name: 'S&P 500', quote: buildQuote({ symbol: '^GSPC', last: '6912.40' }) },
    ],
  },
  'GET /market/news': ({ url }) => {
    const symbol = url.searchParams.get('symbol');
    const items = [buildNewsItem(), companyNewsItem].filter(({ related }) => related === symbol);
    return buildNewsList({ items });
  },
};
