import type { Sqlite } from '@/device/sqlite';

import type { FakeDisk } from './disk';

export function createFakeSqlite(_disk: FakeDisk): Sqlite {
  return null;
}
