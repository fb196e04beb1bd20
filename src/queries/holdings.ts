import type { Schemas } from '@/api/types';

import { useCachedQuery } from './cached-query';
import type { DataQuery } from './data-query';

type HeldSymbols = ReadonlyMap<string, Schemas['HeldSymbol']>;

/** The advisor's clients who hold `symbol`, largest market value first. */
export function useHolders(symbol: string): DataQuery<Schemas['Holding'][]> {
  return useCachedQuery({
    queryKey: ['holdings', symbol],
    path: '/holdings',
    params: { symbol },
    select: (body: Schemas['HoldingList']) => body.items,
  });
}

function indexBySymbol(body: Schemas['HeldSymbolList']): HeldSymbols {
  return new Map(body.items.map((heldSymbol) => [heldSymbol.symbol, heldSymbol]));
}

/** Every symbol that the advisor's clients hold, keyed by symbol. */
export function useHeldSymbols(): DataQuery<HeldSymbols> {
  return useCachedQuery({
    queryKey: ['held-symbols'],
    path: '/holdings/symbols',
    select: indexBySymbol,
  });
}
