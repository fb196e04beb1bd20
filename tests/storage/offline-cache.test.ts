import { createMemoryDisk } from '@dev/fakes/disk';
import { createFakeSqlite } from '@dev/fakes/sqlite';

import { CACHE_DATABASE_NAME } from '@/storage/cache-database';
import { createOfflineCache } from '@/storage/offline-cache';

const KEY = 'a1'.repeat(32);
const OTHER_ADVISOR_KEY = 'b2'.repeat(32);
const NOW = Date.parse('2026-03-02T15:00:00Z');
const HOUR_MS = 60 * 60 * 1000;
const resource = { path: '/clients', body: { name: 'Zoë Alvarez' }, etag: 'v1', fetchedAt: NOW };

let disk, sqlite, cache;

function setTime(time) {
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

async function openWithResource() {
  await cache.open(KEY);
  await cache.getStore().write([resource]);
}

function readResource() {
  return cache.getStore().read(resource.path);
}

beforeEach(() => {
  setTime(NOW);
  disk = createMemoryDisk();
  sqlite = createFakeSqlite(disk);
  cache = createOfflineCache(sqlite);
});

afterEach(() => cache.close());

describe('encryption', () => {
  test('the same key reads a row after a restart', async () => {
    await openWithResource();
    await sqlite.closeConnections();

    cache = createOfflineCache(sqlite);
    await cache.open(KEY);

    expect(await readResource()).toEqual(resource);
  });

  test('the file holds no plaintext', async () => {
    await openWithResource();
    await cache.close();

    const [path] = await disk.listPaths();
    expect(Buffer.from(await disk.read(path)).includes('Alvarez')).toBe(false);
  });

  test('a second advisor gets an empty cache on disk', async () => {
    await openWithResource();
    await cache.close();

    await cache.open(OTHER_ADVISOR_KEY);

    expect(await cache.getStore().listPaths()).toEqual([]);
    expect(cache.isMemoryOnly()).toBe(false);
  });

  test('without SQLCipher, rows are kept in memory', async () => {
    sqlite.hasSqlCipher = false;

    await openWithResource();

    expect(await readResource()).toEqual(resource);
    expect(cache.isMemoryOnly()).toBe(true);
  });

  test('without SQLCipher, nothing reaches the disk', async () => {
    sqlite.hasSqlCipher = false;

    await openWithResource();
    await cache.close();

    expect(await disk.listPaths()).toEqual([]);
  });

  test.each(['', `'"; DROP TABLE resources; --`])('the key %j opens no file', async (key) => {
    await cache.open(key);

    expect(cache.isMemoryOnly()).toBe(true);
  });
});

describe('expiry', () => {
  test.each([
    ['exactly 24 hours later', 24 * HOUR_MS, resource],
    ['after 24 hours', 24 * HOUR_MS + 1, null],
    ['after the clock was set back', -1, null],
  ])('reading %s', async (_name, elapsedMs, expected) => {
    await openWithResource();

    setTime(NOW + elapsedMs);

    expect(await readResource()).toEqual(expected);
  });

  test('opening deletes only the rows that have expired', async () => {
    await openWithResource();
    await cache.getStore().write([
      { path: '/old', body: 1, fetchedAt: NOW - 25 * HOUR_MS },
      { path: '/future', body: 1, fetchedAt: NOW + HOUR_MS },
    ]);
    await cache.close();

    await cache.open(KEY);

    expect(await cache.getStore().listPaths()).toEqual(['/clients']);
  });

  test('a row is not renewed by the ETag of an earlier body', async () => {
    await openWithResource();
    setTime(NOW + HOUR_MS);

    await cache.getStore().renew(resource.path, 'v0', NOW + HOUR_MS);

    expect((await readResource()).fetchedAt).toBe(NOW);
  });
});

describe('a row that a page rewrites', () => {
  test.each([
    ['keeps its ETag if the body is the same', resource.body, 'v1'],
    ['loses its ETag if the body differs', { name: 'Zoë Ellery' }, null],
  ])('%s', async (_name, body, expectedEtag) => {
    await openWithResource();

    await cache.getStore().write([{ path: resource.path, body, pageEtag: 'p1', fetchedAt: NOW }]);

    expect((await readResource()).etag).toBe(expectedEtag);
  });
});

describe('sessions', () => {
  test('a write queued before closing is kept', async () => {
    await cache.open(KEY);

    await Promise.all([cache.getStore().write([resource]), cache.close(), cache.open(KEY)]);

    expect(await readResource()).toEqual(resource);
  });

  test('a closed cache reads nothing', async () => {
    await openWithResource();

    await cache.close();

    expect(await readResource()).toBeNull();
  });

  test('the store of an earlier session cannot write to a later one', async () => {
    await cache.open(KEY);
    const earlierStore = cache.getStore();
    await cache.destroy();
    await cache.open(OTHER_ADVISOR_KEY);

    await earlierStore.write([resource]);

    expect(await readResource()).toBeNull();
  });

  test('destroying deletes the file', async () => {
    await openWithResource();

    await cache.destroy();

    expect(await disk.listPaths()).toEqual([]);
  });

  test('destroying succeeds when there is no file', async () => {
    await expect(cache.destroy()).resolves.toBeUndefined();
  });
});

describe('failures', () => {
  test('a corrupt file is rebuilt on opening', async () => {
    await sqlite.corruptDatabase(CACHE_DATABASE_NAME);

    await openWithResource();

    expect(await readResource()).toEqual(resource);
    expect(cache.isMemoryOnly()).toBe(false);
  });

  test('a file that becomes corrupt while open is rebuilt', async () => {
    await openWithResource();
    await sqlite.corruptDatabase(CACHE_DATABASE_NAME);
    expect(await readResource()).toBeNull();

    await cache.getStore().write([resource]);

    expect(await readResource()).toEqual(resource);
  });

  test('a file with another format version is rebuilt', async () => {
    await openWithResource();
    const connection = await sqlite.openDatabase(CACHE_DATABASE_NAME);
    await connection.execute(`PRAGMA key = "x'${KEY}'"`);
    await connection.execute('PRAGMA user_version = 99');
    await connection.close();

    await cache.open(KEY);

    expect(await readResource()).toBeNull();
  });

  test('a full disk refuses the write and keeps the earlier row', async () => {
    await openWithResource();
    sqlite.isDiskFull = true;

    expect(await cache.getStore().write([{ ...resource, body: {} }])).toBe(false);
    expect(await readResource()).toEqual(resource);
  });

  test('the cache acts as an empty one when no database opens', async () => {
    jest.spyOn(sqlite, 'openDatabase').mockRejectedValue(new Error('unable to open database'));

    await openWithResource();

    expect(await readResource()).toBeNull();
  });
});
