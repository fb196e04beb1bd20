import { useRouter } from 'expo-router';
import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import { BrandMark } from '@/components/brand-mark';
import { ActionButton } from '@/components/ui/buttons';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useBiometricStatus } from '@/device/use-biometric-status';
import { useIsAppActive } from '@/device/use-is-app-active';
import { BIOMETRIC_METHODS } from '@/domain/biometrics';
import { unlockSession } from '@/store/biometric-unlock';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { AuthErrorBanner } from './components/auth-error-banner';
import { CenteredPrompt } from './components/centered-prompt';
import { IsCoveredContext } from './components/session-guard';
import { useAsyncAction } from './hooks/use-async-action';

export function UnlockScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const isLaunch = useAppSelector(({ session }) => session.closeReason === null);
  const timeoutMin = useAppSelector(({ session }) => session.current?.advisor.sessionTimeoutMin);
  const method = useBiometricStatus()?.method;
  const isAppActive = useIsAppActive();
  const isCovered = use(IsCoveredContext);
  const { isPending, error, runAction } = useAsyncAction();
  const hasPromptedRef = useRef(false);

  function showPrompt(): void {
    hasPromptedRef.current = true;
    void runAction(() => dispatch(unlockSession()));
  }

  // Only once, because closing a prompt also resumes the app.
  const showFirstPrompt = useEffectEvent(() => {
    if (!hasPromptedRef.current) showPrompt();
  });

  // A lock in the foreground shows no prompt, since the advisor may be away from the phone.
  const isOpening = isAppActive && (isLaunch || isCovered);
  useEffect(() => {
    if (isOpening) showFirstPrompt();
  }, [isOpening]);

  const footer = method && (
    <>
      <AuthErrorBanner error={error} method={method} />
      <ActionButton
        label={`Unlock with ${BIOMETRIC_METHODS[method].name}`}
        icon={BIOMETRIC_METHODS[method].icon}
        loading={isPending}
        onPress={showPrompt}
      />
      <ActionButton
        label="Use password instead"
        mode="text"
        onPress={() => router.navigate('/sign-in')}
      />
    </>
  );

  return (
    <ScreenLayout footer={footer}>
      <ScreenScrollView>
        {method && (
          <CenteredPrompt
            image={<BrandMark size={56} />}
            title="Repbook is locked"
            message={
              isLaunch
                ? 'Unlock to see your clients.'
                : `Locked after ${timeoutMin} minutes without use.`
            }
          />
        )}
      </ScreenScrollView>
    </ScreenLayout>
  );
}
