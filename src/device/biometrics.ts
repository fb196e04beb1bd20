import type { BiometricFailure, BiometricStatus } from '@/domain/biometrics';

export class BiometricError extends Error {
  override readonly name = 'BiometricError';

  constructor(readonly failure: BiometricFailure) {
    super(`Biometric prompt failed with "${failure}"`);
  }
}

/** Keychain or Keystore items that only the currently enrolled biometrics can read. */
export interface Biometrics {
  getStatus(): Promise<BiometricStatus>;
  /**
   * Prompts, and rejects with a `BiometricError` unless the prompt succeeds. Resolves with null,
   * without a prompt, when the item is missing or the enrolled biometrics have changed.
   */
  getItem(key: string): Promise<string | null>;
  /** Prompts, and rejects with a `BiometricError` unless the prompt succeeds. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
