import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/card';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { selectSeries } from '@/domain/balance-chart';
import { spacing } from '@/theme/metrics';

import { BalanceChart } from './balance-chart';
import { BalanceReadout } from './balance-readout';
import { PerformanceSheet } from './performance-sheet';

const RANGES: Schemas['HistoryRange'][] = ['1M', '3M', '6M', '1Y', 'YTD'];
const RANGE_OPTIONS = RANGES.map((range) => ({ value: range, label: range }));

interface BalanceCardProps {
  clientName: string;
  snapshot: Schemas['AccountSnapshot'];
}

export function BalanceCard({ clientName, snapshot }: BalanceCardProps): ReactElement {
  const [range, setRange] = useState<Schemas['HistoryRange']>('1Y');
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const scrubIndex = useSharedValue<number | null>(null);
  const series = useMemo(() => selectSeries(snapshot, range), [snapshot, range]);
  return (
    <Card style={styles.card}>
      <BalanceReadout
        clientName={clientName}
        balance={snapshot.balance}
        series={series}
        scrubIndex={scrubIndex}
        onExplain={() => setIsExplanationOpen(true)}
      />
      <BalanceChart points={series.points} scrubIndex={scrubIndex} />
      <SegmentedControl
        label="Chart range"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      {isExplanationOpen && (
        <PerformanceSheet series={series} onDismiss={() => setIsExplanationOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: spacing.md },
});
