import { cloneElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { useRefreshControl } from '@/components/ui/screen-scroll-view';
import { useHeldSymbols } from '@/queries/holdings';
import { sizes, spacing } from '@/theme/metrics';

import { useRowDragging } from '../hooks/use-row-dragging';
import type { WatchlistEditor } from '../hooks/use-watchlist-editor';
import { WatchlistRow } from './watchlist-row';

interface WatchlistProps {
  symbols: string[];
  isEditing: boolean;
  editor: WatchlistEditor;
  header: ReactElement;
  /** Shown in place of the rows while `symbols` is empty. */
  placeholder: ReactElement;
  footer: ReactElement;
  onRefresh: () => Promise<unknown>;
}

/** The screen's one vertical scroll view: reorderable rows between `header` and `footer`. */
export function Watchlist({
  symbols,
  isEditing,
  editor,
  header,
  placeholder,
  footer,
  onRefresh,
}: WatchlistProps): ReactElement {
  const heldSymbols = useHeldSymbols();
  const refreshControl = useRefreshControl(() => Promise.all([onRefresh(), heldSymbols.refetch()]));
  const { isDragging, listProps } = useRowDragging(symbols, editor);

  return (
    <ReorderableList
      data={symbols}
      {...listProps}
      renderItem={({ item: symbol, index }) => (
        <WatchlistRow
          symbol={symbol}
          index={index}
          isLast={index === symbols.length - 1}
          clientCount={heldSymbols.data?.get(symbol)?.clientCount}
          isEditing={isEditing}
          editor={editor}
        />
      )}
      // On Android, dragging a row down would also pull the spinner in.
      refreshControl={
        refreshControl &&
        cloneElement(refreshControl, { enabled: !isDragging || refreshControl.props.refreshing })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.xl },
  footer: { paddingTop: spacing.sm },
});
