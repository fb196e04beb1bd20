import type { Schemas } from '@/api/types';

import { isInRange, type DateRange } from './date-ranges';

type Activity = Schemas['Activity'];

export const ACTIVITY_KINDS: readonly Schemas['ActivityKind'][] = [
  'Trade',
  'Deposit',
  'Withdrawal',
  'Dividend',
  'Interest',
  'Fee',
  'Transfer',
  'Other',
];

export interface ActivityCriteria {
  status: Schemas['ActivityStatus'];
  range: DateRange;
  kind: Schemas['ActivityKind'] | undefined;
}

export function filterActivity(
  rows: readonly Activity[],
  { status, range, kind }: ActivityCriteria,
): Activity[] {
  return rows.filter(
    (row) =>
      row.status === status &&
      (kind === undefined || row.kind === kind) &&
      isInRange(row.tradeDate, range),
  );
}

export interface RowGroup<Row> {
  key: string;
  rows: Row[];
}

/** Groups the consecutive `rows` that have the same key. */
export function groupConsecutive<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string,
): RowGroup<Row>[] {
  const groups: RowGroup<Row>[] = [];
  for (const row of rows) {
    const key = getKey(row);
    const lastGroup = groups.at(-1);
    if (lastGroup?.key === key) lastGroup.rows.push(row);
    else groups.push({ key, rows: [row] });
  }
  return groups;
}
