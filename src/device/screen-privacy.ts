export type ScreenPrivacy = unknown;
