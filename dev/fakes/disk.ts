/** What the fakes keep across app launches: memory in Jest, IndexedDB in the preview. */
export interface FakeDisk {
  read<Value>(path: string): Promise<Value | undefined>;
  write(path: string, value: unknown): Promise<void>;
  remove(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}

export function createMemoryDisk(): FakeDisk {
  const values = new Map<string, unknown>();
  return {
    read: async <Value>(path: string) => values.get(path) as Value | undefined,
    write: async (path, value) => void values.set(path, value),
    remove: async (path) => void values.delete(path),
    listPaths: async () => [...values.keys()],
  };
}
