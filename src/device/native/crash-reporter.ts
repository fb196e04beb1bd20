import type { CrashReporter } from '../crash-reporter';

export function createNativeCrashReporter(): CrashReporter {
  return null;
}
