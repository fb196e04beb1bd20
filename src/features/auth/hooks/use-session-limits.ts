import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { useIsAppActive } from '@/device/use-is-app-active';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enforceSessionLimits, measureCurrentLimits } from '@/store/session-lifecycle';
import type { AppState } from '@/store/store';

/** Checks the session's limits when one is due, and on resume, since timers stop in the background. */
export function useSessionLimits(): void {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const isAppActive = useIsAppActive();
  const status = useAppSelector(({ session }) => session.status);
  const timeoutMin = useAppSelector(({ session }) => session.current?.advisor.sessionTimeoutMin);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function checkLimits(): void {
      void dispatch(enforceSessionLimits());
      const limits = measureCurrentLimits(store.getState());
      if (!limits) return;
      const msUntilLock = status === 'active' ? limits.msUntilLock : Infinity;
      timer = setTimeout(checkLimits, Math.max(1, Math.min(msUntilLock, limits.msUntilExpiry)));
    }

    checkLimits();
    return () => clearTimeout(timer);
  }, [dispatch, isAppActive, status, store, timeoutMin]);
}
