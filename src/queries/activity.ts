import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { filterActivity, type ActivityCriteria } from '@/domain/activity';
import { getRangeBefore } from '@/domain/date-ranges';

import { useOlderRows, type PaginatedRows } from './older-rows';

/** The matching rows of `snapshot`, then pages of older ones. Null `criteria` selects none. */
export function useActivityRows(
  accountId: string,
  snapshot: Schemas['AccountSnapshot'] | undefined,
  criteria: ActivityCriteria | null,
): PaginatedRows<Schemas['Activity']> {
  // The snapshot has every Pending row, whatever its date.
  const olderRange =
    snapshot && criteria?.status === 'Settled'
      ? getRangeBefore(criteria.range, snapshot.activityFrom)
      : null;
  const { rows: olderRows, pagination } = useOlderRows(
    'activity',
    accountId,
    olderRange && { ...olderRange, status: 'Settled', type: criteria?.kind },
  );
  const rows = useMemo(
    () =>
      snapshot && criteria ? filterActivity([...snapshot.activity, ...olderRows], criteria) : [],
    [snapshot, olderRows, criteria],
  );
  return { rows, pagination };
}
