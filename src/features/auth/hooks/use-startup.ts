import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useDependencies } from '@/device/dependencies';
import { useAppDispatch } from '@/store/hooks';
import { loadPreferences } from '@/store/preferences';
import { restoreSession } from '@/store/session-lifecycle';
import { fontAssets } from '@/theme/fonts';

/** Loads fonts, preferences and the stored session, then hides the splash screen and returns true. */
export function useStartup(): boolean {
  const dispatch = useAppDispatch();
  const { crashReporter, screenPrivacy } = useDependencies();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = isStateRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.all([
      dispatch(restoreSession()),
      dispatch(loadPreferences()).catch(crashReporter.reportError),
      screenPrivacy.enableProtection().catch(crashReporter.reportError),
    ]).finally(() => setIsStateRestored(true));
  }, [crashReporter, dispatch, screenPrivacy]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
