import { buildAccountSnapshot } from '@dev/fake-api/responses/accounts';
import { buildAccount, buildClient } from '@dev/fake-api/responses/clients';
import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { api, device } from '@tests/support/application';
import { launchHook, setConnected } from '@tests/support/queries';
import { advanceWallClock, resumeAfter } from '@tests/support/clock';

import { useAccountSnapshot } from '@/queries/account-snapshots';
import { useSyncStatus } from '@/queries/sync-status';
import { SYNC_INTERVAL_MS } from '@/queries/use-background-sync';
import { CACHE_DATABASE_NAME } from '@/storage/cache-database';

const PAGE_ROUTE = 'GET /account-snapshots';
const SNAPSHOT_ROUTE = 'GET /accounts/{account_id}/snapshot';
const FIRST_PATH = '/accounts/1/snapshot';
const HOUR_MS = 60 * 60 * 1000;
const firstSnapshot = buildAccountSnapshot({ accountId: '1' });

let responses;

/** Serves one client for each account from `firstId` to `lastId`, paged as the server does. */
function serveAccounts(firstId, lastId, { onPage = (_cursor) => {} } = {}) {
  const ids = Array.from({ length: lastId - firstId + 1 }, (_, index) => String(firstId + index));
  api.respond('GET /clients', {
    items: ids.map((id) => buildClient({ id, accounts: [buildAccount({ id })] })),
  });
  api.respond(PAGE_ROUTE, async ({ url }) => {
    const cursor = url.searchParams.get('cursor');
    await onPage(cursor);
    const remainingIds = ids.filter((id) => Number(id) > Number(cursor));
    const pageIds = remainingIds.slice(0, Number(url.searchParams.get('limit')));
    return {
      items: pageIds.map((accountId) => ({ ...firstSnapshot, accountId })),
      nextCursor: pageIds.length < remainingIds.length ? pageIds.at(-1) : null,
    };
  });
}

function launchSync(useScreen = () => {}) {
  return launchHook(() => {
    useScreen();
    return { ...useSyncStatus(), queryClient: useQueryClient() };
  });
}

function waitForCompletion({ result }, startTime = 0) {
  return waitFor(() => expect(result.current.lastCompletedAt).toBeGreaterThanOrEqual(startTime));
}

async function completeFirstSync(useScreen?) {
  const hook = await launchSync(useScreen);
  await waitForCompletion(hook);
  return hook;
}

async function completeNextSync(hook, elapsedMs = SYNC_INTERVAL_MS) {
  responses = [];
  const startTime = Date.now() + elapsedMs;
  await resumeAfter({ seconds: elapsedMs / 1000 });
  await waitForCompletion(hook, startTime);
}

function getPageStatuses() {
  return responses.filter(({ isPage }) => isPage).map(({ status }) => status);
}

function countReceivedBytes() {
  return responses.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

async function countSnapshotRows({ store }) {
  return (await store.listPaths()).filter((path) => path.endsWith('/snapshot')).length;
}

beforeEach(() => {
  responses = [];
  const sendRequest = device.httpAdapter;
  device.httpAdapter = async (config) => {
    const response = await sendRequest(config);
    responses.push({
      isPage: config.url.startsWith('/account-snapshots'),
      status: response.status,
      byteCount: Buffer.byteLength(`${response.headers}${response.data}`),
    });
    return response;
  };
  serveAccounts(1, 100);
});

test('600 accounts sync in at most 20 requests', async () => {
  serveAccounts(1, 600);

  const hook = await completeFirstSync();

  expect(await countSnapshotRows(hook)).toBe(600);
  expect(responses.length).toBeLessThanOrEqual(20);
});

test('a second sync with nothing changed transfers under 1% of the bytes', async () => {
  serveAccounts(1, 600);
  const hook = await completeFirstSync();
  const firstByteCount = countReceivedBytes();

  await completeNextSync(hook);

  expect(countReceivedBytes()).toBeLessThan(firstByteCount / 100);
});

describe('an unchanged page', () => {
  test('keeps its rows for another 24 hours', async () => {
    const hook = await completeFirstSync();

    await completeNextSync(hook, 23 * HOUR_MS);
    advanceWallClock({ hours: 23 });

    expect(getPageStatuses()).toEqual([304, 304, 304]);
    expect((await hook.store.read(FIRST_PATH)).body).toEqual(firstSnapshot);
  });

  test('is downloaded again after its rows expired', async () => {
    const hook = await completeFirstSync();

    await completeNextSync(hook, 25 * HOUR_MS);

    expect(getPageStatuses()).toEqual([200, 200, 200]);
  });

  test.each([
    ['deleted', (store) => store.remove([FIRST_PATH])],
    ['replaced', (store) => store.write([{ path: FIRST_PATH, body: {}, fetchedAt: Date.now() }])],
  ])('restores a row that was %s', async (_name, changeRow) => {
    const hook = await completeFirstSync();
    await changeRow(hook.store);

    await completeNextSync(hook);

    expect((await hook.store.read(FIRST_PATH)).body).toEqual(firstSnapshot);
  });

  test('is still skipped after one of its accounts was opened', async () => {
    await (await completeFirstSync()).unmount();
    api.respond(SNAPSHOT_ROUTE, firstSnapshot);
    const hook = await launchSync(function useScreen() {
      useAccountSnapshot('1');
    });
    await waitFor(() => expect(hook.result.current.queryClient.isFetching()).toBe(0));

    await completeNextSync(hook);

    expect(getPageStatuses()).toEqual([304, 304, 304]);
  });
});

test('every row is current after the cursors shift and shift back', async () => {
  const hook = await completeFirstSync();
  serveAccounts(2, 100);
  await completeNextSync(hook);
  serveAccounts(1, 100);

  await completeNextSync(hook, 23 * HOUR_MS);
  advanceWallClock({ hours: 23 });
  await hook.store.removeExpired();

  expect(await countSnapshotRows(hook)).toBe(100);
});

test('an interrupted sync resumes on reconnect without downloading a page twice', async () => {
  serveAccounts(1, 100, { onPage: () => device.network.setConnected(false) });
  const hook = await launchSync();
  await waitFor(() => expect(hook.result.current.queryClient.isFetching()).toBe(0));
  serveAccounts(1, 100);

  await setConnected(true);

  await waitForCompletion(hook);
  expect(getPageStatuses()).toEqual([200, 304, 200, 200]);
});

test('a corrupt cache is filled again', async () => {
  const hook = await completeFirstSync();
  await device.sqlite.corruptDatabase(CACHE_DATABASE_NAME);

  await completeNextSync(hook);

  expect(await countSnapshotRows(hook)).toBe(100);
});

test('locking aborts the sync', async () => {
  const adapter = jest.spyOn(device, 'httpAdapter');
  api.fail(PAGE_ROUTE, 'hang');
  const { unmount } = await launchSync();
  await waitFor(() => expect(api.getRequests(PAGE_ROUTE)).toHaveLength(1));

  await unmount();

  expect(adapter.mock.lastCall[0].signal.aborted).toBe(true);
});

test('locking during the first read of the cache leaves no query in memory', async () => {
  const hook = await completeFirstSync();
  let finishRead;
  const pendingRead = new Promise<null>((resolve) => (finishRead = resolve));
  jest.spyOn(hook.store, 'read').mockReturnValue(pendingRead);
  await resumeAfter({ seconds: SYNC_INTERVAL_MS / 1000 });

  await hook.unmount();
  await act(() => finishRead(null));

  expect(hook.result.current.queryClient.getQueryCache().getAll()).toHaveLength(0);
});

describe('a reassigned client', () => {
  test('leaves the disk, with every list that could name it', async () => {
    const hook = await completeFirstSync();
    await hook.store.write([{ path: '/alerts', body: {}, fetchedAt: Date.now() }]);
    serveAccounts(2, 100);

    await completeNextSync(hook);

    expect(await hook.store.read(FIRST_PATH)).toBeNull();
    expect(await hook.store.read('/alerts')).toBeNull();
    expect(await countSnapshotRows(hook)).toBe(99);
  });

  test('leaves the lists even if a 404 already removed its account', async () => {
    const hook = await completeFirstSync();
    await hook.store.write([{ path: '/alerts', body: {}, fetchedAt: Date.now() }]);
    await hook.store.remove([FIRST_PATH]);
    serveAccounts(2, 100);

    await completeNextSync(hook);

    expect(await hook.store.read('/alerts')).toBeNull();
  });

  test('leaves memory, even while its account is on screen', async () => {
    const hook = await completeFirstSync(function useScreen() {
      useAccountSnapshot('1');
    });
    const { queryClient } = hook.result.current;
    await act(() => queryClient.setQueryData(['activity', '1'], firstSnapshot.activity));
    api.fail(SNAPSHOT_ROUTE, 'hang');
    serveAccounts(2, 100);

    await completeNextSync(hook);

    expect(queryClient.getQueryData(['account-snapshots', '1'])).toBeUndefined();
    expect(queryClient.getQueryData(['activity', '1'])).toBeUndefined();
  });
});

describe('the status', () => {
  test('counts the accounts stored so far', async () => {
    serveAccounts(1, 100, { onPage: (cursor) => cursor && new Promise(() => {}) });

    const { result } = await launchSync();

    await waitFor(() =>
      expect(result.current.progress).toEqual({ syncedAccountCount: 35, totalAccountCount: 100 }),
    );
  });

  test('keeps the completion time across an offline restart', async () => {
    const firstLaunch = await completeFirstSync();
    const { lastCompletedAt } = firstLaunch.result.current;
    await firstLaunch.unmount();
    await setConnected(false);

    const { result } = await launchSync();

    await waitFor(() => expect(result.current).toMatchObject({ lastCompletedAt, progress: null }));
  });

  test('reports a failure, not a completion, when the disk is full', async () => {
    device.sqlite.isDiskFull = true;

    const { result } = await launchSync();

    await waitFor(() => expect(result.current.hasFailed).toBe(true));
    expect(result.current.lastCompletedAt).toBeNull();
  });

  test.each([true, false])('is memory-only without SQLCipher (present: %s)', async (isPresent) => {
    device.sqlite.hasSqlCipher = isPresent;

    const { result } = await completeFirstSync();

    expect(result.current.isMemoryOnly).toBe(!isPresent);
  });
});
