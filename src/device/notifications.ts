export type Notifications = unknown;
