import { useMemo } from 'react';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';

import { useAccountSnapshot } from './account-snapshots';
import { useClients } from './clients';
import type { DataQuery } from './data-query';

export interface AccountDetails {
  client: Schemas['Client'];
  account: Schemas['Account'];
  snapshot: Schemas['AccountSnapshot'];
}

const NOT_FOUND_ERROR = new ApiError(404, {
  code: 'not_found',
  message: 'accountId is not in the client list',
});

/** An account with its client and its snapshot. `dataUpdatedAt` is the older of their times. */
export function useAccountDetails(accountId: string): DataQuery<AccountDetails> {
  const clientsQuery = useClients();
  const snapshotQuery = useAccountSnapshot(accountId);
  const client = clientsQuery.data?.find(({ accountIds }) => accountIds.includes(accountId));
  const snapshot = snapshotQuery.data;
  const data = useMemo(() => {
    const account = client?.accounts.find(({ id }) => id === accountId);
    return client && account && snapshot && { client, account, snapshot };
  }, [accountId, client, snapshot]);
  const isUnlisted = clientsQuery.data !== undefined && client === undefined;
  return {
    data,
    dataUpdatedAt: Math.min(clientsQuery.dataUpdatedAt, snapshotQuery.dataUpdatedAt),
    error: snapshotQuery.error ?? clientsQuery.error ?? (isUnlisted ? NOT_FOUND_ERROR : null),
    refetch: () => Promise.all([clientsQuery.refetch(), snapshotQuery.refetch()]),
  };
}
