import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from '@/device/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test('a notification shows at once, on its own channel on Android', async () => {
  await createNativeNotifications().showNotification({ id: 'DEP-1', title: 'Title', body: 'Body' });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'DEP-1',
    content: { title: 'Title', body: 'Body' },
    trigger: Platform.select({ android: { channelId: 'deposit-status' }, ios: null }),
  });
});

test('a notification shows while the app is open', async () => {
  createNativeNotifications();

  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a denied permission resolves with false', async () => {
  expect(await createNativeNotifications().requestPermission()).toBe(false);
});
