import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '@/api/context';
import { useDependencies } from '@/device/dependencies';
import { setDeviceConnected, useIsOffline } from '@/store/connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const MIN_PROBE_DELAY_MS = 2000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Keeps the store and TanStack Query informed of the network, the server and the app's focus. */
export function useDeviceConnectivity(): void {
  const { lifecycle, network } = useDependencies();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();

  useEffect(() => {
    const reportState = (isConnected: boolean): void =>
      void dispatch(setDeviceConnected(isConnected));
    function reportFocus(isActive: boolean): void {
      focusManager.setFocused(isActive);
      // A suspended app can miss network events.
      if (isActive) void network.isConnected().then(reportState);
    }
    reportFocus(lifecycle.isActive());
    const subscriptions = [network.subscribe(reportState), lifecycle.subscribe(reportFocus)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, lifecycle, network]);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useServerProbe();
}

/** Polls an unreachable server with backoff. The API client reports the response to the store. */
function useServerProbe(): void {
  const api = useApi();
  const delayMs = useRef(MIN_PROBE_DELAY_MS);
  const shouldProbe = useAppSelector(
    ({ connectivity }) => connectivity.isDeviceConnected && !connectivity.isServerReachable,
  );

  useEffect(() => {
    if (!shouldProbe) return;
    const controller = new AbortController();
    let timer = setTimeout(probeServer, delayMs.current);
    async function probeServer(): Promise<void> {
      delayMs.current = Math.min(delayMs.current * 2, MAX_PROBE_DELAY_MS);
      await api.get('/health', { signal: controller.signal }).catch(() => {});
      if (!controller.signal.aborted) timer = setTimeout(probeServer, delayMs.current);
    }
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [api, shouldProbe]);

  // On a weak connection the probe succeeds while larger requests time out, so the backoff resets
  // only once the server has stayed reachable.
  useEffect(() => {
    if (shouldProbe) return;
    const timer = setTimeout(() => (delayMs.current = MIN_PROBE_DELAY_MS), MAX_PROBE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldProbe]);
}
