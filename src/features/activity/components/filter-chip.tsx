import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

interface FilterChipProps {
  /** Names the filter for a screen reader. */
  label: string;
  value: string;
  icon?: IconName;
  onPress: () => void;
}

export function FilterChip({ label, value, icon, onPress }: FilterChipProps): ReactElement {
  const { surface, outlineVariant } = useColors();
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, { backgroundColor: surface, borderColor: outlineVariant }]}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="labelMedium" style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  value: { flexShrink: 1 },
});
