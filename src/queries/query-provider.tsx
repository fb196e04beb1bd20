import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { hasErrorCode } from '@/api/errors';

import { useCacheExpiry } from './cache-eviction';
import { SyncStatusContext } from './sync-status';
import { useBackgroundSync } from './use-background-sync';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // Data survives a failed refetch, unless the advisor no longer has access to it.
      onError(error, query) {
        if (hasErrorCode(error, 'not_found')) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      // Offline requests fail at once instead of pausing, so that every screen has a state to show.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      // A paused mutation would run on reconnect without the advisor asking.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Also removes each query that a late mutation adds, which its gc timer would retain for minutes. */
function useClearOnUnmount(queryClient: QueryClient): void {
  const unsubscribeRef = useRef<() => void>(undefined);
  useEffect(() => {
    // Fast Refresh runs the effect again after its cleanup.
    unsubscribeRef.current?.();
    return () => {
      const queryCache = queryClient.getQueryCache();
      queryClient.clear();
      unsubscribeRef.current = queryCache.subscribe(({ type, query }) => {
        if (type === 'added') queryCache.remove(query);
      });
    };
  }, [queryClient]);
}

function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  useCacheExpiry();
  return <SyncStatusContext value={useBackgroundSync()}>{children}</SyncStatusContext>;
}

/** Holds and syncs server data while a session is active. Unmounting clears it from memory. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useClearOnUnmount(queryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <SyncProvider>{children}</SyncProvider>
    </QueryClientProvider>
  );
}
