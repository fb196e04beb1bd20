import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { ChangeText, MainAmountText, PercentChangeText } from '@/components/ui/amount-text';
import { Overline } from '@/components/ui/headings';
import { Icon } from '@/components/ui/icon';
import { SecondaryText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { useMaxLineCount } from '@/components/ui/use-max-line-count';
import { computeChange, type BalanceSeries } from '@/domain/balance-chart';
import { formatAsOf, formatDate } from '@/domain/dates';
import { parseCents } from '@/domain/money';
import { sizes, spacing } from '@/theme/metrics';

import type { ScrubIndex } from '../hooks/use-scrub-gesture';
import { useScrubbedIndex } from '../hooks/use-scrubbed-index';

interface BalanceReadoutProps {
  clientName: string;
  balance: Schemas['Balance'];
  series: BalanceSeries;
  scrubIndex: ScrubIndex;
  onExplain: () => void;
}

/** The total, or the scrubbed day's close. It is the only component that scrubbing renders. */
export function BalanceReadout({
  clientName,
  balance,
  series,
  scrubIndex,
  onExplain,
}: BalanceReadoutProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const maxLineCount = useMaxLineCount(1);
  const [idleHeight, setIdleHeight] = useState<number>();
  const index = useScrubbedIndex(scrubIndex);
  const point = index === null ? undefined : series.points[index];
  const change = computeChange(series.points, index ?? undefined);
  return (
    // A scrubbed amount of another length can wrap or scale, which must not move the chart.
    <View
      style={point && { height: idleHeight }}
      onLayout={({ nativeEvent }) => setIdleHeight(nativeEvent.layout.height)}
    >
      <View accessible testID="balance-readout">
        <View style={!isSingleColumn && styles.row}>
          <Overline numberOfLines={maxLineCount} style={!isSingleColumn && styles.fill}>
            {clientName}
          </Overline>
          <Text
            variant={point ? 'labelSmall' : 'notice'}
            color={point ? 'primary' : 'onSurfaceVariant'}
          >
            {point ? formatDate(point.date) : `As of ${formatAsOf(balance.asOf)}`}
          </Text>
        </View>
        <MainAmountText cents={point ? point.value : parseCents(balance.total)} />
      </View>
      {change ? (
        <Touchable
          accessibilityHint="Explains change and return"
          onPress={onExplain}
          style={styles.performance}
        >
          <SecondaryText>
            <ChangeText {...change} /> includes deposits
          </SecondaryText>
          <View style={styles.row}>
            <SecondaryText style={styles.shrink}>
              <PercentChangeText variant="labelMedium" percent={series.netReturnPercent} />
              {` return net of deposits, ${series.periodLabel}`}
            </SecondaryText>
            <Icon name="information-outline" size={16} color="primary" />
          </View>
        </Touchable>
      ) : (
        <View style={styles.performance}>
          <SecondaryText>Not enough history to show a change.</SecondaryText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  performance: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    marginTop: -spacing.xs,
  },
});
