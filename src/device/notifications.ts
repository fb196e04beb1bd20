import type { Subscribe } from './subscription';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}

/** "denied" means that only the phone's settings can still grant it. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** The system prompts only while the permission is undetermined. */
  requestPermission(): Promise<void>;
  /** Shows nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the app's delivered notifications from the system's list. */
  dismissNotifications(): Promise<void>;
  subscribeToPress: Subscribe<void>;
}
