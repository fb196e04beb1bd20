import type { Biometrics } from '../biometrics';

export function createNativeBiometrics(): Biometrics {
  return null;
}
