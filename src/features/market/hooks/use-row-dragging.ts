import { useCallback, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type {
  ReorderableListProps,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useDependencies } from '@/device/dependencies';

import type { WatchlistEditor } from './use-watchlist-editor';

export const DRAG_DELAY_MS = 300;

/** A pan that activated before a row's long press would block pull-to-refresh on Android. */
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

/** Longer than the list's 200 ms drop animation, after which it calls `onReorder`. */
const REORDER_TIMEOUT_MS = 600;

interface RowDragging {
  isDragging: boolean;
  listProps: Pick<
    ReorderableListProps<string>,
    'keyExtractor' | 'panGesture' | 'onDragStart' | 'onDragEnd' | 'onReorder'
  >;
}

export function useRowDragging(symbols: string[], { moveSymbol }: WatchlistEditor): RowDragging {
  const { playSelection } = useDependencies().haptics;
  const [isDragging, setIsDragging] = useState(false);
  const [keyVersion, setKeyVersion] = useState(0);
  const reorderTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);

  const onReorder = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      clearTimeout(reorderTimer.current);
      if (symbols[from]) moveSymbol(symbols[from], to);
    },
    [moveSymbol, symbols],
  );

  const finishDrag = useCallback(
    (event: ReorderableListReorderEvent) => {
      setIsDragging(false);
      if (event.from === event.to) return;
      // Version 0.18 skips `onReorder` for a row released exactly at its new offset, and leaves the
      // rows translated. New keys remount them.
      reorderTimer.current = setTimeout(() => {
        onReorder(event);
        setKeyVersion((version) => version + 1);
      }, REORDER_TIMEOUT_MS);
    },
    [onReorder],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
    scheduleOnRN(playSelection);
  }, [playSelection]);

  const onDragEnd = useCallback(
    (event: ReorderableListReorderEvent) => {
      'worklet';
      scheduleOnRN(finishDrag, event);
    },
    [finishDrag],
  );

  const keyExtractor = (symbol: string): string => `${symbol}:${keyVersion}`;
  return { isDragging, listProps: { keyExtractor, panGesture, onDragStart, onDragEnd, onReorder } };
}
