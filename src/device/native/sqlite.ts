import type { Sqlite } from '../sqlite';

export function createNativeSqlite(): Sqlite {
  return null;
}
