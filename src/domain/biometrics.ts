/** `name` reads in the middle of a sentence, and `title` at its start. */
export const BIOMETRIC_METHODS = {
  faceId: { name: 'Face ID', title: 'Face ID', icon: 'face-recognition' },
  touchId: { name: 'Touch ID', title: 'Touch ID', icon: 'fingerprint' },
  face: { name: 'face recognition', title: 'Face recognition', icon: 'face-recognition' },
  fingerprint: { name: 'fingerprint', title: 'Fingerprint unlock', icon: 'fingerprint' },
  other: { name: 'biometrics', title: 'Biometric unlock', icon: 'fingerprint' },
} as const;

export type BiometricMethod = keyof typeof BIOMETRIC_METHODS;

export type BiometricFailure =
  | 'noHardware'
  | 'notEnrolled'
  | 'permissionDenied'
  | 'weakSensor'
  | 'lockedOut'
  | 'cancelled'
  | 'unknown';

export interface BiometricStatus {
  method: BiometricMethod;
  /** Why a prompt would fail now, or null when one can be shown. */
  failure: BiometricFailure | null;
}

export function describeBiometricFailure(
  failure: BiometricFailure,
  method: BiometricMethod,
): string {
  const { name, title } = BIOMETRIC_METHODS[method];
  const messages: Record<BiometricFailure, string> = {
    noHardware: 'This phone has no face or fingerprint sensor.',
    notEnrolled: `${title} isn’t set up on this phone. Set it up in the phone’s settings.`,
    permissionDenied: `Repbook isn’t allowed to use ${name}. Allow it in the phone’s settings.`,
    weakSensor: 'The biometrics set up on this phone aren’t secure enough for Repbook.',
    lockedOut: `${title} is paused after too many tries. Lock your phone and open it with its passcode, then try again.`,
    cancelled: `${title} was cancelled. You can try again.`,
    unknown: `${title} couldn’t confirm it’s you. Try again.`,
  };
  return messages[failure];
}
