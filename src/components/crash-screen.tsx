import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useDependencies } from '@/device/dependencies';

import { ThemeProvider } from './theme-provider';
import { EmptyState } from './ui/empty-state';
import { ScreenLayout } from './ui/screen-layout';
import { ScreenScrollView } from './ui/screen-scroll-view';

/** Replaces the root layout after a rendering error, so it provides its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useDependencies();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <ThemeProvider>
      <ScreenLayout>
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title="Something went wrong"
            message="Repbook couldn’t show this screen. Your saved drafts are still on this phone."
            action={{ label: 'Try again', onPress: retry }}
          />
        </ScreenScrollView>
      </ScreenLayout>
    </ThemeProvider>
  );
}
