import type { ScreenPrivacy } from '@/device/screen-privacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isProtected(): boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isProtected = false;
  return {
    isProtected: () => isProtected,
    async enableProtection() {
      isProtected = true;
    },
  };
}
