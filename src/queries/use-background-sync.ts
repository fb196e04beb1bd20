import { useQuery, type QueryFunctionContext } from '@tanstack/react-query';
import { useState } from 'react';

import type { Schemas } from '@/api/types';

import { evictUnassignedData } from './cache-eviction';
import { createCachedQueryOptions, useCacheServices } from './cached-query';
import { CLIENTS_LOCATION } from './clients';
import { SNAPSHOT_PAGES_PATH, syncSnapshots } from './snapshot-sync';
import type { SyncStatus } from './sync-status';

export const SYNC_INTERVAL_MS = 15 * 60 * 1000;
const RETRY_INTERVAL_MS = 60 * 1000;
/** The row whose time is that of the last completed sync. */
const COMPLETION_PATH = `${SNAPSHOT_PAGES_PATH}#completion`;

/** While mounted, keeps every account of the advisor in the offline cache. */
export function useBackgroundSync(): SyncStatus {
  const { api, cache } = useCacheServices();
  const [progress, setProgress] = useState<SyncStatus['progress']>(null);
  const [lastCompletedAt, setLastCompletedAt] = useState<number | null>(null);

  async function runSync({ client, signal }: QueryFunctionContext): Promise<null> {
    const store = cache.getStore();
    // Not awaited: the query below must exist before a lock can clear the query client.
    void store.read(COMPLETION_PATH).then((row) => setLastCompletedAt(row?.fetchedAt ?? null));

    const { items: clients } = await client.query({
      ...createCachedQueryOptions<Schemas['ClientList']>({ api, cache }, CLIENTS_LOCATION),
      staleTime: 0,
    });
    await evictUnassignedData(store, client, clients);

    const totalAccountCount = clients.flatMap(({ accountIds }) => accountIds).length;
    await syncSnapshots({ api, store, signal }, (syncedAccountCount) =>
      setProgress({ syncedAccountCount, totalAccountCount }),
    );

    const completedAt = Date.now();
    await store.write([{ path: COMPLETION_PATH, body: null, fetchedAt: completedAt }]);
    setLastCompletedAt(completedAt);
    return null;
  }

  // As a query, the sync never overlaps itself, runs on reconnect and is aborted on unmount.
  const { isError } = useQuery({
    queryKey: ['background-sync'],
    queryFn: (context) => runSync(context).finally(() => setProgress(null)),
    refetchInterval: (query) => (query.state.error ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS),
    refetchOnWindowFocus: (query) => query.isStaleByTime(SYNC_INTERVAL_MS),
  });

  return { progress, lastCompletedAt, hasFailed: isError, isMemoryOnly: cache.isMemoryOnly() };
}
