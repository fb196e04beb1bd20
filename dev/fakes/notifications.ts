import type { LocalNotification, Notifications } from '@/device/notifications';

import { createEmitter } from './emitter';

export interface FakeNotifications extends Notifications {
  /** The advisor's answer to the system prompt. */
  isAllowed: boolean;
  permissionRequestCount: number;
  shownNotifications: LocalNotification[];
  pressNotification(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<void>();
  const notifications: FakeNotifications = {
    isAllowed: true,
    permissionRequestCount: 0,
    shownNotifications: [],
    async requestPermission() {
      notifications.permissionRequestCount += 1;
      return notifications.isAllowed;
    },
    async showNotification(notification) {
      if (notifications.isAllowed) notifications.shownNotifications.push(notification);
    },
    subscribeToPress: presses.subscribe,
    pressNotification: () => presses.emit(),
  };
  return notifications;
}
