import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../screen-privacy';

const MAX_BLUR_INTENSITY = 1;

export function createNativeScreenPrivacy(): ScreenPrivacy {
  return {
    enableProtection: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : preventScreenCaptureAsync(),
  };
}
