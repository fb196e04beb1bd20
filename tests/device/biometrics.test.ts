import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createNativeBiometrics } from '@/device/native/biometrics';
import { createNativeSecureStore } from '@/device/native/secure-store';

jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  canUseBiometricAuthentication: jest.fn(),
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const sensor = jest.mocked(LocalAuthentication);
const store = jest.mocked(SecureStore);
const { FINGERPRINT, FACIAL_RECOGNITION, IRIS } = LocalAuthentication.AuthenticationType;
const biometrics = createNativeBiometrics();
const isIos = Platform.OS === 'ios';

beforeEach(() => {
  jest.clearAllMocks();
  sensor.supportedAuthenticationTypesAsync.mockResolvedValue([FINGERPRINT]);
  store.canUseBiometricAuthentication.mockReturnValue(true);
  store.getItemAsync.mockResolvedValue('secret');
  store.setItemAsync.mockResolvedValue();
});

test.each([
  [[FACIAL_RECOGNITION], isIos ? 'faceId' : 'face'],
  [[FINGERPRINT], isIos ? 'touchId' : 'fingerprint'],
  [[IRIS], 'other'],
])('sensor types %j are named %s', async (types, method) => {
  sensor.supportedAuthenticationTypesAsync.mockResolvedValue(types);

  expect(await biometrics.getStatus()).toEqual({ method, failure: null });
});

test.each([
  { types: [], hasHardware: false, isEnrolled: false, failure: 'noHardware' },
  { types: [FINGERPRINT], hasHardware: true, isEnrolled: false, failure: 'notEnrolled' },
  {
    types: [FINGERPRINT],
    hasHardware: true,
    isEnrolled: true,
    failure: isIos ? 'lockedOut' : 'weakSensor',
  },
  {
    types: [FACIAL_RECOGNITION],
    hasHardware: false,
    isEnrolled: false,
    failure: isIos ? 'permissionDenied' : 'noHardware',
  },
])('an unusable sensor reports $failure', async ({ types, hasHardware, isEnrolled, failure }) => {
  store.canUseBiometricAuthentication.mockReturnValue(false);
  sensor.supportedAuthenticationTypesAsync.mockResolvedValue(types);
  sensor.hasHardwareAsync.mockResolvedValue(hasHardware);
  sensor.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getStatus()).toMatchObject({ failure });
});

test('a biometric item requires authentication and has a service of its own', async () => {
  await biometrics.setItem('key', 'secret');

  expect(store.setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    authenticationPrompt: 'Unlock Repbook',
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
    keychainService: 'repbook.biometric',
    requireAuthentication: true,
  });
});

test('an item without a prompt also stays on this device', async () => {
  await createNativeSecureStore().setItem('key', 'token');

  expect(store.setItemAsync).toHaveBeenCalledWith('key', 'token', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('setItem deletes the previous item first', async () => {
  await biometrics.setItem('key', 'secret');

  const [deleteOrder] = store.deleteItemAsync.mock.invocationCallOrder;
  expect(deleteOrder).toBeLessThan(store.setItemAsync.mock.invocationCallOrder[0]);
});

test('setItem reads the item back only on iOS, where a write shows no prompt', async () => {
  await biometrics.setItem('key', 'secret');

  expect(store.getItemAsync).toHaveBeenCalledTimes(isIos ? 1 : 0);
});

test('getItem resolves with null after an enrollment change', async () => {
  store.getItemAsync.mockResolvedValue(null);

  expect(await biometrics.getItem('key')).toBeNull();
});

test.each([
  ['User canceled the operation.', 'cancelled'],
  ['Could not Authenticate the user: User canceled the authentication. Cancel', 'cancelled'],
  ['Could not Authenticate the user: Lockout permanent. Too many attempts.', 'lockedOut'],
  ['User interaction is not allowed.', 'unknown'],
])('the native error %j becomes %s', async (message, failure) => {
  store.getItemAsync.mockRejectedValue(new Error(message));

  await expect(biometrics.getItem('key')).rejects.toMatchObject({ failure });
});
