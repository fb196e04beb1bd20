import { useRouter } from 'expo-router';
import { memo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/components/ui/icon';
import { ListCell } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { formatHolderCount } from '@/domain/securities';
import { sizes, spacing } from '@/theme/metrics';

import { DRAG_DELAY_MS } from '../hooks/use-row-dragging';
import type { WatchlistEditor } from '../hooks/use-watchlist-editor';
import { WatchlistQuote } from './watchlist-quote';

interface WatchlistRowProps {
  symbol: string;
  index: number;
  isLast: boolean;
  clientCount: number | undefined;
  isEditing: boolean;
  editor: WatchlistEditor;
}

export const WatchlistRow = memo(function WatchlistRow({
  symbol,
  index,
  isLast,
  clientCount,
  isEditing,
  editor,
}: WatchlistRowProps) {
  const router = useRouter();
  const startDrag = useReorderableDrag();
  const isFirst = index === 0;
  const removeRow = (): void => editor.removeSymbol(symbol, index);

  function moveRow(toIndex: number): void {
    editor.moveSymbol(symbol, toIndex);
    AccessibilityInfo.announceForAccessibility(`${symbol} moved to position ${toIndex + 1}`);
  }

  const actions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up', run: () => moveRow(index - 1) }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down', run: () => moveRow(index + 1) }]),
    { name: 'remove', label: 'Remove', run: removeRow },
  ];

  return (
    <ListCell isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        {isEditing && (
          <Touchable
            aria-label={`Remove ${symbol}`}
            onPress={removeRow}
            style={styles.removeButton}
          >
            <Icon name="minus-circle" color="loss" />
          </Touchable>
        )}
        <View style={styles.content}>
          <ListRow
            title={symbol}
            subtitle={clientCount ? formatHolderCount(clientCount) : null}
            values={!isEditing && <WatchlistQuote symbol={symbol} />}
            trailing={isEditing && <Icon name="drag-horizontal-variant" color="onSurfaceVariant" />}
            onPress={() => router.push({ pathname: '/quotes/[symbol]', params: { symbol } })}
            onLongPress={startDrag}
            delayLongPress={DRAG_DELAY_MS}
            accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ name }) => name === nativeEvent.actionName)?.run()
            }
          />
        </View>
      </View>
    </ListCell>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  // Overlaps the row's padding, which would otherwise double the gap after the icon.
  removeButton: {
    zIndex: 1,
    width: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
