import type { OpenSocket, SocketListeners } from '@/device/socket';

/** A test plays the server by calling the listeners of an open socket. */
export type FakeSocketOpener = OpenSocket & { openSockets: Set<SocketListeners> };

export function createFakeSocketOpener(): FakeSocketOpener {
  const openSockets = new Set<SocketListeners>();
  const openSocket: OpenSocket = (_apiUrl, _token, listeners) => {
    openSockets.add(listeners);
    return () => void openSockets.delete(listeners);
  };
  return Object.assign(openSocket, { openSockets });
}
