import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createNativeSqlite } from '@/device/native/sqlite';
import { createOfflineCache } from '@/storage/offline-cache';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

let database;

beforeEach(() => {
  database = {
    execAsync: jest.fn(async () => {}),
    getAllAsync: jest.fn(async () => [{ user_version: 0 }]),
    closeAsync: jest.fn(async () => {}),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
});

test('opens a connection that is not shared', async () => {
  await createNativeSqlite().openDatabase('cache.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('cache.db', { useNewConnection: true });
});

test('binds the parameters of a query', async () => {
  const connection = await createNativeSqlite().openDatabase('cache.db');

  await connection.query('SELECT ?', ["O'Brien"]);

  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?', ["O'Brien"]);
});

test('passes on a failure to delete', async () => {
  jest.mocked(deleteDatabaseAsync).mockRejectedValueOnce(new Error('not found'));

  await expect(createNativeSqlite().deleteDatabase('cache.db')).rejects.toThrow('not found');
});

test('receives the raw key as the first statement of the cache', async () => {
  const key = 'ab'.repeat(32);

  await createOfflineCache(createNativeSqlite()).open(key);

  expect(database.execAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = "x'${key}'"`);
  expect(database.execAsync.mock.invocationCallOrder[0]).toBeLessThan(
    database.getAllAsync.mock.invocationCallOrder[0],
  );
});
