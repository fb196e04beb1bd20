import type { Biometrics } from '@/device/biometrics';

import type { FakeDisk } from './disk';

export function createFakeBiometrics(_disk: FakeDisk): Biometrics {
  return null;
}
