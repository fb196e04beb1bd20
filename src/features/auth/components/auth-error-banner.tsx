import { useState, type ReactElement } from 'react';

import { formatLockMessage, hasErrorCode } from '@/api/errors';
import { Banner, type Action } from '@/components/ui/banner';
import { BiometricError } from '@/device/biometrics';
import type { BiometricMethod } from '@/domain/biometrics';

import { getAuthErrorMessage } from '../auth-messages';
import { useCountdown } from '../hooks/use-countdown';

interface AuthErrorBannerProps {
  error: unknown;
  method?: BiometricMethod;
  action?: Action;
}

export function AuthErrorBanner({
  error,
  method,
  action,
}: AuthErrorBannerProps): ReactElement | null {
  if (!error) return null;
  if (hasErrorCode(error, 'account_locked')) {
    return <AccountLockBanner retryAfter={error.body.retryAfter ?? 0} />;
  }
  const isCancelled = error instanceof BiometricError && error.failure === 'cancelled';
  const message = getAuthErrorMessage(error, method);
  return <Banner tone={isCancelled ? 'neutral' : 'error'} message={message} action={action} />;
}

function AccountLockBanner({ retryAfter }: { retryAfter: number }): ReactElement | null {
  const [deadline] = useState(() => Date.now() + retryAfter * 1000);
  const remainingSeconds = useCountdown(deadline);
  if (remainingSeconds === 0) return null;
  return <Banner tone="error" icon="lock-outline" message={formatLockMessage(remainingSeconds)} />;
}
