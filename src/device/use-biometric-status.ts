import { useEffect, useState } from 'react';

import type { BiometricStatus } from '@/domain/biometrics';

import { useDependencies } from './dependencies';
import { useIsAppActive } from './use-is-app-active';

/** Null until the first read. Reads again on return from the phone's settings or a prompt. */
export function useBiometricStatus(): BiometricStatus | null {
  const { biometrics } = useDependencies();
  const isAppActive = useIsAppActive();
  const [status, setStatus] = useState<BiometricStatus | null>(null);
  useEffect(() => {
    biometrics.getStatus().then(setStatus, () => setStatus({ method: 'other', failure: null }));
  }, [biometrics, isAppActive]);
  return status;
}
