import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { useAmountMask } from '@/components/ui/amount-mask';
import type { ChartGeometry, ChartPoint } from '@/domain/balance-chart';
import { formatDate } from '@/domain/dates';
import { formatCents } from '@/domain/money';

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props that give a screen reader a summary of the chart, and a step to each of its points. */
export function useChartAccessibility({ plottedPoints, extremes }: ChartGeometry): ViewProps {
  const maskAmount = useAmountMask();
  const [steppedIndex, setSteppedIndex] = useState(Infinity);
  const index = Math.min(steppedIndex, plottedPoints.length - 1);
  const firstPoint = plottedPoints[0];
  const currentPoint = plottedPoints[index];
  if (!firstPoint || !currentPoint) return {};

  const describePoint = ({ date, value }: ChartPoint): string =>
    `${maskAmount(formatCents(value))} on ${formatDate(date)}`;
  const extremesSummary = extremes
    ? `High ${describePoint(extremes.high)}. Low ${describePoint(extremes.low)}.`
    : 'No change.';
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': `Balance chart. Starts at ${describePoint(firstPoint)}. ${extremesSummary}`,
    'aria-valuetext': describePoint(currentPoint),
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      setSteppedIndex(nativeEvent.actionName === 'increment' ? index + 1 : Math.max(0, index - 1)),
  };
}
