import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { Icon, type IconName } from './ui/icon';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

/** Returns a `tabBarIcon` option that is filled while its tab is selected. */
export function createTabIcon(
  selectedIcon: IconName,
  icon: IconName,
): (props: { focused: boolean }) => ReactElement {
  return function TabIcon({ focused }) {
    return (
      <Icon name={focused ? selectedIcon : icon} color={focused ? 'primary' : 'onSurfaceVariant'} />
    );
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: Math.max(insets.bottom, spacing.sm),
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;

          function selectTab(): void {
            // Lists listen for this event to scroll back to the top.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={tabBarBadge ? `${title}, ${tabBarBadge}` : title}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.pill, isSelected && { backgroundColor: colors.primaryContainer }]}
              >
                {tabBarIcon?.({ focused: isSelected, color: colors.primary, size: 22 })}
                {tabBarBadge ? (
                  <View style={[styles.badge, { backgroundColor: colors.loss }]}>
                    <Text variant="labelSmall" color="onPrimary" allowFontScaling={false}>
                      {tabBarBadge}
                    </Text>
                  </View>
                ) : null}
              </View>
              <Text
                variant={isSelected ? 'labelSmall' : 'notice'}
                color={isSelected ? 'primary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    left: 28,
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.pill,
  },
  label: { lineHeight: 16 },
});
