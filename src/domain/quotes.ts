import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Schemas } from '@/api/types';

import { countDaysSince, formatShortDate, formatTime } from './dates';
import { formatDecimal, formatPercent, UNKNOWN_VALUE } from './numbers';

export type Quote = Schemas['Quote'];

/** A quote, or why there is none: the feed does not carry the symbol, or it failed. */
export type QuoteResult<Value = Quote> = Value | 'unlisted' | 'unavailable';

export type QuotesBySymbol = Partial<Record<string, QuoteResult>>;

export type QuoteUpdate = Pick<Schemas['QuoteList'], 'items' | 'unavailableSymbols'>;

/** Applies the response for `symbols`. An unavailable symbol keeps its last quote, marked stale. */
export function mergeQuotes(
  previousQuotes: QuotesBySymbol,
  symbols: readonly string[],
  { items, unavailableSymbols }: QuoteUpdate,
): QuotesBySymbol {
  const quotes = { ...previousQuotes };
  for (const symbol of symbols) quotes[symbol] = 'unlisted';
  for (const quote of items) quotes[quote.symbol] = quote;
  for (const symbol of unavailableSymbols) {
    const previous = previousQuotes[symbol] ?? 'unavailable';
    quotes[symbol] = typeof previous === 'object' ? { ...previous, isStale: true } : previous;
  }
  return quotes;
}

/** What a row or a card shows of a quote. */
export interface QuoteSummary {
  priceText: string;
  changePercent: number | null;
  /** Null while the quote is live, so that a new time alone does not change the summary. */
  staleTime: string | null;
}

export function summarizeQuote(quote: Quote): QuoteSummary {
  return {
    priceText: formatQuotePrice(quote.last),
    changePercent: quote.changePct === null ? null : Number(quote.changePct),
    staleTime: quote.isStale ? quote.time : null,
  };
}

export function findNewestQuoteTime(
  quotes: QuotesBySymbol,
  symbols: readonly string[],
): string | undefined {
  return symbols
    .map((symbol) => quotes[symbol])
    .filter((result) => typeof result === 'object')
    .map((quote) => quote.time)
    .sort((first, second) => parseISO(second).getTime() - parseISO(first).getTime())[0];
}

/** Where `last` lies between the day's low (0) and high (1), or null without both. */
export function computeRangeFraction({ last, low, high }: Quote): number | null {
  if (low === null || high === null) return null;
  const span = Number(high) - Number(low);
  if (span <= 0) return 0.5;
  // An after-hours price can lie outside the session's range.
  return Math.min(1, Math.max(0, (Number(last) - Number(low)) / span));
}

export function formatQuotePrice(price: string | null): string {
  return price === null ? UNKNOWN_VALUE : formatDecimal(price, 2);
}

/** "+3.14 (+1.21%)", or whichever of the two the feed gave. */
export function formatQuoteChange({ change, changePct }: Quote): string {
  const amount = change && `${Number(change) > 0 ? '+' : ''}${formatQuotePrice(change)}`;
  const percent = changePct && formatPercent(Number(changePct), { isSigned: true });
  return amount && percent ? `${amount} (${percent})` : (amount ?? percent ?? UNKNOWN_VALUE);
}

/** "09:42:15" today, and "Jan 6, 16:00" on any other day. */
export function formatQuoteTime(time: string, now = Date.now()): string {
  return countDaysSince(time, now) === 0
    ? format(parseISO(time), 'HH:mm:ss')
    : `${formatShortDate(time, now)}, ${formatTime(time)}`;
}
