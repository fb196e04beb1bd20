import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useDependencies } from '@/device/dependencies';
import { spacing } from '@/theme/metrics';

import { useAdvisorSettings } from '../hooks/use-advisor-settings';
import { SwitchRow } from './switch-row';

/** The setting also controls the server's mail, so it can be on without the phone's permission. */
export function NotificationRow({ onError }: { onError: (error: Error) => void }): ReactElement {
  const { linking, notifications } = useDependencies();
  const { settings, saveSettings } = useAdvisorSettings(onError);
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: () => refetchPermission(),
    onError,
  });
  const isOn = settings.depositNotificationsEnabled;
  const isBlocked = isOn && permission !== undefined && permission !== 'granted';

  function changeSetting(shouldEnable: boolean): void {
    saveSettings({ depositNotificationsEnabled: shouldEnable });
    if (shouldEnable) requestPermission();
  }

  function allowNotifications(): void {
    if (permission === 'denied') linking.openSettings().catch(onError);
    else requestPermission();
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title="Deposit status"
        description={isBlocked ? 'By email only' : 'Notify me when it changes'}
        isOn={isOn}
        onChange={changeSetting}
      />
      {isBlocked && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            message="Notifications are off on this phone."
            action={{ label: 'Allow', onPress: allowNotifications }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
