import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Text } from './text';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\d]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function InitialsAvatar({ name }: { name: string }): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: useColors().primaryContainer }]}>
      <Text variant="titleSmall" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
