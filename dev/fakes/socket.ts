import type { OpenSocket } from '@/device/socket';

export function createFakeSocketOpener(): OpenSocket {
  return null;
}
