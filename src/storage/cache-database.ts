import { MEMORY_DATABASE_NAME, type Sqlite, type SqliteConnection } from '@/device/sqlite';

export const CACHE_DATABASE_NAME = 'offline-cache.db';

/** Increase it when the table or a cached response changes shape: other versions are discarded. */
const FORMAT_VERSION = 1;
const KEY_PATTERN = /^[0-9a-f]{64}$/i;

// `body` is last, so that SQLite reads the other columns without loading it.
const CREATE_SCHEMA_SQL = `
  CREATE TABLE resources (
    path TEXT PRIMARY KEY,
    fetched_at INTEGER NOT NULL,
    etag TEXT,
    page_etag TEXT,
    body TEXT NOT NULL
  );
  CREATE INDEX resources_fetched_at ON resources (fetched_at);
  CREATE INDEX resources_page_etag ON resources (page_etag);
  PRAGMA user_version = ${FORMAT_VERSION};
`;

export interface CacheDatabase {
  connection: SqliteConnection;
  isMemoryOnly: boolean;
}

/**
 * Opens the encrypted file, else replaces it with an empty one, else opens a database in memory.
 * Resolves with null if even that fails.
 */
export function openCacheDatabase(sqlite: Sqlite, key: string): Promise<CacheDatabase | null> {
  return openEncryptedDatabase(sqlite, key)
    .catch(async () => {
      await deleteCacheDatabase(sqlite);
      return openEncryptedDatabase(sqlite, key);
    })
    .catch(() => openMemoryDatabase(sqlite))
    .catch(() => null);
}

export async function deleteCacheDatabase(sqlite: Sqlite): Promise<void> {
  // expo-sqlite rejects when there is no file, and has no way to ask whether there is one.
  await sqlite.deleteDatabase(CACHE_DATABASE_NAME).catch(() => {});
}

/** Matches SQLITE_FULL, which expo-sqlite reports only in the message. */
export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('disk is full');
}

async function openEncryptedDatabase(sqlite: Sqlite, key: string): Promise<CacheDatabase> {
  const connection = await sqlite.openDatabase(CACHE_DATABASE_NAME);
  try {
    await applyKey(connection, key);
    await prepareSchema(connection);
    return { connection, isMemoryOnly: false };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function openMemoryDatabase(sqlite: Sqlite): Promise<CacheDatabase> {
  const connection = await sqlite.openDatabase(MEMORY_DATABASE_NAME);
  // Otherwise SQLite may write a large statement's temporary data to a file.
  await connection.execute('PRAGMA temp_store = MEMORY');
  await prepareSchema(connection);
  return { connection, isMemoryOnly: true };
}

async function applyKey(connection: SqliteConnection, key: string): Promise<void> {
  if (!KEY_PATTERN.test(key)) throw new RangeError('key must be 64 hexadecimal digits');
  await connection.execute(`PRAGMA key = "x'${key}'"`);
  // Plain SQLite ignores pragmas that it does not know, `key` included.
  for (const pragmaName of ['cipher_version', 'cipher_provider']) {
    const rows = await connection.query(`PRAGMA ${pragmaName}`);
    if (rows.length === 0) throw new Error(`SQLCipher is unavailable: ${pragmaName} is empty`);
  }
}

/** This is the file's first read, so it is also where a wrong key fails. */
async function prepareSchema(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version;
  if (version === 0) await connection.execute(CREATE_SCHEMA_SQL);
  else if (version !== FORMAT_VERSION) throw new Error(`Unsupported format version ${version}`);
}
