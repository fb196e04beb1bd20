import { createContext, use } from 'react';

import type { Sqlite, SqlValue } from '@/device/sqlite';

import {
  deleteCacheDatabase,
  isDiskFullError,
  openCacheDatabase,
  type CacheDatabase,
} from './cache-database';
import { createResourceStore, type ResourceStore } from './resource-store';
import { createTaskQueue } from './task-queue';

/** The encrypted copy of client data. The session opens, closes and deletes it. */
export interface OfflineCache {
  /** Never rejects. A cache that `key` (64 hexadecimal digits) cannot read is rebuilt empty. */
  open(key: string): Promise<void>;
  close(): Promise<void>;
  /** Closes the cache if it is open, and deletes its file if there is one. */
  destroy(): Promise<void>;
  /**
   * Returns a store that works only until the cache next closes. Get it before sending a request,
   * so that a late response cannot reach the cache of a later session.
   */
  getStore(): ResourceStore;
  isMemoryOnly(): boolean;
}

const CLOSED_STORE = createResourceStore(async () => null);

export function createOfflineCache(sqlite: Sqlite): OfflineCache {
  let database: CacheDatabase | null = null;
  let currentStore = CLOSED_STORE;
  // No task finds the database half opened or half closed.
  const enqueueTask = createTaskQueue();

  async function closeDatabase(): Promise<void> {
    // Locking and signing out must succeed whatever state the file is in.
    await database?.connection.close().catch(() => {});
    database = null;
  }

  async function destroyDatabase(): Promise<void> {
    await closeDatabase();
    await deleteCacheDatabase(sqlite);
  }

  async function runStatement<Row>(
    key: string,
    sql: string,
    parameters: SqlValue[],
  ): Promise<Row[] | null> {
    if (!database) return null;
    try {
      return await database.connection.query<Row>(sql, parameters);
    } catch (error) {
      // SQLCipher can report a damaged page with SQLite's generic error code.
      if (!isDiskFullError(error)) {
        await destroyDatabase();
        database = await openCacheDatabase(sqlite, key);
      }
      return null;
    }
  }

  return {
    async open(key) {
      const store: ResourceStore = createResourceStore(async (sql, parameters) =>
        store === currentStore ? enqueueTask(() => runStatement(key, sql, parameters)) : null,
      );
      currentStore = store;
      await enqueueTask(async () => {
        await closeDatabase();
        database = await openCacheDatabase(sqlite, key);
      });
      await store.removeExpired();
    },
    close() {
      currentStore = CLOSED_STORE;
      return enqueueTask(closeDatabase);
    },
    destroy() {
      currentStore = CLOSED_STORE;
      return enqueueTask(destroyDatabase);
    },
    getStore: () => currentStore,
    isMemoryOnly: () => database?.isMemoryOnly ?? true,
  };
}

export const OfflineCacheContext = createContext<OfflineCache | null>(null);

export function useOfflineCache(): OfflineCache {
  const cache = use(OfflineCacheContext);
  if (!cache) throw new Error('useOfflineCache requires an OfflineCacheContext provider');
  return cache;
}
