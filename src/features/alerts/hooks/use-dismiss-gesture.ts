import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, spacing } from '@/theme/metrics';

const DISMISS_DRAG_DISTANCE = 110;
const TIMING = { duration: MOTION_DURATION_MS };

/** A row still mounted this long after its dismissal was not saved, so it slides back. */
const RETURN_DELAY_MS = 800;

interface DismissGesture {
  gesture: PanGesture;
  rowStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  isOffsetZero: () => boolean;
}

/** A swipe to the left that slides a row out, then calls `onDismiss`. */
export function useDismissGesture(onDismiss: () => void): DismissGesture {
  const { width } = useWindowDimensions();
  const offset = useSharedValue(0);

  const finishSwipe = (): void => {
    onDismiss();
    offset.set(withDelay(RETURN_DELAY_MS, withTiming(0, TIMING)));
  };

  const gesture = Gesture.Pan()
    .activeOffsetX(-spacing.md)
    .failOffsetY([-spacing.md, spacing.md])
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX < -DISMISS_DRAG_DISTANCE) {
        offset.set(withTiming(-width, TIMING, () => scheduleOnRN(finishSwipe)));
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  return {
    gesture,
    rowStyle: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
    backdropStyle: useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 })),
    isOffsetZero: () => offset.get() === 0,
  };
}
