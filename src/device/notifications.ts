import type { Subscribe } from './subscription';

export interface LocalNotification {
  /** A later notification with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** Resolves with whether alerts are allowed. The system prompts only while it may still ask. */
  requestPermission(): Promise<boolean>;
  /** Shows nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  subscribeToPress: Subscribe<void>;
}
