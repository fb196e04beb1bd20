import { buildAccountSnapshot } from '@dev/fake-api/responses/accounts';
import { advisor } from '@dev/fake-api/responses/auth';
import { act, waitFor } from '@testing-library/react-native';
import { api, createSignedInApplication, device } from '@tests/support/application';
import { launchHook, setConnected } from '@tests/support/queries';
import { advanceWallClock, resumeAfter } from '@tests/support/clock';

import { useAccountSnapshot, useAccountSnapshots } from '@/queries/account-snapshots';
import { useCachedQuery } from '@/queries/cached-query';
import { endSession, lockSession } from '@/store/session-lifecycle';

const ROUTE = 'GET /accounts/{account_id}/snapshot';
const PATH = '/accounts/11/snapshot';
const OTHER_ADVISOR_KEY = 'b2'.repeat(32);
const HOUR_MS = 60 * 60 * 1000;
const snapshot = buildAccountSnapshot();
const changedSnapshot = buildAccountSnapshot({ positions: [] });

function useAccount() {
  const { data, dataUpdatedAt, error, refetch } = useAccountSnapshot('11');
  return { data, dataUpdatedAt, error, refetch };
}

async function launchLoadedAccount() {
  const hook = await launchHook(useAccount);
  await waitFor(() => expect(hook.result.current.data).toEqual(snapshot));
  return hook;
}

/** Caches the account in a launch that ended an hour ago, and returns the row's time. */
async function cacheAccount() {
  const { store, unmount } = await launchLoadedAccount();
  const { fetchedAt } = await store.read(PATH);
  await unmount();
  advanceWallClock({ hours: 1 });
  return fetchedAt;
}

beforeEach(() => api.respond(ROUTE, snapshot));

test('shows a cached account before any network response', async () => {
  await cacheAccount();
  api.fail(ROUTE, 'hang');
  api.fail('GET /clients', 'hang');

  const { result } = await launchLoadedAccount();

  expect(result.current.error).toBeNull();
});

test('offline, the data has the time at which it was fetched', async () => {
  const fetchedAt = await cacheAccount();
  await setConnected(false);

  const { result } = await launchHook(useAccount);

  await waitFor(() => expect(result.current.error).not.toBeNull());
  expect(result.current).toMatchObject({ data: snapshot, dataUpdatedAt: fetchedAt });
});

test('the request for a cached account has the ETag of its row', async () => {
  const { result, store } = await launchLoadedAccount();
  const { etag } = await store.read(PATH);

  await act(() => result.current.refetch());

  expect(api.getRequests(ROUTE).at(-1).headers['if-none-match']).toBe(etag);
});

test('a 304 renews the time of the data and of its row', async () => {
  const relaunchTime = (await cacheAccount()) + HOUR_MS;

  const { result, store } = await launchHook(useAccount);

  await waitFor(() => expect(result.current.dataUpdatedAt).toBeGreaterThanOrEqual(relaunchTime));
  expect((await store.read(PATH)).fetchedAt).toBeGreaterThanOrEqual(relaunchTime);
  expect(result.current.data).toEqual(snapshot);
});

test('a changed body replaces the data and its row', async () => {
  await cacheAccount();
  api.respond(ROUTE, changedSnapshot);

  const { result, store } = await launchHook(useAccount);

  await waitFor(() => expect(result.current.data).toEqual(changedSnapshot));
  expect((await store.read(PATH)).body).toEqual(changedSnapshot);
});

test('a 404 removes the data and its row', async () => {
  await cacheAccount();
  api.fail(ROUTE, { status: 404, code: 'not_found' });

  const { result, store } = await launchHook(useAccount);

  await waitFor(() => expect(result.current.error).toMatchObject({ status: 404 }));
  expect(result.current).toMatchObject({ data: undefined, dataUpdatedAt: 0 });
  expect(await store.read(PATH)).toBeNull();
});

test('the data and its time survive a failed refetch', async () => {
  const { result } = await launchLoadedAccount();
  const { dataUpdatedAt } = result.current;
  api.fail(ROUTE, { status: 500 });

  await act(() => result.current.refetch());

  await waitFor(() => expect(result.current.error).toMatchObject({ status: 500 }));
  expect(result.current).toMatchObject({ data: snapshot, dataUpdatedAt });
});

test('on resuming, expired data that is on screen leaves memory and disk', async () => {
  const { result, store } = await launchLoadedAccount();
  await setConnected(false);

  await resumeAfter({ hours: 25 });

  await waitFor(() => expect(result.current.data).toBeUndefined());
  expect(await store.listPaths()).toEqual([]);
});

describe('while the app stays in the foreground', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('expired data leaves memory and disk within a minute', async () => {
    const { result, store } = await launchLoadedAccount();
    await setConnected(false);
    jest.setSystemTime(Date.now() + 25 * HOUR_MS);

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await waitFor(() => expect(result.current.data).toBeUndefined());
    expect(await store.listPaths()).toEqual([]);
  });
});

test('a late response does not reach the cache of the next advisor', async () => {
  let sendResponse;
  api.respond(ROUTE, () => new Promise((resolve) => (sendResponse = resolve)));
  const { result, cache } = await launchHook(useAccount);
  await waitFor(() => expect(sendResponse).toBeDefined());
  await cache.open(OTHER_ADVISOR_KEY);

  sendResponse(snapshot);

  await waitFor(() => expect(result.current.data).toEqual(snapshot));
  expect(await cache.getStore().read(PATH)).toBeNull();
});

test('an account loads although the cache cannot store it', async () => {
  device.sqlite.isDiskFull = true;

  const { result } = await launchLoadedAccount();

  expect(result.current.error).toBeNull();
});

test('the parameters are part of the request and of the row', async () => {
  const { result, store } = await launchHook(
    () => useCachedQuery({ queryKey: ['test'], path: PATH, params: { text: 'a&b' } }).data,
  );

  await waitFor(() => expect(result.current).toBeDefined());
  expect(api.getRequests(ROUTE)[0].url.searchParams.get('text')).toBe('a&b');
  expect(await store.listPaths()).toContain(`${PATH}?text=a%26b`);
});

describe('several accounts', () => {
  test('are as old as the oldest', async () => {
    const fetchedAt = await cacheAccount();
    api.respond(ROUTE, ({ pathParameters }) =>
      pathParameters.account_id === '11' ? new Promise(() => {}) : changedSnapshot,
    );

    const { result } = await launchHook(() => useAccountSnapshots(['12', '11']));

    await waitFor(() => expect(result.current.data).toEqual([changedSnapshot, snapshot]));
    expect(result.current.dataUpdatedAt).toBe(fetchedAt);
  });

  test('have no data while one is missing', async () => {
    await cacheAccount();
    await setConnected(false);

    const { result } = await launchHook(() => useAccountSnapshots(['11', '12']));

    await waitFor(() => expect(result.current.error).not.toBeNull());
    expect(result.current.data).toBeUndefined();
  });
});

describe('after a session locks', () => {
  let dispatch;

  beforeEach(async () => {
    const { cache, store } = await createSignedInApplication();
    await cache.getStore().write([{ path: PATH, body: snapshot, fetchedAt: Date.now() }]);
    dispatch = store.dispatch;
    await dispatch(lockSession());
  });

  test('the same advisor signs in to the same rows', async () => {
    const { cache } = await createSignedInApplication();

    expect(await cache.getStore().listPaths()).toEqual([PATH]);
  });

  test('a second advisor signs in to no rows', async () => {
    api.respond('POST /auth/verify', {
      accessToken: 'access-token-2',
      refreshToken: 'refresh-token-2',
      advisor: { ...advisor, id: '2' },
      expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
    });

    const { cache } = await createSignedInApplication();

    expect(await cache.getStore().listPaths()).toEqual([]);
  });

  test('ending it deletes the file', async () => {
    await dispatch(endSession('revoked'));

    expect(await device.sqlite.listDatabaseNames()).toEqual([]);
  });
});
