import type { Linking } from '@/device/linking';

export interface FakeLinking extends Linking {
  openedUrls: string[];
  /** Schemes that no installed app handles, such as "tel" on a tablet. */
  unhandledSchemes: Set<string>;
}

export function createFakeLinking(): FakeLinking {
  const openedUrls: string[] = [];
  const unhandledSchemes = new Set<string>();
  return {
    openedUrls,
    unhandledSchemes,
    async openUrl(url) {
      const scheme = url.slice(0, url.indexOf(':'));
      if (unhandledSchemes.has(scheme)) throw new Error(`Unable to open URL: ${url}`);
      openedUrls.push(url);
    },
    openSettings: async () => void openedUrls.push('app-settings:'),
  };
}
