import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Section } from './headings';
import { useSheetRegistration } from './sheet-host';
import { useAndroidBack } from './use-android-back';
import { useAnnouncement } from './use-announcement';

const DISMISS_DRAG_DISTANCE = 80;
const TIMING = { duration: MOTION_DURATION_MS };

interface BottomSheetProps {
  title: string;
  /** Shown at the end of the title. */
  accessory?: ReactNode;
  /** Takes all the available height, for a list that scrolls. */
  isFullHeight?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A sheet that is open while it is mounted. It renders in a portal, not a native modal, so the
 * lock screen and the privacy cover stay above it.
 */
export function BottomSheet({
  title,
  accessory,
  isFullHeight = false,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  useSheetRegistration();
  useAnnouncement(title);
  useAndroidBack(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, TIMING));
  }, [offset]);

  const slideOut = (): void => {
    'worklet';
    offset.set(withTiming(height, TIMING, () => scheduleOnRN(onDismiss)));
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) slideOut();
      else offset.set(withTiming(0, TIMING));
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <Pressable
            role="button"
            aria-label="Close"
            onPress={slideOut}
            style={[styles.fill, { backgroundColor: colors.backdrop }]}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + spacing.xs }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
                <Section title={title} accessory={accessory} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
  },
});
