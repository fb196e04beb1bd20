import { skipToken, useQuery, type QueryFunctionContext } from '@tanstack/react-query';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';
import { mergeQuotes, type QuotesBySymbol, type QuoteUpdate } from '@/domain/quotes';
import { useIsOffline } from '@/store/connectivity';

import type { DataQuery } from './data-query';

const QUOTE_POLL_INTERVAL_MS = 15_000;

/**
 * Every poll merges its quotes into this one entry. A quote therefore outlives the request that
 * fetched it, whose key changes with the watchlist.
 */
const LATEST_QUOTES_KEY = ['latest-quotes'];

const INDICES_KEY = ['market-indices'];

const POLL_OPTIONS = { refetchInterval: QUOTE_POLL_INTERVAL_MS, staleTime: 0 };

export interface PollingOptions {
  isPolling: boolean;
}

function storeQuotes(
  { client, signal }: QueryFunctionContext,
  symbols: string[],
  update: QuoteUpdate,
): void {
  // An aborted request is not a feed failure.
  if (signal.aborted) return;
  client.setQueryData<QuotesBySymbol>(LATEST_QUOTES_KEY, (quotes = {}) =>
    mergeQuotes(quotes, symbols, update),
  );
}

function createFailedUpdate(symbols: string[]): QuoteUpdate {
  return { items: [], unavailableSymbols: symbols };
}

/** Fetches the quotes of `symbols`. Read them with `useLatestQuotes`. */
export function useQuotePolling(
  symbols: string[],
  { isPolling }: PollingOptions,
): DataQuery<Schemas['QuoteList']> {
  const api = useApi();
  const params = { symbols: [...symbols].sort().join(',') };
  return useQuery({
    ...POLL_OPTIONS,
    queryKey: ['quotes', params],
    enabled: isPolling && symbols.length > 0,
    async queryFn(context) {
      try {
        const options = { params, signal: context.signal };
        const { data } = await api.get<Schemas['QuoteList']>('/market/quotes', options);
        storeQuotes(context, symbols, data);
        return data;
      } catch (error) {
        storeQuotes(context, symbols, createFailedUpdate(symbols));
        throw error;
      }
    },
  });
}

function listSymbols(indices: Schemas['MarketIndex'][] = []): string[] {
  return indices.map(({ symbol }) => symbol);
}

/** Fetches the firm's indices. Read their quotes with `useLatestQuotes`. */
export function useMarketIndices({
  isPolling,
}: PollingOptions): DataQuery<Schemas['MarketIndexList']> {
  const api = useApi();
  return useQuery({
    ...POLL_OPTIONS,
    queryKey: INDICES_KEY,
    enabled: isPolling,
    async queryFn(context) {
      const { client, signal } = context;
      try {
        const { data } = await api.get<Schemas['MarketIndexList']>('/market/indices', { signal });
        storeQuotes(context, listSymbols(data.items), {
          items: data.items.flatMap(({ quote }) => quote ?? []),
          unavailableSymbols: listSymbols(data.items.filter(({ quote }) => quote === null)),
        });
        return data;
      } catch (error) {
        const previousData = client.getQueryData<Schemas['MarketIndexList']>(INDICES_KEY);
        const symbols = listSymbols(previousData?.items);
        storeQuotes(context, symbols, createFailedUpdate(symbols));
        throw error;
      }
    },
  });
}

/**
 * Selects from the quotes fetched so far, which are all stale while offline. The caller
 * re-renders only when the selected value changes.
 */
export function useLatestQuotes<Selected>(
  select: (quotes: QuotesBySymbol) => Selected,
): Selected | undefined {
  const isOffline = useIsOffline();
  return useQuery<QuotesBySymbol, Error, Selected>({
    queryKey: LATEST_QUOTES_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
    select: (quotes) =>
      select(isOffline ? mergeQuotes(quotes, [], createFailedUpdate(Object.keys(quotes))) : quotes),
  }).data;
}
