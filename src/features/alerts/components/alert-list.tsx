import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/banner';
import { LinkButton } from '@/components/ui/buttons';
import { Overline } from '@/components/ui/headings';
import { ListCell } from '@/components/ui/list-group';
import { ScreenList } from '@/components/ui/screen-scroll-view';
import { SecondaryText } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

import type { AlertItem } from '../alert-items';
import { AlertRow } from './alert-row';

interface AlertGroup {
  title: string;
  items: AlertItem[];
}

interface GroupedItem {
  group: AlertGroup;
  item: AlertItem;
}

interface AlertListProps {
  items: AlertItem[];
  restoreAction: Action | undefined;
  onDismiss: (items: AlertItem[]) => void;
  onRefresh: () => Promise<unknown>;
}

export function AlertList({
  items,
  restoreAction,
  onDismiss,
  onRefresh,
}: AlertListProps): ReactElement {
  const listRef = useRef<FlashListRef<GroupedItem>>(null);
  useScrollToTop(listRef);
  const groups: AlertGroup[] = [
    { title: 'Needs action', items: items.filter((item) => item.needsAction) },
    { title: 'Worth a call', items: items.filter((item) => !item.needsAction) },
  ];

  function renderRow({ group, item }: GroupedItem): ReactElement {
    const isFirst = item === group.items[0];
    return (
      <>
        {isFirst && (
          <View style={styles.heading}>
            <Overline role="heading">{group.title}</Overline>
            <LinkButton
              label="Dismiss all"
              aria-label={`Dismiss all in ${group.title}`}
              onPress={() => onDismiss(group.items)}
            />
          </View>
        )}
        <ListCell isFirst={isFirst} isLast={item === group.items.at(-1)}>
          {/* The key keeps a recycled cell from passing its swipe offset to another alert. */}
          <AlertRow key={item.id} item={item} onDismiss={() => onDismiss([item])} />
        </ListCell>
      </>
    );
  }

  return (
    <ScreenList
      ref={listRef}
      data={groups.flatMap((group) => group.items.map((item) => ({ group, item })))}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={
        <View style={styles.footer}>
          <SecondaryText align="center">Swipe an alert left to dismiss it.</SecondaryText>
          {restoreAction && <LinkButton {...restoreAction} />}
        </View>
      }
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  footer: { paddingTop: spacing.lg },
});
