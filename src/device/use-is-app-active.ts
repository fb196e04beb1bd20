import { useSyncExternalStore } from 'react';

import { useDependencies } from './dependencies';

/** False in the background and under a system prompt. */
export function useIsAppActive(): boolean {
  const { lifecycle } = useDependencies();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isActive);
}
