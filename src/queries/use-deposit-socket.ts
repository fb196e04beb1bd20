import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useDependencies } from '@/device/dependencies';
import type { DepositStatusEvent } from '@/device/socket';
import { useIsOffline } from '@/store/connectivity';
import { useAppDispatch } from '@/store/hooks';
import { fetchAccessToken } from '@/store/session-lifecycle';

import { DEPOSITS_QUERY_KEY } from './deposits';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Keeps a socket open while online, and refetches the deposits whenever the server says to. */
export function useDepositSocket(onDepositStatus: (event: DepositStatusEvent) => void): void {
  const { apiUrl, openSocket } = useDependencies();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const reportStatus = useEffectEvent(onDepositStatus);

  useEffect(() => {
    if (isOffline) return;
    let isStopped = false;
    let retryDelayMs = FIRST_RETRY_DELAY_MS;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let closeSocket: (() => void) | undefined;

    function refetchDeposits(): void {
      void queryClient.invalidateQueries({ queryKey: DEPOSITS_QUERY_KEY });
    }

    function scheduleReconnection(): void {
      closeSocket?.();
      retryTimer = setTimeout(connectSocket, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    async function connectSocket(): Promise<void> {
      const token = await dispatch(fetchAccessToken()).catch(() => null);
      if (isStopped) return;
      if (token === null) return scheduleReconnection();
      closeSocket = openSocket(apiUrl, token, {
        onOpen() {
          retryDelayMs = FIRST_RETRY_DELAY_MS;
          // The server does not replay the events that a closed socket missed.
          refetchDeposits();
        },
        onClose: scheduleReconnection,
        onDepositsChanged: refetchDeposits,
        onDepositStatus: (event) => reportStatus(event),
      });
    }

    void connectSocket();
    return () => {
      isStopped = true;
      clearTimeout(retryTimer);
      closeSocket?.();
    };
  }, [apiUrl, dispatch, isOffline, openSocket, queryClient]);
}
