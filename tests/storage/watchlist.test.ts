import { createMemoryDisk } from '@dev/fakes/disk';
import { createFakeKeyValueStore } from '@dev/fakes/key-value-store';

import { readWatchlist, writeWatchlist } from '@/storage/watchlist';

const VERSION_1_KEY = 'watchlist.v1.7';
const VERSION_1_JSON =
  '[{"id":"7:MSFT","advisorId":"7","symbol":"MSFT","sortOrder":0},' +
  '{"id":"7:BRK.B","advisorId":"7","symbol":"BRK.B","sortOrder":1}]';

let store;

beforeEach(() => {
  store = createFakeKeyValueStore(createMemoryDisk());
});

test('reads format version 1', async () => {
  await store.setItem(VERSION_1_KEY, VERSION_1_JSON);

  expect(await readWatchlist(store, '7')).toEqual(['MSFT', 'BRK.B']);
});

test('writes format version 1', async () => {
  await writeWatchlist(store, '7', ['MSFT', 'BRK.B']);

  expect(await store.getItem(VERSION_1_KEY)).toBe(VERSION_1_JSON);
});

test('a second advisor on the same phone has an empty watchlist', async () => {
  await writeWatchlist(store, '7', ['MSFT']);

  expect(await readWatchlist(store, '8')).toEqual([]);
});
