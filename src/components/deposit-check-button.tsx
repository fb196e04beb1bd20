import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Icon } from './ui/icon';
import { MAX_COMPACT_FONT_SCALE, Text } from './ui/text';
import { Touchable } from './ui/touchable';

/** The floating button that starts a deposit. Pair it with `hasFloatingButton` on the list. */
export function DepositCheckButton(): ReactElement {
  const router = useRouter();
  const { primary, shadow } = useColors();
  return (
    <Touchable
      onPress={() => router.push('/deposit-check')}
      style={[styles.button, { backgroundColor: primary, boxShadow: `0 6px 16px ${shadow}` }]}
    >
      <Icon name="camera-outline" color="onPrimary" />
      <Text variant="titleMedium" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        Deposit check
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.list,
  },
});
