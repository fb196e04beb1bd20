import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { use, useState, type ReactElement, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type RefreshControlProps,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { BottomInsetContext } from './bottom-inset-context';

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

/** Extends a scroll view beneath the home indicator, and lets its content scroll clear of it. */
function useBottomStyles(hasFloatingButton = false): { frame: ViewStyle; content: ViewStyle } {
  const bottomInset = use(BottomInsetContext);
  const endPadding = hasFloatingButton ? sizes.button + 2 * spacing.lg : spacing.xl;
  return {
    frame: { marginBottom: -bottomInset },
    content: { paddingBottom: bottomInset + endPadding },
  };
}

/** The scrolling body of a screen, with a gap between its children. */
export function ScreenScrollView({
  onRefresh,
  hasFloatingButton,
  contentContainerStyle,
  ...props
}: ScrollOptions & ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const bottomStyles = useBottomStyles(hasFloatingButton);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={bottomStyles.frame}
      contentContainerStyle={[
        styles.content,
        styles.stack,
        contentContainerStyle,
        bottomStyles.content,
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
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const bottomStyles = useBottomStyles(hasFloatingButton);
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default follows a visible row when the list is filtered or sorted.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(onRefresh)}
      style={bottomStyles.frame}
      contentContainerStyle={[styles.content, contentContainerStyle, bottomStyles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: spacing.md },
  content: { paddingHorizontal: sizes.gutter },
});
