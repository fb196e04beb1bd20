import { createContext, use } from 'react';

export interface SyncStatus {
  /** Null unless a sync is running. */
  progress: { syncedAccountCount: number; totalAccountCount: number } | null;
  /** Milliseconds since the epoch, or null if no sync has completed in the last 24 hours. */
  lastCompletedAt: number | null;
  /** Whether the latest sync ended in an error. */
  hasFailed: boolean;
  /** True when the cache cannot be encrypted, as in Expo Go, and so lasts until the app locks. */
  isMemoryOnly: boolean;
}

export const SyncStatusContext = createContext<SyncStatus | null>(null);

export function useSyncStatus(): SyncStatus {
  const status = use(SyncStatusContext);
  if (!status) throw new Error('useSyncStatus requires a QueryProvider');
  return status;
}
