import { chacha20 } from '@noble/ciphers/chacha';
import { hexToBytes } from '@noble/ciphers/utils';
import type { Database } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import {
  MEMORY_DATABASE_NAME,
  type Sqlite,
  type SqliteConnection,
  type SqlValue,
} from '@/device/sqlite';

import type { FakeDisk } from './disk';

const DIRECTORY = 'sqlite/';
const KEY_PRAGMA_PATTERN = /^PRAGMA key = "x'(\w{64})'"$/;
const CIPHER_PRAGMA_PATTERN = /^PRAGMA (cipher_version|cipher_provider)$/;
/** Saving copies the whole database, so a burst of writes is saved once. */
const SAVE_DELAY_MS = 1000;

export interface FakeSqlite extends Sqlite {
  /** `false` is Expo Go, which ignores the key and writes plaintext. */
  hasSqlCipher: boolean;
  /** Makes every INSERT fail. */
  isDiskFull: boolean;
  listDatabaseNames(): Promise<string[]>;
  /** Overwrites a database's file, whether or not it is open. */
  corruptDatabase(name: string): Promise<void>;
  /** Closes every connection, as the end of the app's process does. */
  closeConnections(): Promise<void>;
}

interface FakeConnection extends SqliteConnection {
  /** Saves the database, and makes the next statement load it from the disk again. */
  unload(): Promise<void>;
}

/**
 * Encrypts or decrypts. With a wrong key SQLite itself rejects the result at the first read, as
 * with SQLCipher. The fixed nonce makes this unfit for real data.
 */
function applyCipher(key: Uint8Array | null, bytes: Uint8Array): Uint8Array {
  return key ? chacha20(key, new Uint8Array(12), bytes) : bytes;
}

function selectRows(database: Database, sql: string, parameters: SqlValue[]): unknown[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

export function createFakeSqlite(disk: FakeDisk): FakeSqlite {
  const connections = new Map<string, FakeConnection>();

  function createConnection(name: string): FakeConnection {
    let key: Uint8Array | null = null;
    let database: Database | null = null;
    let saveTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadDatabase(): Promise<Database> {
      if (connections.get(name) !== connection) throw new Error('Access to closed resource');
      if (database) return database;
      const bytes = await disk.read<Uint8Array>(DIRECTORY + name);
      const sqlJs = await initSqlJs();
      database = new sqlJs.Database(bytes && applyCipher(key, bytes));
      return database;
    }

    async function saveDatabase(): Promise<void> {
      if (!database || name === MEMORY_DATABASE_NAME) return;
      await disk.write(DIRECTORY + name, applyCipher(key, database.export()));
    }

    const connection: FakeConnection = {
      async execute(sql) {
        const [, hexadecimalKey] = KEY_PRAGMA_PATTERN.exec(sql) ?? [];
        if (!hexadecimalKey) (await loadDatabase()).run(sql);
        // A key has no effect once another statement has read the file.
        else if (sqlite.hasSqlCipher && !database) key = hexToBytes(hexadecimalKey);
      },
      async query<Row>(sql: string, parameters: SqlValue[] = []) {
        const [, pragmaName] = CIPHER_PRAGMA_PATTERN.exec(sql) ?? [];
        if (pragmaName) return (key ? [{ [pragmaName]: 'fake' }] : []) as Row[];
        if (sqlite.isDiskFull && sql.startsWith('INSERT')) {
          throw new Error('database or disk is full');
        }
        const loadedDatabase = await loadDatabase();
        const rows = selectRows(loadedDatabase, sql, parameters);
        if (!sql.startsWith('SELECT') && loadedDatabase.getRowsModified() > 0) {
          clearTimeout(saveTimer);
          saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
        }
        return rows as Row[];
      },
      async unload() {
        clearTimeout(saveTimer);
        await saveDatabase();
        database?.close();
        database = null;
      },
      async close() {
        if (connections.get(name) === connection) connections.delete(name);
        await connection.unload();
      },
    };
    return connection;
  }

  const sqlite: FakeSqlite = {
    hasSqlCipher: true,
    isDiskFull: false,
    async openDatabase(name) {
      // The app has one connection at a time, so an open one belongs to an earlier launch.
      await connections.get(name)?.close();
      const connection = createConnection(name);
      connections.set(name, connection);
      return connection;
    },
    async deleteDatabase(name) {
      if (connections.has(name)) throw new Error(`Database '${name}' is currently open`);
      const names = await sqlite.listDatabaseNames();
      if (!names.includes(name)) throw new Error(`Database '${name}' not found`);
      await disk.remove(DIRECTORY + name);
    },
    async listDatabaseNames() {
      const paths = (await disk.listPaths()).filter((path) => path.startsWith(DIRECTORY));
      return paths.map((path) => path.slice(DIRECTORY.length));
    },
    async corruptDatabase(name) {
      await connections.get(name)?.unload();
      await disk.write(DIRECTORY + name, new Uint8Array(4096).fill(0xff));
    },
    async closeConnections() {
      for (const connection of connections.values()) await connection.close();
    },
  };
  return sqlite;
}
