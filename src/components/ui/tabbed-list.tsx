import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { ScreenList } from './screen-scroll-view';
import { SegmentedControl, type Option } from './segmented-control';

export interface TabRow {
  key: string;
  /** Rows of one type recycle each other's views. */
  type: string;
  element: ReactElement;
}

/** What one tab puts below the tabs. Only `rows` is virtualized. */
export interface TabContent {
  header?: ReactElement;
  rows: readonly TabRow[];
  footer?: ReactElement;
  onEndReached?: () => void;
  onRefresh?: () => Promise<unknown>;
}

interface TabbedListProps<Tab extends string> {
  /** Scrolls away above the tabs. */
  summary: ReactElement;
  /** Names the tabs for a screen reader. */
  label: string;
  tabs: readonly Option<Tab>[];
  contentByTab: Record<Tab, TabContent>;
  initialTab: Tab;
  isInitiallyPinned: boolean;
  onRefresh: () => Promise<unknown>;
}

/** A scroll view rounds its offset to whole pixels. */
const OFFSET_TOLERANCE = 1;

const renderRow: ListRenderItem<TabRow> = ({ item }) => item.element;
const getRowKey = (row: TabRow): string => row.key;
const getRowType = (row: TabRow): string => row.type;

/** One virtualized list whose summary scrolls away and whose tabs then stay at the top. */
export function TabbedList<Tab extends string>({
  summary,
  label,
  tabs,
  contentByTab,
  initialTab,
  isInitiallyPinned,
  onRefresh,
}: TabbedListProps<Tab>): ReactElement {
  const { background } = useColors();
  const listRef = useRef<FlashListRef<TabRow>>(null);
  const isInitialScrollPendingRef = useRef(isInitiallyPinned);
  const [selectedTab, setSelectedTab] = useState(initialTab);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isPinned, setIsPinned] = useState(false);
  const content = contentByTab[selectedTab];
  // Every tab is tall enough to pin the tabs, so that selecting a short one does not move them.
  const minHeight = summaryHeight + viewportHeight;

  function scrollToTabs(): void {
    listRef.current?.scrollToOffset({ offset: summaryHeight, animated: false });
  }

  function selectTab(tab: Tab): void {
    if (isPinned) scrollToTabs();
    setSelectedTab(tab);
  }

  function applyInitialScroll(): void {
    if (!isInitialScrollPendingRef.current || summaryHeight === 0 || viewportHeight === 0) return;
    isInitialScrollPendingRef.current = false;
    // The scroll view has its minimum height one frame after the commit.
    requestAnimationFrame(scrollToTabs);
  }

  const tabControl = (
    <SegmentedControl label={label} options={tabs} value={selectedTab} onChange={selectTab} />
  );

  return (
    <View style={styles.fill}>
      {isPinned && (
        <View style={[styles.pinnedTabs, { backgroundColor: background }]}>{tabControl}</View>
      )}
      <ScreenList
        ref={listRef}
        data={content.rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={
          <>
            <View onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}>
              {summary}
            </View>
            {/* FlashList's own sticky header would give a screen reader two sets of tabs. */}
            <View style={styles.tabs}>{!isPinned && tabControl}</View>
            {content.header}
          </>
        }
        ListFooterComponent={content.footer}
        contentContainerStyle={{ minHeight }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onCommitLayoutEffect={applyInitialScroll}
        onScroll={({ nativeEvent }) =>
          setIsPinned(nativeEvent.contentOffset.y > summaryHeight - OFFSET_TOLERANCE)
        }
        onEndReached={content.onEndReached}
        onRefresh={() => Promise.all([onRefresh(), content.onRefresh?.()])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabs: { minHeight: sizes.touchTarget, marginBottom: spacing.sm },
  pinnedTabs: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xs,
  },
});
