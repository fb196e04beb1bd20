import {
  AuthenticationType,
  hasHardwareAsync,
  isEnrolledAsync,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import {
  canUseBiometricAuthentication,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  type SecureStoreOptions,
} from 'expo-secure-store';
import { Platform } from 'react-native';

import type { BiometricFailure, BiometricMethod, BiometricStatus } from '@/domain/biometrics';

import { BiometricError, type Biometrics } from '../biometrics';

const OPTIONS: SecureStoreOptions = {
  authenticationPrompt: 'Unlock Repbook',
  keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  // Android keeps one Keystore key per service, and an enrollment change invalidates this one.
  keychainService: 'repbook.biometric',
  requireAuthentication: true,
};

function selectMethod(types: AuthenticationType[]): BiometricMethod {
  const isIos = Platform.OS === 'ios';
  // Fingerprint comes first: most Android face sensors are too weak to release a key.
  if (types.includes(AuthenticationType.FINGERPRINT)) return isIos ? 'touchId' : 'fingerprint';
  if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return isIos ? 'faceId' : 'face';
  return 'other';
}

async function findFailure(method: BiometricMethod): Promise<BiometricFailure | null> {
  if (canUseBiometricAuthentication()) return null;
  // iOS reports a denied Face ID permission as missing hardware, but still names the sensor.
  if (!(await hasHardwareAsync())) return method === 'faceId' ? 'permissionDenied' : 'noHardware';
  if (!(await isEnrolledAsync())) return 'notEnrolled';
  return Platform.OS === 'ios' ? 'lockedOut' : 'weakSensor';
}

async function getStatus(): Promise<BiometricStatus> {
  const method = selectMethod(await supportedAuthenticationTypesAsync());
  return { method, failure: await findFailure(method) };
}

/** expo-secure-store's prompt failures share one error code and differ only in their messages. */
async function throwBiometricError(error: Error): Promise<never> {
  if (error.message.includes('Lockout')) throw new BiometricError('lockedOut');
  const { failure } = await getStatus();
  const isCancelled = error.message.includes('User canceled');
  throw new BiometricError(failure ?? (isCancelled ? 'cancelled' : 'unknown'));
}

export function createNativeBiometrics(): Biometrics {
  const getItem: Biometrics['getItem'] = (key) =>
    getItemAsync(key, OPTIONS).catch(throwBiometricError);
  return {
    getStatus,
    getItem,
    async setItem(key, value) {
      // An update would keep the access control of the previous enrollment.
      await deleteItemAsync(key, OPTIONS);
      await setItemAsync(key, value, OPTIONS).catch(throwBiometricError);
      // iOS adds an item without a prompt, and asks for Face ID permission at the first read.
      if (Platform.OS === 'ios') await getItem(key);
    },
    removeItem: (key) => deleteItemAsync(key, OPTIONS),
  };
}
