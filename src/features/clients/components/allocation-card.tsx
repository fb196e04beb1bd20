import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/api/errors';
import { FigureText } from '@/components/ui/amount-text';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { SecondaryText, Text } from '@/components/ui/text';
import { computeAllocation, type CombinedHoldings } from '@/domain/combined-holdings';
import { formatPercent } from '@/domain/numbers';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { AllocationSkeleton } from './skeletons';

interface AllocationCardProps {
  holdings: CombinedHoldings | undefined;
  error: Error | null;
  onRetry: () => void;
}

export function AllocationCard({ holdings, error, onRetry }: AllocationCardProps): ReactElement {
  const isUnreachable = hasErrorCode(error, 'unreachable');
  const retryAction = { label: 'Try again', onPress: onRetry };
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleLarge">
        Combined holdings
      </Text>
      {error !== null && !isUnreachable && (
        <Banner
          tone="error"
          message={holdings ? 'Couldn’t refresh holdings.' : 'Couldn’t load holdings.'}
          action={retryAction}
        />
      )}
      {!holdings && isUnreachable && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Not saved on this phone."
          action={retryAction}
        />
      )}
      {!holdings && error === null && <AllocationSkeleton />}
      {holdings && <AllocationBar holdings={holdings} />}
    </Card>
  );
}

function AllocationBar({ holdings }: { holdings: CombinedHoldings }): ReactElement {
  const { primary, secondary, tertiary, outline } = useColors();
  const seriesColors = [primary, secondary, tertiary];
  const segments = computeAllocation(holdings).map(({ label, percent }, index) => ({
    label: label ?? 'Other',
    percent,
    backgroundColor: label === null ? outline : seriesColors[index],
  }));
  if (segments.length === 0) return <Text color="onSurfaceVariant">No assets to show.</Text>;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ label, percent, backgroundColor }) => (
          <View key={label} style={[styles.segment, { flexGrow: percent, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, percent, backgroundColor }) => (
          <View key={label} accessible style={styles.legendItem}>
            <View style={styles.legendLabel}>
              <View style={[styles.swatch, { backgroundColor }]} />
              <SecondaryText>{label}</SecondaryText>
            </View>
            <FigureText variant="titleLarge">
              {formatPercent(percent, { fractionDigits: 1 })}
            </FigureText>
          </View>
        ))}
      </View>
      {holdings.grossValue > holdings.totalValue && (
        <SecondaryText>Share of long positions and cash.</SecondaryText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
  segment: { minWidth: 2, height: 10 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  legendItem: { flexGrow: 1 },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
