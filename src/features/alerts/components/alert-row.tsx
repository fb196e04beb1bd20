import { useRouter } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AmountText } from '@/components/ui/amount-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SecondaryText, Text } from '@/components/ui/text';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import type { AlertItem } from '../alert-items';

const DISMISS_DRAG_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'dismiss', label: 'Dismiss' }];

interface AlertRowProps {
  item: AlertItem;
  onDismiss: () => void;
}

export function AlertRow({ item, onDismiss }: AlertRowProps): ReactElement {
  const router = useRouter();
  const { primary, surface } = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { figure } = item;

  const renderDismissAction = (): ReactElement => (
    <View aria-hidden style={[styles.dismissAction, { backgroundColor: primary }]}>
      <Icon name="check" size={20} color="onPrimary" />
      <Text variant="titleSmall" color="onPrimary">
        Dismiss
      </Text>
    </View>
  );

  function finishSwipe(): void {
    onDismiss();
    // The row is still in the list if the dismissal cannot be saved.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DISMISS_DRAG_DISTANCE}
      renderRightActions={renderDismissAction}
      onSwipeableOpen={finishSwipe}
      containerStyle={styles.swipeable}
      childrenContainerStyle={{ backgroundColor: surface }}
    >
      <ListRow
        leading={<IconTile icon={item.icon} tone={item.tone} />}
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
        onPress={() => router.push(item.href)}
      >
        <Text variant="labelMedium" numberOfLines={2}>
          {item.clientName}
        </Text>
        <SecondaryText numberOfLines={2}>{item.details.filter(Boolean).join(' · ')}</SecondaryText>
      </ListRow>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // One point less than the card's radius, to fit inside its border.
  swipeable: { borderRadius: radii.list - 1 },
  dismissAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
