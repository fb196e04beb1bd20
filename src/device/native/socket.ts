import type { OpenSocket } from '../socket';

export function createNativeSocketOpener(): OpenSocket {
  return null;
}
