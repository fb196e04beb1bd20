import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useApi } from '@/api/context';
import { toJpegDataUri } from '@/api/deposit-requests';
import type { Schemas } from '@/api/types';

import { useCachedQuery } from './cached-query';
import type { DataQuery } from './data-query';

type Deposit = Schemas['Deposit'];

export const DEPOSITS_QUERY_KEY = ['deposits'];

/** The newest page of the advisor's deposits, which stays readable offline. */
export function useRecentDeposits(): DataQuery<Schemas['DepositList']> {
  return useCachedQuery({ queryKey: [...DEPOSITS_QUERY_KEY, 'recent'], path: '/deposits' });
}

export interface DepositsQuery extends DataQuery<Deposit[]> {
  hasOlderPage: boolean;
  hasOlderPageFailed: boolean;
  fetchOlderPage: () => void;
}

/** The recent deposits, followed by the older pages that have been asked for. */
export function useDeposits(): DepositsQuery {
  const api = useApi();
  const queryClient = useQueryClient();
  const { data: recentPage, dataUpdatedAt, error } = useRecentDeposits();
  const firstCursor = recentPage?.nextCursor ?? null;
  const [isPaging, setIsPaging] = useState(false);
  const olderQuery = useInfiniteQuery({
    queryKey: [...DEPOSITS_QUERY_KEY, 'older', firstCursor],
    queryFn: async ({ pageParam: cursor }) =>
      (await api.get<Schemas['DepositList']>('/deposits', { params: { cursor } })).data,
    initialPageParam: firstCursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isPaging && firstCursor !== null,
  });
  const olderPages = olderQuery.data?.pages;
  const hasOlderPage = olderPages ? olderQuery.hasNextPage : firstCursor !== null;

  return {
    data: useMemo(
      () => recentPage && [recentPage, ...(olderPages ?? [])].flatMap((page) => page.items),
      [recentPage, olderPages],
    ),
    dataUpdatedAt,
    error,
    refetch: () => queryClient.invalidateQueries({ queryKey: DEPOSITS_QUERY_KEY }),
    hasOlderPage,
    hasOlderPageFailed: olderQuery.isError && !olderQuery.isFetching,
    fetchOlderPage() {
      if (!hasOlderPage) return;
      setIsPaging(true);
      void olderQuery.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** One deposit. A recent one comes from the list, so it opens at once and offline. */
export function useDeposit(depositId: string): DataQuery<Deposit> {
  const recentQuery = useRecentDeposits();
  const singleQuery = useCachedQuery<Deposit>({
    queryKey: [...DEPOSITS_QUERY_KEY, 'single', depositId],
    path: `/deposits/${encodeURIComponent(depositId)}`,
  });
  const listedDeposit = recentQuery.data?.items.find(({ id }) => id === depositId);
  if (!listedDeposit || recentQuery.dataUpdatedAt <= singleQuery.dataUpdatedAt) return singleQuery;
  const { error, refetch } = singleQuery;
  return { data: listedDeposit, dataUpdatedAt: recentQuery.dataUpdatedAt, error, refetch };
}

/** A check image as a data URI. A remote `<Image>` source would be cached on disk unencrypted. */
export function useDepositImageUri(path: string): DataQuery<string> {
  const api = useApi();
  return useQuery({
    queryKey: ['deposit-image', path],
    async queryFn() {
      const { data } = await api.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
      return toJpegDataUri(new Uint8Array(data));
    },
    staleTime: Infinity,
  });
}

export function useCancelDeposit(depositId: string): UseMutationResult<Deposit, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () =>
      (await api.post<Deposit>(`/deposits/${encodeURIComponent(depositId)}/cancel`)).data,
    onSuccess: (deposit) =>
      queryClient.setQueryData([...DEPOSITS_QUERY_KEY, 'single', depositId], deposit),
    // A refusal means that the back office has moved the deposit on.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: DEPOSITS_QUERY_KEY }),
  });
}
