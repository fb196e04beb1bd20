import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { DepositCheckButton } from '@/components/deposit-check-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCell } from '@/components/ui/list-group';
import { ScreenList } from '@/components/ui/screen-scroll-view';
import type { BookEntry } from '@/domain/book';
import { normalizeSymbol } from '@/domain/securities';
import { useHeldSymbols } from '@/queries/holdings';
import { spacing } from '@/theme/metrics';

import { useBookList } from '../hooks/use-book-list';
import { useSearchMode } from '../hooks/use-search-mode';
import { BookControls } from './book-controls';
import { BookRow } from './book-row';
import { BookSummaryCard } from './book-summary-card';
import { HeldSymbolLink } from './held-symbol-link';
import { ResumeDraftBanner } from './resume-draft-banner';

interface BookListProps {
  clients: Schemas['Client'][];
  onRefresh: () => Promise<unknown>;
}

export function BookList({ clients, onRefresh }: BookListProps): ReactElement {
  const listRef = useRef<FlashListRef<BookEntry>>(null);
  const { entries, criteria, updateCriteria } = useBookList(clients);
  const { searchText, isRestrictedOnly, view } = criteria;
  const searchMode = useSearchMode({
    onStart: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    onCancel: () => updateCriteria({ searchText: '' }),
  });
  const heldSymbols = useHeldSymbols();
  const heldSymbol = heldSymbols.data?.get(normalizeSymbol(searchText.trim().toUpperCase()));
  useScrollToTop(listRef);

  // An element, not a component: a new component type would remount the focused search field.
  const header = (
    <View style={styles.header}>
      {!searchMode.isActive && (
        <>
          <ResumeDraftBanner />
          <BookSummaryCard
            clients={clients}
            isRestrictedOnly={isRestrictedOnly}
            onToggleRestricted={() => updateCriteria({ isRestrictedOnly: !isRestrictedOnly })}
          />
        </>
      )}
      <BookControls criteria={criteria} searchMode={searchMode} onChange={updateCriteria} />
      {heldSymbol && <HeldSymbolLink heldSymbol={heldSymbol} />}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="account-search-outline"
      tone="neutral"
      title={view === 'clients' ? 'No matching clients' : 'No matching accounts'}
      message="Try a name, a phone number, an account’s last 4 digits or a symbol."
      action={{
        label: view === 'clients' ? 'Show all clients' : 'Show all accounts',
        onPress: () => updateCriteria({ searchText: '', isRestrictedOnly: false }),
      }}
    />
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={entries}
        keyExtractor={({ client, account }) => `${client.id}:${account?.id}`}
        renderItem={({ item, index }) => (
          <ListCell isFirst={index === 0} isLast={index === entries.length - 1}>
            <BookRow entry={item} />
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={heldSymbol ? null : emptyState}
        onRefresh={() => Promise.all([onRefresh(), heldSymbols.refetch()])}
        hasFloatingButton
      />
      {!searchMode.isFieldFocused && <DepositCheckButton />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
