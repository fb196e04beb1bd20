import type { Network } from '@/device/network';

import { createEmitter } from './emitter';

export interface FakeNetwork extends Network {
  /** `false` is airplane mode: requests fail too. */
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { subscribe, emit } = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe,
    isConnected: async () => isConnected,
    setConnected(value) {
      isConnected = value;
      emit(value);
    },
  };
}
