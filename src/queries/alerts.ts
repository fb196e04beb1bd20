import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Schemas } from '@/api/types';
import { useDependencies } from '@/device/dependencies';
import { readDismissedAlertIds, writeDismissedAlertIds } from '@/storage/dismissed-alerts';
import { useAdvisor } from '@/store/session';

import { useCachedQuery } from './cached-query';
import type { DataQuery } from './data-query';
import { useRecentDeposits } from './deposits';

const ALERTS_QUERY_KEY = ['alerts'];
const DISMISSED_QUERY_KEY = ['dismissed-alerts'];

/** The tab's count never remounts, so only an interval fetches a new import's alerts. */
const REFETCH_INTERVAL_MS = 5 * 60 * 1000;

export function useAlerts(): DataQuery<Schemas['Alert'][]> {
  return useCachedQuery({
    queryKey: ALERTS_QUERY_KEY,
    path: '/alerts',
    select: (body: Schemas['AlertList']) => body.items,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** Deposits update live, so a rejection raises its alert without waiting for the interval. */
export function useRefetchAlertsOnRejection(): void {
  const queryClient = useQueryClient();
  const deposits = useRecentDeposits().data?.items ?? [];
  const rejectedIds = deposits
    .filter(({ status }) => status === 'Rejected')
    .map(({ id }) => id)
    .join();
  useEffect(() => {
    if (rejectedIds) void queryClient.invalidateQueries({ queryKey: ALERTS_QUERY_KEY });
  }, [queryClient, rejectedIds]);
}

export function useDismissedAlertIds(): DataQuery<string[]> {
  const { keyValueStore } = useDependencies();
  const advisorId = useAdvisor().id;
  return useQuery({
    queryKey: DISMISSED_QUERY_KEY,
    queryFn: () => readDismissedAlertIds(keyValueStore, advisorId),
    staleTime: Infinity,
  });
}

type AlertIdsUpdater = (alertIds: string[]) => string[];

export function useUpdateDismissedAlertIds(): UseMutationResult<void, Error, AlertIdsUpdater> {
  const { keyValueStore } = useDependencies();
  const advisorId = useAdvisor().id;
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in series, so quick dismissals do not overwrite each other.
    scope: { id: 'dismissed-alerts' },
    async mutationFn(updateAlertIds) {
      const alertIds = updateAlertIds(await readDismissedAlertIds(keyValueStore, advisorId));
      await writeDismissedAlertIds(keyValueStore, advisorId, alertIds);
      queryClient.setQueryData(DISMISSED_QUERY_KEY, alertIds);
    },
  });
}
