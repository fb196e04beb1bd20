import { useRef, useState } from 'react';

import { ApiError } from '@/api/errors';
import { BiometricError } from '@/device/biometrics';
import { useDependencies } from '@/device/dependencies';

interface AsyncAction {
  isPending: boolean;
  /** What the last action rejected with, or null. */
  error: unknown;
  /** Does nothing while an action is pending. */
  runAction: (action: () => Promise<unknown>) => Promise<void>;
}

/** `useMutation` for the screens that have no session, and therefore no query client. */
export function useAsyncAction(): AsyncAction {
  const { crashReporter, haptics } = useDependencies();
  const [state, setState] = useState({ isPending: false, error: null as unknown });
  const isPendingRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action();
      setState({ isPending: false, error: null });
    } catch (error) {
      const isExpected = error instanceof ApiError || error instanceof BiometricError;
      if (!isExpected) crashReporter.reportError(error);
      haptics.playError();
      setState({ isPending: false, error });
    }
    isPendingRef.current = false;
  }

  return { ...state, runAction };
}
