import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PercentChangeText } from '@/components/ui/amount-text';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionButton } from '@/components/ui/buttons';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { computeChange, type BalanceSeries } from '@/domain/balance-chart';
import { formatDate } from '@/domain/dates';
import { spacing } from '@/theme/metrics';

interface PerformanceSheetProps {
  series: BalanceSeries;
  onDismiss: () => void;
}

export function PerformanceSheet({ series, onDismiss }: PerformanceSheetProps): ReactElement {
  const firstPoint = series.points[0];
  const lastPoint = series.points.at(-1);
  return (
    <BottomSheet title="Change and return" onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        {firstPoint && lastPoint && (
          <Text color="onSurfaceVariant">
            {`Closing totals, ${formatDate(firstPoint.date)} to ${formatDate(lastPoint.date)}`}
          </Text>
        )}
        <ListGroup>
          <Explanation
            title="Change, including deposits"
            percent={computeChange(series.points)?.percent ?? null}
            definition="How far the account’s value moved, for any reason. A deposit raises it and a withdrawal lowers it."
            unknownReason="There is no percentage because the account started at or below zero."
          />
          <Explanation
            title="Return, net of deposits"
            percent={series.netReturnPercent}
            definition="How the investments did, time-weighted. Deposits, withdrawals and transfers are left out; dividends, interest and fees count."
            unknownReason="It can’t be worked out here: the range has a balance at or below zero, a transfer of unknown value or an unclassified transaction."
          />
        </ListGroup>
        <ActionButton label="Done" mode="contained-tonal" onPress={onDismiss} />
      </ScrollView>
    </BottomSheet>
  );
}

interface ExplanationProps {
  title: string;
  percent: number | null;
  definition: string;
  /** Shown when `percent` is null. */
  unknownReason: string;
}

function Explanation({
  title,
  percent,
  definition,
  unknownReason,
}: ExplanationProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View accessible style={styles.explanation}>
      <View style={!isSingleColumn && styles.titleRow}>
        <Text variant="titleMedium" style={!isSingleColumn && styles.title}>
          {title}
        </Text>
        <PercentChangeText variant="titleMedium" percent={percent} />
      </View>
      <Text color="onSurfaceVariant">{definition}</Text>
      {percent === null && <Text>{unknownReason}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  explanation: { gap: spacing.xs, padding: spacing.md },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
});
