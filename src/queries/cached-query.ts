import {
  useQuery,
  type Query,
  type QueryFunction,
  type QueryFunctionContext,
  type QueryKey,
} from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { buildPath, fetchIfModified, type QueryParameters } from '@/api/conditional-request';
import { useApi } from '@/api/context';
import { hasErrorCode } from '@/api/errors';
import { useOfflineCache, type OfflineCache } from '@/storage/offline-cache';

import type { DataQuery } from './data-query';

interface CacheServices {
  api: AxiosInstance;
  cache: OfflineCache;
}

export interface ResourceLocation {
  queryKey: QueryKey;
  /** The path of a GET request. It also identifies the cache's row. */
  path: string;
}

interface CachedQueryOptions<Body, Data> extends ResourceLocation {
  params?: QueryParameters;
  select?: (body: Body) => Data;
  enabled?: boolean;
  refetchInterval?: number | false;
}

export function useCacheServices(): CacheServices {
  return { api: useApi(), cache: useOfflineCache() };
}

/** Puts the cached body on screen, then resolves with the server's. */
async function fetchThroughCache<Body>(
  { api, cache }: CacheServices,
  path: string,
  { client, queryKey, signal }: QueryFunctionContext,
): Promise<Body> {
  const store = cache.getStore();
  const cached = await store.read<Body>(path);
  const displayedDataTime = client.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
  if (cached && cached.fetchedAt > displayedDataTime && !signal.aborted) {
    client.setQueryData(queryKey, cached.body, { updatedAt: cached.fetchedAt });
  }

  try {
    const options = { etag: cached?.etag, signal };
    const { body, etag, fetchedAt } = await fetchIfModified<Body>(api, path, options);
    // The screen does not wait for writes. The cache runs them before any later read.
    if (body === null) void store.renew(path, etag, fetchedAt);
    else void store.write([{ path, body, etag, fetchedAt }]);
    return (body ?? cached?.body) as Body;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) void store.remove([path]);
    throw error;
  }
}

export function createCachedQueryOptions<Body>(
  services: CacheServices,
  { queryKey, path }: ResourceLocation,
): { queryKey: QueryKey; queryFn: QueryFunction<Body>; meta: { cachePath: string } } {
  return {
    queryKey,
    queryFn: (context) => fetchThroughCache<Body>(services, path, context),
    meta: { cachePath: path },
  };
}

/** The path of the row behind `query`, or undefined if the query is not a cached one. */
export function getCachePath(query: Query): string | undefined {
  return query.meta?.cachePath as string | undefined;
}

/** A resource that stays readable offline. Update it with `invalidateQueries`. */
export function useCachedQuery<Body, Data = Body>({
  path,
  params,
  ...options
}: CachedQueryOptions<Body, Data>): DataQuery<Data> {
  const location = { queryKey: options.queryKey, path: buildPath(path, params) };
  return useQuery({ ...options, ...createCachedQueryOptions<Body>(useCacheServices(), location) });
}
