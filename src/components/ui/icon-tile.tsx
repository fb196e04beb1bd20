import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { tones, type Tone } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** The size for an empty state or the top of a detail screen. */
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isLarge = false }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor }]}>
      <Icon name={icon} size={isLarge ? 32 : 22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  largeTile: { width: 64, height: 64, borderRadius: radii.card },
});
