import { createContext } from 'react';

import type { Sqlite } from '@/device/sqlite';

/** The encrypted copy of client data. The session opens, closes and deletes it. */
export interface OfflineCache {
  /** Never rejects. A cache that `key` (64 hexadecimal digits) cannot read is rebuilt empty. */
  open(key: string): Promise<void>;
  close(): Promise<void>;
  /** Closes the cache if it is open, and deletes its file if there is one. */
  destroy(): Promise<void>;
}

export function createOfflineCache(_sqlite: Sqlite): OfflineCache {
  return { open: async () => {}, close: async () => {}, destroy: async () => {} };
}

export const OfflineCacheContext = createContext<OfflineCache | null>(null);
