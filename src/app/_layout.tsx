import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ThemeProvider } from '@/components/theme-provider';
import { SessionGuard } from '@/features/auth/components/session-guard';
import { useStartup } from '@/features/auth/hooks/use-startup';
import { useDeviceConnectivity } from '@/queries/use-device-connectivity';
import { useAppSelector } from '@/store/hooks';
import { selectIsUnlockable } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useStartup();
  const isActive = useAppSelector(({ session }) => session.status === 'active');
  const isOptInPending = useAppSelector(({ session }) => session.optInReason !== null);
  const hasChallenge = useAppSelector(({ session }) => session.challenge !== null);
  const isUnlockable = useAppSelector(selectIsUnlockable);
  useDeviceConnectivity();

  if (!isReady) return null;
  return (
    <ThemeProvider>
      <SessionGuard>
        {/* The first allowed screen replaces a refused one. An animation would show the old one. */}
        <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Protected guard={isActive && !isOptInPending}>
            <Stack.Screen name="(signed-in)" />
          </Stack.Protected>
          <Stack.Protected guard={isOptInPending}>
            <Stack.Screen name="biometric-opt-in" />
          </Stack.Protected>
          <Stack.Protected guard={isUnlockable}>
            <Stack.Screen name="unlock" />
          </Stack.Protected>
          <Stack.Protected guard={!isActive}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
          <Stack.Protected guard={!isActive && hasChallenge}>
            <Stack.Screen name="second-factor" options={{ animation: 'default' }} />
          </Stack.Protected>
        </Stack>
      </SessionGuard>
    </ThemeProvider>
  );
}
