import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AmountText, FigureText } from '@/components/ui/amount-text';
import { SecondaryText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { useMaxLineCount } from '@/components/ui/use-max-line-count';
import { parseOptionalCents } from '@/domain/money';
import { formatAccountShare, hasPriceMultiplier, isShort } from '@/domain/positions';
import { spacing } from '@/theme/metrics';

import { usePositionFigures } from '../hooks/use-position-figures';

interface PositionRowProps {
  position: Schemas['Position'];
  balance: Schemas['Balance'];
}

/** Three lines, each with its own figure, so that a line that wraps shifts no other figure. */
export function PositionRow({ position, balance }: PositionRowProps): ReactElement {
  const router = useRouter();
  const { id: positionId, accountId, symbol } = position;
  const { quantity, price } = usePositionFigures(position);
  const isValueTheProduct =
    position.quantity !== null && position.price !== null && !hasPriceMultiplier(position);
  const isSingleColumn = useIsSingleColumn();
  const maxLineCount = useMaxLineCount(2);
  const lineStyle = !isSingleColumn && styles.line;
  const labelStyle = !isSingleColumn && styles.label;

  function openPosition(): void {
    router.push({
      pathname: '/accounts/[accountId]/positions/[symbol]',
      params: { accountId, positionId, symbol },
    });
  }

  return (
    <Touchable onPress={openPosition} style={styles.row}>
      <View style={lineStyle}>
        <Text variant="titleMedium" style={labelStyle}>
          {symbol}
        </Text>
        <AmountText cents={parseOptionalCents(position.marketValue)} />
      </View>
      <View style={lineStyle}>
        <SecondaryText numberOfLines={maxLineCount} style={labelStyle}>
          {position.description}
        </SecondaryText>
        <AmountText variant="bodySmall" isChange cents={parseOptionalCents(position.dayChange)} />
      </View>
      <View style={lineStyle}>
        <FigureText variant="bodySmall" color="onSurfaceVariant" style={labelStyle}>
          {isValueTheProduct ? `${quantity} × ${price}` : `Qty ${quantity} · Price ${price}`}
          {isShort(position) && ' · Short'}
        </FigureText>
        <FigureText variant="bodySmall" color="onSurfaceVariant">
          {`${formatAccountShare(position, balance)} of account`}
        </FigureText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, padding: spacing.md },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
});
