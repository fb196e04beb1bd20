import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartGeometry } from '@/domain/balance-chart';
import { useColors } from '@/theme/themes';

export const PLOT_HEIGHT = 104;

/** The balance line over a dotted baseline at the first value. A single point is a dot. */
export function ChartPlot({ plottedPoints, linePath, areaPath }: ChartGeometry): ReactElement {
  const { primary, outline } = useColors();
  const gradientId = useId();
  const [firstPoint, secondPoint] = plottedPoints;
  const baselineY = firstPoint?.y ?? PLOT_HEIGHT / 2;
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={primary} stopOpacity={0.2} />
          <Stop offset={1} stopColor={primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Line x1={0} x2="100%" y1={baselineY} y2={baselineY} stroke={outline} strokeDasharray="2 4" />
      {secondPoint && (
        <>
          <Path d={areaPath} fill={`url(#${gradientId})`} />
          <Path
            d={linePath}
            fill="none"
            stroke={primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      {firstPoint && !secondPoint && (
        <Circle cx={firstPoint.x} cy={firstPoint.y} r={5} fill={primary} />
      )}
    </Svg>
  );
}
