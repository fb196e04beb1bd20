import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';

import type { DataQuery } from './data-query';

/** The cut-off can pass while a deposit is open. */
const REFETCH_INTERVAL_MS = 60_000;

/** The processing date and the open tax years of a deposit submitted now. */
export function useDepositSchedule(): DataQuery<Schemas['DepositSchedule']> {
  const api = useApi();
  return useQuery({
    queryKey: ['deposit-schedule'],
    queryFn: async () => (await api.get<Schemas['DepositSchedule']>('/deposits/schedule')).data,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
