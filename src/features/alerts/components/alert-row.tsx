import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useFreeTextMask } from '@/components/ui/amount-mask';
import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText, Text } from '@/components/ui/text';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import { useMaxLineCount } from '@/components/ui/use-max-line-count';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import type { AlertItem } from '../alert-items';
import { useDismissGesture } from '../hooks/use-dismiss-gesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'dismiss', label: 'Dismiss' }];

interface AlertRowProps {
  item: AlertItem;
  onDismiss: () => void;
}

export function AlertRow({ item, onDismiss }: AlertRowProps): ReactElement {
  const router = useRouter();
  const isNarrow = useIsNarrowWindow();
  const maxLineCount = useMaxLineCount(2);
  const { primary, surface } = useColors();
  const { gesture, rowStyle, backdropStyle, isOffsetZero } = useDismissGesture(onDismiss);
  const maskFreeText = useFreeTextMask();
  const { figure, reason } = item;
  const details = reason ? [maskFreeText(reason), ...item.details] : item.details;

  function openAlert(): void {
    // A mouse drag ends in a click, because the row moves with the pointer.
    if (isOffsetZero()) router.push(item.href);
  }

  return (
    <View style={styles.frame}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, { backgroundColor: primary }, backdropStyle]}
      >
        <Icon name="check" size={20} color="onPrimary" />
        <Text variant="titleSmall" color="onPrimary">
          Dismiss
        </Text>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: surface }, rowStyle]}>
          <ListRow
            leading={!isNarrow && <IconTile icon={item.icon} tone={item.tone} />}
            title={item.title}
            values={
              figure && (
                <>
                  <AmountText cents={figure.amount} />
                  {figure.caption ? <SecondaryText>{figure.caption}</SecondaryText> : null}
                </>
              )
            }
            hasChevron={!figure}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={onDismiss}
            onPress={openAlert}
          >
            <Text variant="labelMedium" numberOfLines={maxLineCount}>
              {item.clientName}
            </Text>
            <SecondaryText numberOfLines={maxLineCount}>{details.join(' · ')}</SecondaryText>
          </ListRow>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  // One point less than the card's radius, to fit inside its border.
  frame: { borderRadius: radii.list - 1, overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
