import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import {
  BIOMETRIC_METHODS,
  describeBiometricFailure,
  type BiometricStatus,
} from '@/domain/biometrics';
import { disableBiometrics, startStepUp } from '@/store/biometric-unlock';
import { useAppDispatch } from '@/store/hooks';
import { useAdvisor, useSession } from '@/store/session';

import { SwitchRow } from './switch-row';

interface BiometricRowProps {
  status: BiometricStatus;
  onError: (error: Error) => void;
}

export function BiometricRow({ status, onError }: BiometricRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const canUnlock = useSession((session) => session.canUnlock);
  const isEnabled = useAdvisor().biometricEnabled || canUnlock;
  const { method, failure } = status;
  const { mutate, isPending, variables } = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (!shouldEnable) return dispatch(disableBiometrics());
      await dispatch(startStepUp());
      router.navigate('/step-up');
    },
    onError,
  });

  function getDescription(): string {
    if (failure) return describeBiometricFailure(failure, method);
    if (!isEnabled) return 'Needs a new code to turn on';
    return canUnlock ? 'Instead of your password' : 'Skipped until your next sign-in';
  }

  return (
    <SwitchRow
      icon={BIOMETRIC_METHODS[method].icon}
      title={`Unlock with ${BIOMETRIC_METHODS[method].name}`}
      description={getDescription()}
      isOn={isPending ? variables : isEnabled}
      disabled={!isEnabled && failure !== null}
      isPending={isPending}
      onChange={mutate}
    />
  );
}
