import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

/** An unknown state counts as connected; a failed request then reports the truth. */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export function createNativeNetwork(): Network {
  return {
    isConnected: async () => isConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
      return () => subscription.remove();
    },
  };
}
