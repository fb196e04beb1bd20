import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { getRangeBefore } from '@/domain/date-ranges';
import { filterOrders, widenToEasternDates, type OrderCriteria } from '@/domain/orders';

import { useOlderRows, type PaginatedRows } from './older-rows';

/** The matching orders of `snapshot`, then pages of older ones. Null `criteria` selects none. */
export function useOrderRows(
  accountId: string,
  snapshot: Schemas['AccountSnapshot'] | undefined,
  criteria: OrderCriteria | null,
): PaginatedRows<Schemas['Order']> {
  const olderRange =
    snapshot && criteria
      ? getRangeBefore(widenToEasternDates(criteria.range), snapshot.ordersFrom)
      : null;
  const { rows: olderRows, pagination } = useOlderRows('orders', accountId, olderRange);
  const rows = useMemo(() => {
    if (!snapshot || !criteria) return [];
    // An old order that is still open is both in the snapshot and on a page.
    const snapshotIds = new Set(snapshot.orders.map(({ id }) => id));
    const otherOrders = olderRows.filter(({ id }) => !snapshotIds.has(id));
    return filterOrders([...snapshot.orders, ...otherOrders], criteria);
  }, [snapshot, olderRows, criteria]);
  return { rows, pagination };
}
