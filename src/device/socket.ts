import { io } from 'socket.io-client';

import type { Schemas } from '@/api/types';

export type DepositStatusEvent = Pick<Schemas['Deposit'], 'reference' | 'status'>;

export interface SocketListeners {
  onOpen(): void;
  /** The connection failed, was refused or was lost. It does not reopen by itself. */
  onClose(): void;
  onDepositsChanged(): void;
  onDepositStatus(event: DepositStatusEvent): void;
}

/** Opens one connection and returns the function that closes it without calling `onClose`. */
export type OpenSocket = (apiUrl: string, token: string, listeners: SocketListeners) => () => void;

/** Socket.IO needs no native module, so the phone and the preview both pass this one in. */
export const openSocketIo: OpenSocket = (apiUrl, token, listeners) => {
  const { origin, pathname } = new URL(apiUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    // A reconnection needs a fresh token, so the caller makes it.
    reconnection: false,
  })
    .on('connect', listeners.onOpen)
    .on('connect_error', listeners.onClose)
    .on('disconnect', listeners.onClose)
    .on('depositsChanged', listeners.onDepositsChanged)
    .on('depositStatus', listeners.onDepositStatus);
  return () => void socket.off().disconnect();
};
