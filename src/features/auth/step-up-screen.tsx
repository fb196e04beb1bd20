import { Redirect, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { completeStepUp, enableBiometrics } from '@/store/biometric-unlock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { BiometricOffer } from './components/biometric-offer';
import { CodeForm } from './components/code-form';
import { useAsyncAction } from './hooks/use-async-action';

/** Turns on biometric unlock from Settings: a fresh code, then the biometric prompt. */
export function StepUpScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const challenge = useAppSelector(({ session }) => session.challenge);
  const [isVerified, setIsVerified] = useState(false);
  const { isPending, error, runAction } = useAsyncAction();

  async function enrollDevice(): Promise<void> {
    await dispatch(enableBiometrics());
    if (navigation.isFocused()) navigation.goBack();
  }

  async function verifyCode(code: string): Promise<void> {
    await dispatch(completeStepUp(code));
    setIsVerified(true);
    await runAction(enrollDevice);
  }

  if (!challenge) return <Redirect href="/settings" />;
  if (!isVerified) return <CodeForm challenge={challenge} onSubmit={verifyCode} />;
  return (
    <BiometricOffer
      isPending={isPending}
      error={error}
      onAccept={() => runAction(enrollDevice)}
      onDecline={() => navigation.goBack()}
    />
  );
}
