import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone, icon }: StatusBadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="labelSmall" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
