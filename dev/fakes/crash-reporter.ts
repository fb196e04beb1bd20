import type { CrashReporter } from '@/device/crash-reporter';

export function createFakeCrashReporter(): CrashReporter {
  return null;
}
