export interface SyncStatus {
  /** Null unless a sync is running. */
  progress: { syncedAccountCount: number; totalAccountCount: number } | null;
  /** Milliseconds since the epoch, or null if no sync has completed in the last 24 hours. */
  lastCompletedAt: number | null;
  /** True when the cache cannot be encrypted, as in Expo Go, and so lasts only until the app locks. */
  isMemoryOnly: boolean;
}

export function useSyncStatus(): SyncStatus {
  return { progress: null, lastCompletedAt: null, isMemoryOnly: false };
}
