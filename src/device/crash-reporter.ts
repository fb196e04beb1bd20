export type CrashReporter = unknown;
