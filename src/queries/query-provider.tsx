import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline requests fail at once instead of pausing, so that every screen has a state to show.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
      // A paused mutation would run on reconnect without the advisor asking.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Holds server data while a session is active. Unmounting it clears that data from memory. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
