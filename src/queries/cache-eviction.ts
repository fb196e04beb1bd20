import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { useDependencies } from '@/device/dependencies';
import { useOfflineCache } from '@/storage/offline-cache';
import { isExpired, type ResourceStore } from '@/storage/resource-store';

import { getSnapshotLocation, isSnapshotPath } from './account-snapshots';
import { getCachePath } from './cached-query';
import { CLIENTS_LOCATION } from './clients';
import { SNAPSHOT_PAGES_PATH } from './snapshot-sync';

const EXPIRY_INTERVAL_MS = 60_000;
/** The row that holds the client ids of the previous sync. */
const CLIENT_IDS_PATH = `${SNAPSHOT_PAGES_PATH}#client-ids`;

/** While mounted, deletes expired data from disk and memory: each minute, and on resuming. */
export function useCacheExpiry(): void {
  const cache = useOfflineCache();
  const queryClient = useQueryClient();
  const { lifecycle } = useDependencies();

  useEffect(() => {
    function evictExpiredData(): void {
      void cache.getStore().removeExpired();
      void queryClient.resetQueries({ predicate: hasExpiredData });
    }
    const timer = setInterval(evictExpiredData, EXPIRY_INTERVAL_MS);
    const unsubscribe = lifecycle.subscribe(evictExpiredData);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [cache, lifecycle, queryClient]);
}

function hasExpiredData(query: Query): boolean {
  if (getCachePath(query) === undefined || query.state.data === undefined) return false;
  return isExpired(query.state.dataUpdatedAt, Date.now());
}

/**
 * If a client or account is no longer in `clients`, deletes from disk and memory everything that
 * could mention it, such as alerts and deposits. What is on screen is fetched again.
 */
export async function evictUnassignedData(
  store: ResourceStore,
  queryClient: QueryClient,
  clients: Schemas['Client'][],
): Promise<void> {
  const clientIds = new Set(clients.map(({ id }) => id));
  const snapshotPaths = clients.flatMap(({ accountIds }) =>
    accountIds.map((accountId) => getSnapshotLocation(accountId).path),
  );
  const assignedPaths = new Set([CLIENTS_LOCATION.path, ...snapshotPaths]);
  const otherPaths = (await store.listPaths()).filter(
    (path) => !assignedPaths.has(path) && !path.startsWith(SNAPSHOT_PAGES_PATH),
  );
  const previousClientIds = (await store.read<string[]>(CLIENT_IDS_PATH))?.body ?? [];

  if (otherPaths.some(isSnapshotPath) || previousClientIds.some((id) => !clientIds.has(id))) {
    await store.remove(otherPaths);
    evictOtherQueries(queryClient, assignedPaths);
  }
  await store.write([{ path: CLIENT_IDS_PATH, body: [...clientIds], fetchedAt: Date.now() }]);
}

function evictOtherQueries(queryClient: QueryClient, assignedPaths: Set<string>): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const path = getCachePath(query);
    if (path !== undefined && assignedPaths.has(path)) continue;
    const filters = { queryKey: query.queryKey, exact: true };
    if (path === undefined && query.isActive()) {
      // A reset would blank an open deposit form, and cancel the sync itself.
      void queryClient.invalidateQueries(filters, { cancelRefetch: false });
    } else {
      void queryClient.resetQueries(filters);
    }
  }
}
