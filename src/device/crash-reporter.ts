/** Uncaught errors are reported without a call. */
export interface CrashReporter {
  reportError(error: unknown): void;
}
