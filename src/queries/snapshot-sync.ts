import type { AxiosInstance } from 'axios';

import { buildPath, fetchIfModified } from '@/api/conditional-request';
import type { Schemas } from '@/api/types';
import type { CachedResource, ResourceStore } from '@/storage/resource-store';

import { getSnapshotLocation } from './account-snapshots';

/** The sync's own rows, which hold no client data, have paths that start with this one. */
export const SNAPSHOT_PAGES_PATH = '/account-snapshots';

/** A page is parsed in one step on the JavaScript thread, so a larger one would drop frames. */
const PAGE_SIZE = 35;

type SnapshotPage = Schemas['AccountSnapshotPage'];

/** A page's own row. Each of its snapshots has a separate one. */
interface PageSummary {
  accountCount: number;
  nextCursor: string | null;
}

interface SyncContext {
  api: AxiosInstance;
  store: ResourceStore;
  signal: AbortSignal;
}

/** Brings every account's row up to date. An interrupted run keeps the pages that it stored. */
export async function syncSnapshots(
  context: SyncContext,
  onProgress: (syncedAccountCount: number) => void,
): Promise<void> {
  let syncedAccountCount = 0;
  let cursor: string | null = null;
  do {
    onProgress(syncedAccountCount);
    const path: string = buildPath(SNAPSHOT_PAGES_PATH, { limit: PAGE_SIZE, cursor });
    const summary = await syncPage(context, path, await context.store.read<PageSummary>(path));
    syncedAccountCount += summary.accountCount;
    cursor = summary.nextCursor;
  } while (cursor !== null);
}

async function syncPage(
  context: SyncContext,
  path: string,
  cached: CachedResource<PageSummary> | null,
): Promise<PageSummary> {
  const { api, store, signal } = context;
  const options = { etag: cached?.etag, signal };
  const { body, etag, fetchedAt } = await fetchIfModified<SnapshotPage>(api, path, options);

  if (body === null) {
    const renewedCount = await store.renewPageItems(etag, fetchedAt);
    // Fewer rows mean that one has since been deleted or replaced, so the body is needed after all.
    if (renewedCount !== cached?.body.accountCount) return syncPage(context, path, null);
    await store.renew(path, etag, fetchedAt);
    return cached.body;
  }

  const summary = { accountCount: body.items.length, nextCursor: body.nextCursor };
  const snapshotRows = body.items.map((snapshot) => ({
    path: getSnapshotLocation(snapshot.accountId).path,
    body: snapshot,
    pageEtag: etag,
    fetchedAt,
  }));
  const isStored = await store.write([{ path, body: summary, etag, fetchedAt }, ...snapshotRows]);
  if (!isStored) throw new Error(`The cache did not store ${path}`);
  return summary;
}
