import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '../sqlite';

export function createNativeSqlite(): Sqlite {
  return {
    async openDatabase(name) {
      // By default expo-sqlite reuses an open connection, which already has a key.
      const database = await openDatabaseAsync(name, { useNewConnection: true });
      return {
        execute: (sql) => database.execAsync(sql),
        query: (sql, parameters = []) => database.getAllAsync(sql, parameters),
        close: () => database.closeAsync(),
      };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(name),
  };
}
