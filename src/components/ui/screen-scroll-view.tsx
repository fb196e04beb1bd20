import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

interface ScrollOptions {
  /** Enables pull-to-refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Leaves room to scroll clear of a floating button. */
  hasFloatingButton?: boolean;
}

export function useRefreshControl(
  onRefresh: ScrollOptions['onRefresh'],
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.onSurfaceVariant}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/** The scrolling body of a screen, with a gap between its children. */
export function ScreenScrollView({
  onRefresh,
  hasFloatingButton,
  contentContainerStyle,
  ...props
}: ScrollOptions & ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        hasFloatingButton ? styles.floatingButtonPadding : styles.padding,
        styles.stack,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

type ScreenListProps<Item> = ScrollOptions &
  Omit<FlashListProps<Item>, 'onRefresh'> & { ref?: Ref<FlashListRef<Item>> };

/** The virtualized body of a screen. */
export function ScreenList<Item>({
  onRefresh,
  hasFloatingButton,
  ...props
}: ScreenListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default follows a visible row when the list is filtered or sorted.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={hasFloatingButton ? styles.floatingButtonPadding : styles.padding}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.md },
  padding: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xl },
  floatingButtonPadding: {
    paddingHorizontal: sizes.gutter,
    paddingBottom: sizes.button + 2 * spacing.lg,
  },
});
