import type { Camera } from '../camera';

export function createNativeCamera(): Camera {
  return null;
}
