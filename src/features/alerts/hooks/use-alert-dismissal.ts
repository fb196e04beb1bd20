import { useState } from 'react';

import { useDependencies } from '@/device/dependencies';
import { useUpdateDismissedAlertIds } from '@/queries/alerts';

import type { AlertItem } from '../alert-items';

interface AlertDismissal {
  /** The items of the latest dismissal, while it can be undone. */
  undoableItems: AlertItem[];
  hasSaveFailed: boolean;
  dismissItems: (items: AlertItem[]) => void;
  restoreItems: (items: AlertItem[]) => void;
  clearUndo: () => void;
  clearFailure: () => void;
}

export function useAlertDismissal(): AlertDismissal {
  const { haptics } = useDependencies();
  const { mutate: updateDismissedIds, isError, reset } = useUpdateDismissedAlertIds();
  const [undoableItems, setUndoableItems] = useState<AlertItem[]>([]);

  function dismissItems(items: AlertItem[]): void {
    haptics.playSelection();
    updateDismissedIds((ids) => [...ids, ...items.map(({ id }) => id)], {
      onSuccess: () => setUndoableItems(items),
    });
  }

  function restoreItems(items: AlertItem[]): void {
    const restoredIds = new Set(items.map(({ id }) => id));
    setUndoableItems([]);
    updateDismissedIds((ids) => ids.filter((id) => !restoredIds.has(id)));
  }

  return {
    undoableItems,
    hasSaveFailed: isError,
    dismissItems,
    restoreItems,
    clearUndo: () => setUndoableItems([]),
    clearFailure: reset,
  };
}
