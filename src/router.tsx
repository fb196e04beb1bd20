import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

/** Kept apart from the entry's side effects, so that Fast Refresh can replace it. */
export function Router(): ReactElement {
  return <ExpoRoot context={require.context('./app', true, /\.tsx?$/)} />;
}
