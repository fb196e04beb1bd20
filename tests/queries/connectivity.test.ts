import { act, waitFor } from '@testing-library/react-native';
import { api, device } from '@tests/support/application';
import { launchHook, setConnected } from '@tests/support/queries';
import { AxiosError } from 'axios';

import { useAccountSnapshot } from '@/queries/account-snapshots';
import { useIsOffline } from '@/store/connectivity';

const ROUTE = 'GET /accounts/{account_id}/snapshot';
const ONLINE_RESULT = { data: { accountId: '11' }, isOffline: false };

function useAccount() {
  const { data, error } = useAccountSnapshot('11');
  return { data, error, isOffline: useIsOffline() };
}

describe('reconnecting', () => {
  test('leaving airplane mode refetches', async () => {
    await setConnected(false);
    const { result } = await launchHook(useAccount);
    await waitFor(() => expect(result.current.error).not.toBeNull());

    await setConnected(true);

    await waitFor(() => expect(result.current).toMatchObject(ONLINE_RESULT));
  });

  test('a server that answers again ends the offline state and refetches', async () => {
    api.fail(ROUTE, 'disconnect');
    api.fail('GET /clients', 'disconnect');
    const { result } = await launchHook(useAccount);
    await waitFor(() => expect(result.current.error).not.toBeNull());
    await waitFor(() => expect(api.getRequests('GET /clients')).toHaveLength(1));

    api.recover(ROUTE);
    api.recover('GET /clients');

    await waitFor(() => expect(result.current).toMatchObject(ONLINE_RESULT));
    expect(api.getRequests('GET /health')).toHaveLength(1);
  });
});

describe('the server probe', () => {
  beforeEach(() =>
    jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());

  /** Returns the times of the first six probes, in seconds, while every other request fails. */
  async function recordProbeTimes({ isProbeAnswered }) {
    const probeTimes = [];
    device.httpAdapter = async (config) => {
      const isProbe = config.url === '/health';
      if (isProbe) probeTimes.push(Math.round(Date.now() / 1000));
      if (!isProbe || !isProbeAnswered)
        throw new AxiosError('Network Error', 'ERR_NETWORK', config);
      return { status: 200, statusText: 'OK', data: {}, headers: {}, config };
    };
    const { unmount } = await launchHook(useAccount);
    while (Date.now() < 100_000) await act(() => jest.advanceTimersToNextTimerAsync());
    await unmount();
    return probeTimes.slice(0, 6);
  }

  test.each([false, true])('backs off to 30 seconds (answered: %s)', async (isProbeAnswered) => {
    expect(await recordProbeTimes({ isProbeAnswered })).toEqual([2, 6, 14, 30, 60, 90]);
  });
});
