export type SqlValue = string | number | null;

/** The database name that SQLite reserves for a database with no file. */
export const MEMORY_DATABASE_NAME = ':memory:';

export interface SqliteConnection {
  /** Runs statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves with its rows, if any. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** Rejects when the database is open or does not exist. */
  deleteDatabase(name: string): Promise<void>;
}
