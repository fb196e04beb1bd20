import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AccountRecordScreen, RecordSummaryCard } from '@/components/account-record-screen';
import { FigureText } from '@/components/ui/amount-text';
import { ListGroup } from '@/components/ui/list-group';
import { DetailRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { formatDate, formatTime } from '@/domain/dates';
import { computeFillPercent } from '@/domain/orders';
import { useLoadedOlderRow } from '@/queries/older-rows';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { OrderStatusBadge } from './components/order-status-badge';
import { useOrderFigures } from './hooks/use-order-figures';

interface OrderScreenProps {
  accountId: string;
  orderId: string;
}

export function OrderScreen({ accountId, orderId }: OrderScreenProps): ReactElement {
  const olderOrder = useLoadedOlderRow('orders', accountId, orderId);
  return (
    <AccountRecordScreen
      accountId={accountId}
      title="Order detail"
      findRecord={({ orders }) => orders.find(({ id }) => id === orderId) ?? olderOrder}
      notFoundMessage="Go back and look for it under Orders."
    >
      {(order) => <OrderDetails order={order} />}
    </AccountRecordScreen>
  );
}

function OrderDetails({ order }: { order: Schemas['Order'] }): ReactElement {
  const { instruction, fill, quantity, limitPrice, stopPrice } = useOrderFigures(order);
  return (
    <>
      <RecordSummaryCard>
        <Text variant="headlineSmall" align="center">
          {instruction}
        </Text>
        <OrderStatusBadge status={order.status} />
        <FillProgress label={fill} percent={computeFillPercent(order)} />
      </RecordSummaryCard>
      <ListGroup>
        <DetailRow label="Order type" value={order.orderType} />
        {stopPrice !== null && <DetailRow label="Stop price" value={stopPrice} />}
        {limitPrice !== null && <DetailRow label="Limit price" value={limitPrice} />}
        <DetailRow label="Quantity" value={quantity} />
        <DetailRow
          label="Placed"
          value={`${formatDate(order.placedAt)} at ${formatTime(order.placedAt)}`}
        />
      </ListGroup>
    </>
  );
}

function FillProgress({ label, percent }: { label: string; percent: number }): ReactElement {
  const colors = useColors();
  const backgroundColor = percent === 100 ? colors.gain : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
      </View>
      <View style={styles.labels}>
        <FigureText variant="bodyMedium" color="onSurfaceVariant">
          {label}
        </FigureText>
        <FigureText variant="titleSmall">{`${percent}%`}</FigureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
  bar: { height: spacing.sm, borderRadius: radii.pill },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
