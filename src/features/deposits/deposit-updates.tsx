import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';

import { useDependencies } from '@/device/dependencies';
import { useRecentDeposits } from '@/queries/deposits';
import { useImageRetention } from '@/queries/image-retention';
import { useDepositSocket } from '@/queries/use-deposit-socket';
import { useAdvisor } from '@/store/session';

import { createDepositNotifier } from './deposit-notifier';

/** Follows the advisor's deposits on every screen while the session is active. */
export function DepositUpdates(): null {
  const dependencies = useDependencies();
  const { crashReporter, notifications } = dependencies;
  const router = useRouter();
  const { id: advisorId, depositNotificationsEnabled } = useAdvisor();
  const deposits = useRecentDeposits().data?.items;
  const notifier = useMemo(
    () => createDepositNotifier(dependencies, advisorId),
    [dependencies, advisorId],
  );

  useImageRetention();

  useDepositSocket((event) => {
    if (!depositNotificationsEnabled) return;
    // Just after a submission, the reason for the system's prompt is plain.
    if (event.status === 'Submitted') {
      notifications.requestPermission().catch(crashReporter.reportError);
    }
    notifier.notifyStatus(event);
  });

  useEffect(() => {
    if (!deposits) return;
    notifier
      .takeChangedDeposits(deposits)
      .then((changedDeposits) => {
        if (depositNotificationsEnabled) changedDeposits.forEach(notifier.notifyStatus);
      })
      .catch(crashReporter.reportError);
  }, [crashReporter, depositNotificationsEnabled, deposits, notifier]);

  useEffect(
    () => notifications.subscribeToPress(() => router.navigate('/deposits')),
    [notifications, router],
  );

  return null;
}
