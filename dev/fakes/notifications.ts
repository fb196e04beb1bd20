import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/device/notifications';

import { createEmitter } from './emitter';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The advisor's answer to the system prompt. */
  promptAnswer: NotificationPermission;
  shownNotifications: LocalNotification[];
  pressNotification(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createEmitter<void>();
  const notifications: FakeNotifications = {
    permission: 'granted',
    promptAnswer: 'granted',
    shownNotifications: [],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission !== 'undetermined') return;
      notifications.permission = notifications.promptAnswer;
    },
    async showNotification(notification) {
      if (notifications.permission !== 'granted') return;
      notifications.shownNotifications.push(notification);
    },
    async dismissNotifications() {
      notifications.shownNotifications = [];
    },
    subscribeToPress: presses.subscribe,
    pressNotification: () => presses.emit(),
  };
  return notifications;
}
