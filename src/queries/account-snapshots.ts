import { useQueries } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';

import {
  createCachedQueryOptions,
  useCachedQuery,
  useCacheServices,
  type ResourceLocation,
} from './cached-query';
import { combineDataQueries, type DataQuery } from './data-query';

type AccountSnapshot = Schemas['AccountSnapshot'];

export function getSnapshotLocation(accountId: string): ResourceLocation {
  return {
    queryKey: ['account-snapshots', accountId],
    path: `/accounts/${encodeURIComponent(accountId)}/snapshot`,
  };
}

export function isSnapshotPath(path: string): boolean {
  return path.startsWith('/accounts/') && path.endsWith('/snapshot');
}

/** An account's positions, balance, history, and recent activity and orders. */
export function useAccountSnapshot(accountId: string): DataQuery<AccountSnapshot> {
  return useCachedQuery(getSnapshotLocation(accountId));
}

/** The snapshots in the order of `accountIds`. `data` is undefined until all have loaded. */
export function useAccountSnapshots(accountIds: string[]): DataQuery<AccountSnapshot[]> {
  const services = useCacheServices();
  return useQueries({
    queries: accountIds.map((accountId) =>
      createCachedQueryOptions<AccountSnapshot>(services, getSnapshotLocation(accountId)),
    ),
    combine: combineDataQueries<AccountSnapshot>,
  });
}
