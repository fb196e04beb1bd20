import type { ScreenPrivacy } from '@/device/screen-privacy';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return null;
}
