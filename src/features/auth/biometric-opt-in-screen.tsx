import type { ReactElement } from 'react';

import { enableBiometrics } from '@/store/biometric-unlock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { sessionActions } from '@/store/session';

import { BiometricOffer } from './components/biometric-offer';
import { useAsyncAction } from './hooks/use-async-action';

const BIOMETRICS_CHANGED_MESSAGE =
  'This phone’s biometrics changed. Turn this back on only if every face and fingerprint on it is yours.';

export function BiometricOptInScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const optInReason = useAppSelector(({ session }) => session.optInReason);
  const { isPending, error, runAction } = useAsyncAction();

  async function enrollDevice(): Promise<void> {
    await dispatch(enableBiometrics());
    dispatch(sessionActions.dismissOptIn());
  }

  return (
    <BiometricOffer
      message={optInReason === 'biometricsChanged' ? BIOMETRICS_CHANGED_MESSAGE : undefined}
      isPending={isPending}
      error={error}
      onAccept={() => runAction(enrollDevice)}
      onDecline={() => dispatch(sessionActions.dismissOptIn())}
    />
  );
}
