import { openSettings, openURL } from 'expo-linking';

import type { Linking } from '../linking';

export function createNativeLinking(): Linking {
  return {
    async openUrl(url) {
      await openURL(url);
    },
    openSettings,
  };
}
