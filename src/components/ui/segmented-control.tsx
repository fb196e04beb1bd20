import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '@/device/dependencies';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Text } from './text';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const { haptics } = useDependencies();
  const trackColors = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.outlineVariant,
  };
  const selectedColors = {
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  };

  function selectOption(option: Option<Value>): void {
    haptics.playSelection();
    onChange(option.value);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      <View style={[styles.track, trackColors]} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            {/* A view that Android flattens has lost its radius when it gets a background. */}
            <View collapsable={false} style={[styles.pill, isSelected && selectedColors]}>
              <Text
                variant="labelLarge"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  // The track is drawn slimmer than the segments' touch targets.
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: 7 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.pill },
});
