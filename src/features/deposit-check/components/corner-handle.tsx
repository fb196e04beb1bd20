import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Point } from '@/domain/check-detection';
import { radii, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const DOT_SIZE = 22;
const STEP_DISTANCE = 4;

const SCREEN_READER_ACTIONS = [
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -STEP_DISTANCE } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: STEP_DISTANCE } },
  { name: 'moveLeft', label: 'Move left', offset: { x: -STEP_DISTANCE, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: STEP_DISTANCE, y: 0 } },
];

/** Positions and offsets are in points. An offset is measured from where the drag began. */
interface CornerHandleProps {
  label: string;
  position: Point;
  onDrag: (offset: Point) => void;
  /** Called at the end of a drag, and for each screen reader action. */
  onMove: (offset: Point) => void;
}

export function CornerHandle({ label, position, onDrag, onMove }: CornerHandleProps): ReactElement {
  const { primary, onSurface } = useColors();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    // Activates before the enclosing scroll view can.
    .minDistance(1)
    .onUpdate((event) => onDrag({ x: event.translationX, y: event.translationY }))
    .onEnd((event) => onMove({ x: event.translationX, y: event.translationY }));

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={SCREEN_READER_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => {
          const action = SCREEN_READER_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
          if (action) onMove(action.offset);
        }}
        style={[styles.handle, { left: position.x, top: position.y }]}
      >
        <View style={[styles.dot, { backgroundColor: primary, borderColor: onSurface }]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 3, borderRadius: radii.pill },
});
