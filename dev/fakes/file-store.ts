import type { FileStore } from '@/device/file-store';

import type { FakeDisk } from './disk';

export function createFakeFileStore(_disk: FakeDisk): FileStore {
  return null;
}
