import type { ScreenPrivacy } from '../screen-privacy';

export function createNativeScreenPrivacy(): ScreenPrivacy {
  return null;
}
