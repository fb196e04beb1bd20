import type { Notifications } from '@/device/notifications';

export function createFakeNotifications(): Notifications {
  return null;
}
