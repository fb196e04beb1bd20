import { BiometricError, type Biometrics } from '@/device/biometrics';
import type { BiometricFailure, BiometricStatus } from '@/domain/biometrics';

import type { FakeDisk } from './disk';

const DIRECTORY = 'keychain/biometric/';

export interface FakeBiometrics extends Biometrics {
  status: BiometricStatus;
  /** How each prompt fails. With null, each prompt succeeds. */
  promptFailure: BiometricFailure | null;
  promptCount: number;
  /** Adds a face or fingerprint, which invalidates every item. */
  changeEnrollment(): Promise<void>;
}

export function createFakeBiometrics(disk: FakeDisk): FakeBiometrics {
  function showPrompt(): void {
    biometrics.promptCount += 1;
    const failure = biometrics.status.failure ?? biometrics.promptFailure;
    if (failure) throw new BiometricError(failure);
  }

  const biometrics: FakeBiometrics = {
    status: { method: 'faceId', failure: null },
    promptFailure: null,
    promptCount: 0,
    getStatus: async () => biometrics.status,
    async getItem(key) {
      const value = await disk.read<string>(DIRECTORY + key);
      if (value === undefined) return null;
      showPrompt();
      return value;
    },
    async setItem(key, value) {
      await disk.remove(DIRECTORY + key);
      showPrompt();
      await disk.write(DIRECTORY + key, value);
    },
    removeItem: (key) => disk.remove(DIRECTORY + key),
    async changeEnrollment() {
      const paths = (await disk.listPaths()).filter((path) => path.startsWith(DIRECTORY));
      await Promise.all(paths.map((path) => disk.remove(path)));
    },
  };
  return biometrics;
}
