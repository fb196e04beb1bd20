import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';

import { useCachedQuery } from './cached-query';
import type { DataQuery } from './data-query';

type AccountSnapshot = Schemas['AccountSnapshot'];

/** An account's positions, balance, history, and recent activity and orders. */
export function useAccountSnapshot(accountId: string): DataQuery<AccountSnapshot> {
  return useCachedQuery({
    queryKey: ['account-snapshots', accountId],
    path: `/accounts/${encodeURIComponent(accountId)}/snapshot`,
  });
}

/** The snapshots in the order of `accountIds`. `data` is undefined until all have loaded. */
export function useAccountSnapshots(accountIds: string[]): DataQuery<AccountSnapshot[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['account-snapshots', accountIds],
    queryFn: () =>
      Promise.all(
        accountIds.map(
          async (id) => (await api.get<AccountSnapshot>(`/accounts/${id}/snapshot`)).data,
        ),
      ),
  });
}
