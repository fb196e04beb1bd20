import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText } from '@/components/ui/text';
import { useDependencies } from '@/device/dependencies';
import { MOTION_DURATION_MS, radii } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  disabled?: boolean;
  /** Ignores presses while a change is being saved. */
  isPending?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { icon, title, description, isOn, disabled, isPending, onChange } = props;
  const colors = useColors();
  const { haptics } = useDependencies();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  const offColor = disabled ? colors.outlineVariant : colors.outline;

  function toggleSwitch(): void {
    if (isPending) return;
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-busy={isPending}
      title={title}
      disabled={disabled}
      onPress={toggleSwitch}
      leading={<IconTile icon={icon} />}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.primary : offColor }]}>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.surface }, thumbStyle]} />
        </View>
      }
    >
      <SecondaryText>{description}</SecondaryText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
