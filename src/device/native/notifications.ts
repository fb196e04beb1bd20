import type { Notifications } from '../notifications';

export function createNativeNotifications(): Notifications {
  return null;
}
