import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';

import type { DataQuery } from './data-query';

/** Every client of the advisor, each with its open accounts. */
export function useClients(): DataQuery<Schemas['Client'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['clients'],
    queryFn: async () => (await api.get<Schemas['ClientList']>('/clients')).data.items,
  });
}
