import type { SqlValue } from '@/device/sqlite';

const CACHE_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface CachedResource<Body = unknown> {
  path: string;
  body: Body;
  /** When the server last confirmed `body`, in milliseconds since the epoch. */
  fetchedAt: number;
  etag?: string | null;
  /** The ETag of the page of a collection that contained `body`. */
  pageEtag?: string | null;
}

/** The cache's rows. No method rejects: a cache that is closed or failing acts as an empty one. */
export interface ResourceStore {
  read<Body>(path: string): Promise<CachedResource<Body> | null>;
  /** Stores all of `resources` or none, and resolves with whether it stored them. */
  write(resources: CachedResource[]): Promise<boolean>;
  /** Sets the time of the row at `path`, if it still has `etag`. */
  renew(path: string, etag: string | null, fetchedAt: number): Promise<void>;
  /** Sets the time of each row that still has `pageEtag`, and resolves with their count. */
  renewPageItems(pageEtag: string | null, fetchedAt: number): Promise<number>;
  listPaths(): Promise<string[]>;
  remove(paths: string[]): Promise<void>;
  removeExpired(): Promise<void>;
}

/** Resolves with null when the statement did not run. */
type RunStatement = <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[] | null>;

/** A time in the future means that the clock was set back, which leaves the data's age unknown. */
function getValidTimeRange(now: number): [earliest: number, latest: number] {
  return [now - CACHE_LIFETIME_MS, now];
}

export function isExpired(fetchedAt: number, now: number): boolean {
  const [earliest, latest] = getValidTimeRange(now);
  return fetchedAt < earliest || fetchedAt > latest;
}

export function createResourceStore(runStatement: RunStatement): ResourceStore {
  return {
    async read<Body>(path: string) {
      const rows = await runStatement<{ body: string; etag: string | null; fetchedAt: number }>(
        `SELECT body, etag, fetched_at AS fetchedAt FROM resources
         WHERE path = ? AND fetched_at BETWEEN ? AND ?`,
        [path, ...getValidTimeRange(Date.now())],
      );
      const row = rows?.[0];
      return row ? { ...row, path, body: JSON.parse(row.body) as Body } : null;
    },

    async write(resources) {
      // A body arrives both alone and in a page. Each ETag stays valid until the body changes.
      const rows = await runStatement(
        `INSERT INTO resources (path, fetched_at, etag, page_etag, body)
         VALUES ${resources.map(() => '(?, ?, ?, ?, ?)').join(', ')}
         ON CONFLICT (path) DO UPDATE SET
           fetched_at = excluded.fetched_at,
           etag = coalesce(excluded.etag, iif(body = excluded.body, etag, NULL)),
           page_etag = coalesce(excluded.page_etag, iif(body = excluded.body, page_etag, NULL)),
           body = excluded.body`,
        resources.flatMap(({ path, fetchedAt, etag = null, pageEtag = null, body }) => [
          path,
          fetchedAt,
          etag,
          pageEtag,
          JSON.stringify(body),
        ]),
      );
      return rows !== null;
    },

    async renew(path, etag, fetchedAt) {
      const sql = 'UPDATE resources SET fetched_at = ? WHERE path = ? AND etag = ?';
      await runStatement(sql, [fetchedAt, path, etag]);
    },

    async renewPageItems(pageEtag, fetchedAt) {
      const sql = 'UPDATE resources SET fetched_at = ? WHERE page_etag = ? RETURNING path';
      const rows = await runStatement(sql, [fetchedAt, pageEtag]);
      return rows?.length ?? 0;
    },

    async listPaths() {
      const rows = await runStatement<{ path: string }>('SELECT path FROM resources', []);
      return rows?.map(({ path }) => path) ?? [];
    },

    async remove(paths) {
      const sql = 'DELETE FROM resources WHERE path IN (SELECT value FROM json_each(?))';
      await runStatement(sql, [JSON.stringify(paths)]);
    },

    async removeExpired() {
      const sql = 'DELETE FROM resources WHERE fetched_at < ? OR fetched_at > ?';
      await runStatement(sql, getValidTimeRange(Date.now()));
    },
  };
}
