import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { ThemeProvider } from '@/components/theme-provider';
import { useDeviceConnectivity } from '@/queries/use-device-connectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadPreferences } from '@/store/preferences';
import { fontAssets } from '@/theme/fonts';

export default function RootLayout(): ReactElement | null {
  const dispatch = useAppDispatch();
  const [areFontsLoaded] = useFonts(fontAssets);
  const status = useAppSelector((state) => state.session.status);
  useDeviceConnectivity();
  useEffect(() => void dispatch(loadPreferences()), [dispatch]);

  if (!areFontsLoaded) return null;
  return (
    <ThemeProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'active'}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="second-factor" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
