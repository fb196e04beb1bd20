import type { KeyValueStore } from '@/device/key-value-store';

import type { FakeDisk } from './disk';

function createStore(disk: FakeDisk, getPath: (key: string) => string): KeyValueStore {
  return {
    getItem: async (key) => (await disk.read<string>(getPath(key))) ?? null,
    setItem: async (key, value) => disk.write(getPath(key), value),
    removeItem: async (key) => disk.remove(getPath(key)),
  };
}

export function createFakeKeyValueStore(disk: FakeDisk): KeyValueStore {
  return createStore(disk, (key) => `async-storage/${key}`);
}

/** Refuses the same keys as expo-secure-store. */
export function createFakeSecureStore(disk: FakeDisk): KeyValueStore {
  return createStore(disk, (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key "${key}"`);
    return `keychain/${key}`;
  });
}
