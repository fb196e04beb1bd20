import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useAmountMask } from '@/components/ui/amount-mask';
import { FigureText } from '@/components/ui/amount-text';
import { computeChartGeometry, type ChartPoint, type PlottedPoint } from '@/domain/balance-chart';
import { formatDate } from '@/domain/dates';
import { formatCents } from '@/domain/money';

import { useChartAccessibility } from '../hooks/use-chart-accessibility';
import { useScrubGesture, type ScrubIndex } from '../hooks/use-scrub-gesture';
import { ChartCursor } from './chart-cursor';
import { ChartPlot, PLOT_HEIGHT } from './chart-plot';

interface BalanceChartProps {
  points: readonly ChartPoint[];
  scrubIndex: ScrubIndex;
}

export function BalanceChart({ points, scrubIndex }: BalanceChartProps): ReactElement {
  const maskAmount = useAmountMask();
  const [width, setWidth] = useState(0);
  const geometry = useMemo(
    () => computeChartGeometry(points, { width, height: PLOT_HEIGHT }),
    [points, width],
  );
  const { plottedPoints, extremes } = geometry;
  const gesture = useScrubGesture(plottedPoints, scrubIndex);
  const accessibilityProps = useChartAccessibility(geometry);

  const renderExtreme = (name: string, { x, value }: PlottedPoint): ReactElement => (
    <ChartLabel
      text={`${name} ${maskAmount(formatCents(value))}`}
      offsetRatio={width > 0 ? x / width : 0}
    />
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...accessibilityProps}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={width === 0 && styles.unmeasured}
      >
        {extremes ? renderExtreme('High', extremes.high) : <ChartLabel text=" " />}
        <View>
          <ChartPlot {...geometry} />
          <ChartCursor plottedPoints={plottedPoints} scrubIndex={scrubIndex} />
        </View>
        {extremes ? (
          renderExtreme('Low', extremes.low)
        ) : (
          <ChartLabel text={describeFlatSeries(points)} />
        )}
      </View>
    </GestureDetector>
  );
}

function describeFlatSeries([firstPoint, secondPoint]: readonly ChartPoint[]): string {
  if (!firstPoint) return 'No closing balances in this range';
  const date = formatDate(firstPoint.date);
  return secondPoint ? `Unchanged since ${date}` : `One closing balance, on ${date}`;
}

interface ChartLabelProps {
  text: string;
  /** 0 aligns the label with the plot's left edge and 1 with its right, so it is never clipped. */
  offsetRatio?: number;
}

function ChartLabel({ text, offsetRatio = 0.5 }: ChartLabelProps): ReactElement {
  return (
    <View style={styles.labelRow}>
      <View style={{ flexGrow: offsetRatio }} />
      <FigureText variant="notice" color="onSurfaceVariant" style={styles.label}>
        {text}
      </FigureText>
      <View style={{ flexGrow: 1 - offsetRatio }} />
    </View>
  );
}

const styles = StyleSheet.create({
  unmeasured: { opacity: 0 },
  labelRow: { flexDirection: 'row', paddingVertical: 2 },
  label: { flexShrink: 1 },
});
