import { usePathname } from 'expo-router';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { UserActivityContext } from '@/components/ui/user-activity-context';
import { useIsAppActive } from '@/device/use-is-app-active';
import { MOTION_DURATION_MS } from '@/theme/metrics';

import { useActivityReporter } from '../hooks/use-activity-reporter';
import { useSessionLimits } from '../hooks/use-session-limits';
import { PrivacyCover } from './privacy-cover';

/** True from leaving the foreground until shortly after returning to it. */
export const IsCoveredContext = createContext(false);

/** Records activity, enforces the session's limits, and covers the app in the background. */
export function SessionGuard({ children }: { children: ReactNode }): ReactElement {
  const reportActivity = useActivityReporter();
  const isCovered = useIsCovered();
  const pathname = usePathname();
  useSessionLimits();

  // A screen reader activates controls without a touch, so its navigation counts as activity.
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isEnabled) reportActivity();
    });
  }, [pathname, reportActivity]);

  function observeTouch(): boolean {
    reportActivity();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={styles.fill}>
      <UserActivityContext value={reportActivity}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </UserActivityContext>
      {isCovered && <PrivacyCover />}
    </View>
  );
}

/** The cover outlasts a resume, so that a lock replaces the native screen underneath it first. */
function useIsCovered(): boolean {
  const isAppActive = useIsAppActive();
  const [isCovered, setIsCovered] = useState(!isAppActive);
  if (!isAppActive && !isCovered) setIsCovered(true);

  useEffect(() => {
    if (!isAppActive || !isCovered) return;
    const timer = setTimeout(() => setIsCovered(false), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAppActive, isCovered]);

  return isCovered;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
