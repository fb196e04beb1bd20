import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useDependencies } from '@/device/dependencies';
import { spacing } from '@/theme/metrics';

import { useAdvisorSettings } from '../hooks/use-advisor-settings';
import { SwitchRow } from './switch-row';

export function NotificationRow({ onError }: { onError: (error: Error) => void }): ReactElement {
  const { linking, notifications } = useDependencies();
  const { settings, saveSettings } = useAdvisorSettings(onError);
  const permission = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess(isAllowed) {
      if (isAllowed) saveSettings({ depositNotificationsEnabled: true });
    },
    onError,
  });

  function changeSetting(shouldEnable: boolean): void {
    if (shouldEnable) permission.mutate();
    else saveSettings({ depositNotificationsEnabled: false });
  }

  function openPhoneSettings(): void {
    permission.reset();
    linking.openSettings().catch(onError);
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title="Deposit status"
        description="Notify me when it changes"
        isOn={settings.depositNotificationsEnabled}
        isPending={permission.isPending}
        onChange={changeSetting}
      />
      {permission.data === false && (
        <View style={styles.banner}>
          <Banner
            tone="warning"
            icon="bell-off-outline"
            message="This phone blocks Repbook’s notifications."
            action={{ label: 'Allow', onPress: openPhoneSettings }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
