import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { findNearestIndex, type PlottedPoint } from '@/domain/balance-chart';

/** Under the 8 to 10 points at which a scroll view takes the touch. */
const ACTIVATION_DISTANCE = 6;
const LONG_PRESS_DURATION_MS = 200;

/** The index of the point under the finger, or null while the chart is not scrubbed. */
export type ScrubIndex = SharedValue<number | null>;

/** Scrubs after a horizontal drag or a long press. A vertical drag is left to the list. */
export function useScrubGesture(
  plottedPoints: readonly PlottedPoint[],
  scrubIndex: ScrubIndex,
): ComposedGesture {
  return useMemo(() => {
    const xCoordinates = plottedPoints.map(({ x }) => x);
    const selectPoint = ({ x }: { x: number }): void => {
      'worklet';
      scrubIndex.set(findNearestIndex(xCoordinates, x));
    };
    const clearPoint = (): void => {
      'worklet';
      scrubIndex.set(null);
    };
    const createPan = (): PanGesture =>
      Gesture.Pan()
        .enabled(xCoordinates.length > 0)
        .onStart(selectPoint)
        .onUpdate(selectPoint)
        .onEnd(clearPoint);

    return Gesture.Race(
      createPan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .withTestId('chart-drag'),
      createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    );
  }, [plottedPoints, scrubIndex]);
}
