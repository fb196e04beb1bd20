import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications } from '../notifications';

const CHANNEL_ID = 'deposit-status';

/** Android shows neither its permission prompt nor a notification until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deposit status',
    importance: AndroidImportance.HIGH,
  });
}

export function createNativeNotifications(): Notifications {
  // Without a handler the system drops a notification while the app is open.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { canAskAgain, granted, status } = await getPermissionsAsync();
      if (status === 'granted') return 'granted';
      // On Android `granted` ignores the app's switch in the phone's settings.
      return canAskAgain && !granted ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      await createAndroidChannel();
      await requestPermissionsAsync();
    },
    async showNotification({ id, title, body }) {
      await createAndroidChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissNotifications: dismissAllNotificationsAsync,
    subscribeToPress(listener) {
      const subscription = addNotificationResponseReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
