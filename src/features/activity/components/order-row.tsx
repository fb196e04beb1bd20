import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { formatShortDate, formatTime } from '@/domain/dates';
import { computeFillPercent, isOpenOrder } from '@/domain/orders';

import { useOrderFigures } from '../hooks/use-order-figures';
import { OrderStatusBadge } from './order-status-badge';

export function OrderRow({ order }: { order: Schemas['Order'] }): ReactElement {
  const router = useRouter();
  const { id: orderId, accountId, placedAt } = order;
  const { instruction, terms, fill } = useOrderFigures(order);
  const fillPercent = computeFillPercent(order);
  return (
    <ListRow
      leading={
        <IconTile icon={order.side === 'Buy' ? 'plus-circle-outline' : 'minus-circle-outline'} />
      }
      title={instruction}
      // Open orders are not under a day heading.
      subtitle={`${terms} · ${isOpenOrder(order) ? formatShortDate(placedAt) : formatTime(placedAt)}`}
      values={
        <>
          <OrderStatusBadge status={order.status} />
          {fillPercent > 0 && fillPercent < 100 && <SecondaryText>{fill}</SecondaryText>}
        </>
      }
      onPress={() =>
        router.push({
          pathname: '/accounts/[accountId]/orders/[orderId]',
          params: { accountId, orderId },
        })
      }
    />
  );
}
