import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifications } from '@/device/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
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

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue(response as never);

  expect(await createNativeNotifications().getPermission()).toBe(expected);
});
