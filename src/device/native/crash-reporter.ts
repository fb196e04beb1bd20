import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';

import { scrubCrashReport } from '@/domain/crash-report';

import type { CrashReporter } from '../crash-reporter';

export function createNativeCrashReporter(): CrashReporter {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return { reportError: () => {} };

  // Trace and replay sample rates are omitted: even 0 installs their integrations.
  init({
    dsn,
    release: `repbook@${Constants.expoConfig?.version}`,
    // Native crash reports would bypass beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend(event, hint) {
      hint.attachments = [];
      return scrubCrashReport(event);
    },
  });
  return { reportError: (error) => void captureException(error) };
}
