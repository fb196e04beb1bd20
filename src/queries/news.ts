import { useQuery, type QueryFunction, type QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useApi } from '@/api/context';
import type { Schemas } from '@/api/types';
import type { NewsItem } from '@/domain/news';

import type { DataQuery } from './data-query';
import type { PollingOptions } from './quotes';

/** How often the server refreshes a news feed. */
const NEWS_POLL_INTERVAL_MS = 2 * 60 * 1000;

function createNewsQueryOptions(
  api: AxiosInstance,
  symbol: string | null,
): { queryKey: QueryKey; queryFn: QueryFunction<Schemas['NewsList']> } {
  return {
    queryKey: ['news', symbol],
    async queryFn({ signal }) {
      const options = { params: { symbol }, signal };
      return (await api.get<Schemas['NewsList']>('/market/news', options)).data;
    },
  };
}

/** The company news of `symbol`, or general news if it is null. */
export function useNews(
  symbol: string | null,
  { isPolling }: PollingOptions,
): DataQuery<Schemas['NewsList']> {
  return useQuery({
    ...createNewsQueryOptions(useApi(), symbol),
    enabled: isPolling,
    refetchInterval: NEWS_POLL_INTERVAL_MS,
  });
}

/** The item `articleId` in the news of `symbol`, or null if the feed has no such item. */
export function useArticle(articleId: string, symbol: string | null): DataQuery<NewsItem | null> {
  const api = useApi();
  return useQuery({
    queryKey: ['article', articleId, symbol],
    async queryFn({ client }) {
      const { items } = await client.ensureQueryData(createNewsQueryOptions(api, symbol));
      return items.find(({ id }) => id === articleId) ?? null;
    },
    // An open article stays open when newer items push it out of the feed.
    staleTime: 'static',
    gcTime: 0,
  });
}
