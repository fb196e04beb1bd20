import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createNativeScreenPrivacy } from '@/device/native/screen-privacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('iOS gets the strongest app switcher blur, and Android a secure window', async () => {
  const isIos = Platform.OS === 'ios';

  await createNativeScreenPrivacy().enableProtection();

  expect(jest.mocked(enableAppSwitcherProtectionAsync).mock.calls).toEqual(isIos ? [[1]] : []);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
