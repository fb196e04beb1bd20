import { useCallback, useEffect, useMemo } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { recordActivity, sendHeartbeat } from '@/store/session-lifecycle';

import { createThrottle } from '../throttle';

const HEARTBEAT_INTERVAL_MS = 30_000;

/** Returns the function to call on each touch and keystroke. */
export function useActivityReporter(): () => void {
  const dispatch = useAppDispatch();
  const heartbeat = useMemo(
    () => createThrottle(() => void dispatch(sendHeartbeat()), HEARTBEAT_INTERVAL_MS),
    [dispatch],
  );
  useEffect(() => heartbeat.cancel, [heartbeat]);

  return useCallback(() => {
    void dispatch(recordActivity());
    heartbeat.requestCall();
  }, [dispatch, heartbeat]);
}
