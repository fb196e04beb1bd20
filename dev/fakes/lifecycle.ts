import type { Lifecycle } from '@/device/lifecycle';

import { createEmitter } from './emitter';

export interface FakeLifecycle extends Lifecycle {
  setActive(isActive: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { subscribe, emit } = createEmitter<boolean>();
  let isActive = true;
  return {
    subscribe,
    isActive: () => isActive,
    setActive(value) {
      isActive = value;
      emit(value);
    },
  };
}
