import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { GroupHeading } from '@/components/ui/headings';
import { ListCell } from '@/components/ui/list-group';
import type { TabRow } from '@/components/ui/tabbed-list';
import { groupConsecutive, type RowGroup } from '@/domain/activity';
import { formatDayHeading, formatIsoDate } from '@/domain/dates';
import { isOpenOrder } from '@/domain/orders';

import { ActivityRow } from './activity-row';
import { OrderRow } from './order-row';

/** Every other group's key is an ISO date. */
const OPEN_ORDERS_KEY = 'open';

export function buildActivityTabRows(rows: readonly Schemas['Activity'][]): TabRow[] {
  const groups = groupConsecutive(rows, (activity) => activity.tradeDate);
  return flattenGroups(groups, 'activity', (activity) => <ActivityRow activity={activity} />);
}

export function buildOrderTabRows(orders: readonly Schemas['Order'][]): TabRow[] {
  const groups = groupConsecutive(orders, (order) =>
    isOpenOrder(order) ? OPEN_ORDERS_KEY : formatIsoDate(order.placedAt),
  );
  return flattenGroups(groups, 'order', (order) => <OrderRow order={order} />);
}

function flattenGroups<Row extends { id: string }>(
  groups: RowGroup<Row>[],
  rowType: string,
  renderRow: (row: Row) => ReactElement,
): TabRow[] {
  return groups.flatMap(({ key, rows }) => [
    { key, type: 'heading', element: <RowGroupHeading groupKey={key} /> },
    ...rows.map((row, index) => ({
      key: `${rowType}:${row.id}`,
      type: rowType,
      element: (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          {renderRow(row)}
        </ListCell>
      ),
    })),
  ]);
}

/** A component, so that only the headings on screen format their date. */
function RowGroupHeading({ groupKey }: { groupKey: string }): ReactElement {
  const title = groupKey === OPEN_ORDERS_KEY ? 'Open orders' : formatDayHeading(groupKey);
  return <GroupHeading title={title} />;
}
