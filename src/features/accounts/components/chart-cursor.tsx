import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import type { PlottedPoint } from '@/domain/balance-chart';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import type { ScrubIndex } from '../hooks/use-scrub-gesture';

const MARKER_SIZE = 15;

interface ChartCursorProps {
  plottedPoints: readonly PlottedPoint[];
  scrubIndex: ScrubIndex;
}

/** The line and marker at the scrubbed point. They move on the UI thread. */
export function ChartCursor({ plottedPoints, scrubIndex }: ChartCursorProps): ReactElement {
  const colors = useColors();
  const point = useDerivedValue(() => {
    const index = scrubIndex.get();
    return index === null ? undefined : plottedPoints[index];
  });
  const lineStyle = useAnimatedStyle(() => ({
    opacity: point.get() ? 1 : 0,
    transform: [{ translateX: point.get()?.x ?? 0 }],
  }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: point.get()?.y ?? 0 }],
  }));
  const markerColors = { backgroundColor: colors.primary, borderColor: colors.surface };
  return (
    <Animated.View style={[styles.line, { backgroundColor: colors.outline }, lineStyle]}>
      <Animated.View style={[styles.marker, markerColors, markerStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, left: -0.5, width: 1, alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
