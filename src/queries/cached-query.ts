import { useQuery, type QueryKey } from '@tanstack/react-query';

import { useApi } from '@/api/context';

import type { DataQuery } from './data-query';

interface CachedQueryOptions<Body, Data> {
  queryKey: QueryKey;
  /** The path of a GET request. With `params`, it also identifies the cache's row. */
  path: string;
  params?: Record<string, string | number | undefined>;
  select?: (body: Body) => Data;
  enabled?: boolean;
  refetchInterval?: number | false;
}

/** A resource that stays readable offline. Update it with `invalidateQueries`. */
export function useCachedQuery<Body, Data = Body>({
  path,
  params,
  ...options
}: CachedQueryOptions<Body, Data>): DataQuery<Data> {
  const api = useApi();
  return useQuery({
    ...options,
    queryFn: async () => (await api.get<Body>(path, { params })).data,
  });
}
