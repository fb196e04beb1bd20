import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useDependencies } from '@/device/dependencies';
import { readWatchlist, writeWatchlist } from '@/storage/watchlist';
import { useAdvisor } from '@/store/session';

import type { DataQuery } from './data-query';

const WATCHLIST_KEY = ['watchlist'];

export type WatchlistUpdater = (symbols: string[]) => string[];

/** The advisor's symbols, in display order. */
export function useWatchlist(): DataQuery<string[]> {
  const { keyValueStore } = useDependencies();
  const advisorId = useAdvisor().id;
  return useQuery({
    queryKey: WATCHLIST_KEY,
    queryFn: () => readWatchlist(keyValueStore, advisorId),
    staleTime: Infinity,
  });
}

/** Updates optimistically, as a dropped row must. A failed write restores the stored list. */
export function useUpdateWatchlist(): UseMutationResult<void, Error, WatchlistUpdater> {
  const { keyValueStore } = useDependencies();
  const advisorId = useAdvisor().id;
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: WATCHLIST_KEY,
    // Serializes the writes, so that each one reads the result of the one before.
    scope: { id: 'watchlist' },
    async onMutate(updateSymbols) {
      await queryClient.cancelQueries({ queryKey: WATCHLIST_KEY });
      queryClient.setQueryData<string[]>(
        WATCHLIST_KEY,
        (symbols) => symbols && updateSymbols(symbols),
      );
    },
    async mutationFn(updateSymbols) {
      const symbols = await readWatchlist(keyValueStore, advisorId);
      await writeWatchlist(keyValueStore, advisorId, updateSymbols(symbols));
    },
    onSettled() {
      const isLastWrite = queryClient.isMutating({ mutationKey: WATCHLIST_KEY }) === 1;
      if (isLastWrite) void queryClient.invalidateQueries({ queryKey: WATCHLIST_KEY });
    },
  });
}
