import { useIsFocused } from 'expo-router';

import { useIsAppActive } from '@/device/use-is-app-active';

/** False on another tab, under another screen, and while the app is in the background. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
