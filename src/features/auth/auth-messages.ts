import { ApiError, getErrorMessage } from '@/api/errors';
import { BiometricError } from '@/device/biometrics';
import { describeBiometricFailure, type BiometricMethod } from '@/domain/biometrics';
import type { CloseReason } from '@/store/session';

const MESSAGES_BY_ERROR_CODE: Record<string, string> = {
  invalid_credentials: 'Invalid credentials',
  invalid_code: 'That code is incorrect or was already used.',
  challenge_expired: 'That code has expired.',
  resend_limit_reached: 'No more codes can be sent for this attempt.',
  resend_too_soon: 'Wait a moment before asking for another code.',
  second_factor_stale: 'Your code is more than 5 minutes old. Turn this on in Settings instead.',
};

export const CLOSE_REASON_MESSAGES: Record<CloseReason, string | null> = {
  signOut: null,
  inactivity: 'Your session timed out. Sign in to continue.',
  expired: 'Sessions end after 12 hours. Sign in again.',
  revoked: 'Your firm ended this session. Sign in again.',
  clockRolledBack: 'This phone’s clock was set back, which ends a session. Sign in again.',
  biometricsChanged:
    'The faces or fingerprints on this phone changed, so biometric unlock is off. Sign in with your password and a code.',
  unlockRefused: 'Biometric unlock was reset. Sign in with your password and a code.',
};

export function getAuthErrorMessage(error: unknown, method: BiometricMethod = 'other'): string {
  if (error instanceof BiometricError) return describeBiometricFailure(error.failure, method);
  const message = error instanceof ApiError ? MESSAGES_BY_ERROR_CODE[error.body.code] : undefined;
  return message ?? getErrorMessage(error);
}
