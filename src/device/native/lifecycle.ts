import { AppState } from 'react-native';

import type { Lifecycle } from '../lifecycle';

export function createNativeLifecycle(): Lifecycle {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
