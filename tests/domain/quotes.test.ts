import { buildQuote } from '@dev/fake-api/responses/market';

import {
  computeRangeFraction,
  formatQuoteChange,
  formatQuoteTime,
  mergeQuotes,
} from '@/domain/quotes';

describe('mergeQuotes', () => {
  const quote = buildQuote();
  const emptyUpdate = { items: [], unavailableSymbols: [] };

  test('drops the quote of a symbol that the feed no longer carries', () => {
    expect(mergeQuotes({ AAPL: quote }, ['AAPL'], emptyUpdate)).toEqual({ AAPL: 'unlisted' });
  });

  test('keeps the quote of a symbol that was not requested', () => {
    expect(mergeQuotes({ AAPL: quote }, ['ZZZZ'], emptyUpdate).AAPL).toBe(quote);
  });
});

test.each([
  [{ low: '100', high: '104', last: '103' }, 0.75],
  [{ low: '100', high: '104', last: '110' }, 1],
  [{ low: '100', high: '104', last: '99' }, 0],
  [{ low: '100', high: '100', last: '100' }, 0.5],
  [{ low: null }, null],
])('the range fraction of %j is %s', (fields, expected) => {
  expect(computeRangeFraction(buildQuote(fields))).toBe(expected);
});

test.each([
  ['-1250.50', '-2.5912', '−1,250.50 (−2.59%)'],
  ['0.00', '0.00', '0.00 (0.00%)'],
  ['0.0012', null, '+0.0012'],
  [null, '1.25', '+1.25%'],
  [null, null, '—'],
])('change %s and percent %s format as %s', (change, changePct, expected) => {
  expect(formatQuoteChange(buildQuote({ change, changePct }))).toBe(expected);
});

test('the time of a quote from an earlier day includes its date', () => {
  const now = new Date('2027-01-11T09:00:00').getTime();

  expect(formatQuoteTime('2027-01-08T16:00:00', now)).toBe('Jan 8, 16:00');
});
