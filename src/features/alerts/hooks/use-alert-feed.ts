import { useEffect, useMemo } from 'react';

import { useAlerts, useDismissedAlertIds, useUpdateDismissedAlertIds } from '@/queries/alerts';
import type { DataQuery } from '@/queries/data-query';
import { useDepositDrafts } from '@/queries/deposit-drafts';

import { buildDraftItems, buildServerItems, type AlertItem } from '../alert-items';

const MAX_BADGE_COUNT = 99;

export interface AlertFeed {
  activeItems: AlertItem[];
  dismissedItems: AlertItem[];
}

export function useAlertFeed(): DataQuery<AlertFeed> {
  const alerts = useAlerts();
  const drafts = useDepositDrafts();
  const dismissed = useDismissedAlertIds();
  const { mutate: updateDismissedIds } = useUpdateDismissedAlertIds();

  const serverItems = useMemo(() => buildServerItems(alerts.data ?? []), [alerts.data]);
  const items = [...serverItems, ...buildDraftItems(drafts.data ?? [])];
  const dismissedIds = new Set(dismissed.data);
  const feed = {
    activeItems: items.filter(({ id }) => !dismissedIds.has(id)),
    dismissedItems: items.filter(({ id }) => dismissedIds.has(id)),
  };

  // A dismissal ends with its alert, so a margin debit that is repaid and recurs alerts again.
  useEffect(() => {
    if (!alerts.data || !drafts.data) return;
    const currentItems = [...alerts.data, ...buildDraftItems(drafts.data)];
    const currentIds = new Set(currentItems.map(({ id }) => id));
    updateDismissedIds((ids) => ids.filter((id) => currentIds.has(id)));
  }, [alerts.data, drafts.data, updateDismissedIds]);

  // A failure to read the phone's storage must not hide the server's alerts.
  const isLoaded =
    alerts.data && (drafts.data ?? drafts.error) && (dismissed.data ?? dismissed.error);
  return {
    data: isLoaded ? feed : undefined,
    dataUpdatedAt: alerts.dataUpdatedAt,
    error: alerts.error ?? drafts.error ?? dismissed.error,
    refetch: () => Promise.all([alerts.refetch(), drafts.refetch(), dismissed.refetch()]),
  };
}

/** The text of the Alerts tab's badge, or undefined when there is no alert. */
export function useAlertBadge(): string | undefined {
  const alertCount = useAlertFeed().data?.activeItems.length ?? 0;
  if (alertCount === 0) return undefined;
  return alertCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(alertCount);
}
