import type { Schemas } from '@/api/types';

import { isTickerSymbol, normalizeSymbol } from './securities';

const MAX_WATCHLIST_LENGTH = 50;

/** " brk-b " gives "BRK.B". */
export function normalizeSymbolInput(text: string): string {
  return normalizeSymbol(text.trim().toUpperCase());
}

export function isWatchableSymbol(symbol: string): boolean {
  return isTickerSymbol(symbol) && /[A-Z]/.test(symbol);
}

/** Returns why the normalized `symbol` cannot be added to `watchlist`, or null if it can. */
export function validateNewSymbol(watchlist: readonly string[], symbol: string): string | null {
  if (symbol === '') return 'Enter a symbol.';
  if (!isWatchableSymbol(symbol)) return 'Use 1 to 10 letters or dots, like AAPL or BRK.B.';
  if (watchlist.includes(symbol)) return `${symbol} is already on your watchlist.`;
  if (watchlist.length >= MAX_WATCHLIST_LENGTH) {
    return `Your watchlist is full at ${MAX_WATCHLIST_LENGTH} symbols. Remove one first.`;
  }
  return null;
}

/** Returns `watchlist` unchanged if `validateNewSymbol` rejects `symbol`. */
export function insertSymbol(
  watchlist: string[],
  symbol: string,
  index = watchlist.length,
): string[] {
  if (validateNewSymbol(watchlist, symbol) !== null) return watchlist;
  return [...watchlist.slice(0, index), symbol, ...watchlist.slice(index)];
}

export function omitSymbol(watchlist: string[], symbol: string): string[] {
  return watchlist.filter((watchedSymbol) => watchedSymbol !== symbol);
}

/** The held symbols that match `searchText` and could be added, most widely held first. */
export function suggestSymbols(
  heldSymbols: Iterable<Schemas['HeldSymbol']>,
  watchlist: readonly string[],
  searchText = '',
): Schemas['HeldSymbol'][] {
  const prefix = normalizeSymbolInput(searchText);
  return [...heldSymbols]
    .filter(({ symbol }) => isWatchableSymbol(symbol) && !watchlist.includes(symbol))
    .filter(({ symbol, description }) =>
      ` ${symbol} ${description.toUpperCase()}`.includes(` ${prefix}`),
    )
    .sort((first, second) => second.clientCount - first.clientCount);
}
