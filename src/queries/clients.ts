import type { Schemas } from '@/api/types';

import { useCachedQuery, type ResourceLocation } from './cached-query';
import type { DataQuery } from './data-query';

export const CLIENTS_LOCATION: ResourceLocation = { queryKey: ['clients'], path: '/clients' };

function selectClients(body: Schemas['ClientList']): Schemas['Client'][] {
  return body.items;
}

/** Every client of the advisor, each with its open accounts. */
export function useClients(): DataQuery<Schemas['Client'][]> {
  return useCachedQuery({ ...CLIENTS_LOCATION, select: selectClients });
}
