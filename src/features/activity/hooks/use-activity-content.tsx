import { useEffect, useMemo, useState } from 'react';

import type { TabContent } from '@/components/ui/tabbed-list';
import type { ActivityCriteria } from '@/domain/activity';
import { resolveDateFilter } from '@/domain/date-ranges';
import { formatIsoDate } from '@/domain/dates';
import { useAccountSnapshot } from '@/queries/account-snapshots';
import { useActivityRows } from '@/queries/activity';
import { useOrderRows } from '@/queries/orders';

import { ActivityFooter } from '../components/activity-footer';
import { FilterBar } from '../components/filter-bar';
import { buildActivityTabRows, buildOrderTabRows } from '../components/grouped-rows';
import { SegmentTabs } from '../components/segment-tabs';
import { useActivityFilters } from './use-activity-filters';

/** The Activity tab of an account's list: its segments, filters, rows and pagination. */
export function useActivityContent(
  accountId: string,
  requestedSegment: string | undefined,
): TabContent {
  const snapshot = useAccountSnapshot(accountId).data;
  const filters = useActivityFilters(requestedSegment);
  const { segment, dateFilter, kind, orderType } = filters;
  const [today] = useState(() => formatIsoDate(Date.now()));
  const isOrders = segment === 'orders';

  const criteria = useMemo(() => {
    const status: ActivityCriteria['status'] = segment === 'pending' ? 'Pending' : 'Settled';
    return { range: resolveDateFilter(dateFilter, today), status, kind, orderType };
  }, [segment, dateFilter, today, kind, orderType]);
  const activity = useActivityRows(accountId, snapshot, isOrders ? null : criteria);
  const orders = useOrderRows(accountId, snapshot, isOrders ? criteria : null);
  const { pagination } = isOrders ? orders : activity;
  const rows = useMemo(
    () => (isOrders ? buildOrderTabRows(orders.rows) : buildActivityTabRows(activity.rows)),
    [isOrders, orders.rows, activity.rows],
  );
  useEffect(() => {
    // A page of orders can have no match, and an empty list does not report its end.
    if (rows.length === 0) pagination.fetchNextPage();
  }, [rows, pagination]);
  if (!snapshot) return { rows };

  const pendingCount = snapshot.activity.filter(({ status }) => status === 'Pending').length;
  return {
    header: (
      <>
        <SegmentTabs value={segment} pendingCount={pendingCount} onChange={filters.setSegment} />
        <FilterBar filters={filters} today={today} />
      </>
    ),
    rows,
    footer: (
      <ActivityFooter
        filters={filters}
        pagination={pagination}
        hasRows={rows.length > 0}
        cachedFrom={isOrders ? snapshot.ordersFrom : snapshot.activityFrom}
      />
    ),
    onEndReached: pagination.fetchNextPage,
    onRefresh: pagination.refetch,
  };
}
