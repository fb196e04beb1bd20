import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupHeading } from '@/components/ui/headings';
import { ListCell } from '@/components/ui/list-group';
import { QueryErrorState } from '@/components/ui/query-content';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDependencies } from '@/device/dependencies';
import { indexAccounts, searchEntries } from '@/domain/client-search';
import { createAllocation } from '@/domain/deposit-allocations';
import type { DraftAllocation } from '@/domain/deposit-draft';
import { MAX_ALLOCATION_COUNT } from '@/domain/deposit-rules';
import { useClients } from '@/queries/clients';
import { spacing } from '@/theme/metrics';

import { AccountOption } from './account-option';

interface AccountPickerSheetProps {
  initialSearchText: string;
  selectedAccountIds: readonly string[];
  onSelect: (allocation: DraftAllocation) => void;
  onDeselect: (accountId: string) => void;
  onDismiss: () => void;
}

export function AccountPickerSheet(props: AccountPickerSheetProps): ReactElement {
  const selectionCount = (
    <Text color="onSurfaceVariant" aria-live="polite">
      {`${props.selectedAccountIds.length} of ${MAX_ALLOCATION_COUNT} selected`}
    </Text>
  );
  return (
    <BottomSheet
      title="Choose accounts"
      accessory={selectionCount}
      isFullHeight
      onDismiss={props.onDismiss}
    >
      <AccountPicker {...props} />
      <ActionButton label="Done" onPress={props.onDismiss} />
    </BottomSheet>
  );
}

function AccountPicker({
  initialSearchText,
  selectedAccountIds,
  onSelect,
  onDeselect,
}: AccountPickerSheetProps): ReactElement {
  const { haptics } = useDependencies();
  const clientsQuery = useClients();
  const clients = clientsQuery.data;
  const [searchText, setSearchText] = useState(initialSearchText);
  const deferredSearchText = useDeferredValue(searchText);
  const entries = useMemo(() => indexAccounts(clients ?? []), [clients]);
  const rows = useMemo(
    () => searchEntries(entries, deferredSearchText),
    [entries, deferredSearchText],
  );

  function renderEmptyState(): ReactElement {
    if (!clients && clientsQuery.error) return <QueryErrorState query={clientsQuery} />;
    if (!clients) {
      return (
        <View style={styles.skeleton}>
          <ListSkeleton rowCount={5} />
        </View>
      );
    }
    if (clients.length === 0) {
      return (
        <EmptyState icon="account-group-outline" title="No clients assigned to your rep code." />
      );
    }
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No matching accounts"
        message="Search by client name, phone or the account’s last 4 digits."
        action={{ label: 'Show all accounts', onPress: () => setSearchText('') }}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <SearchField
        label="Search accounts"
        placeholder="Client name or last 4 digits"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        // A new search starts at the top.
        key={deferredSearchText}
        data={rows}
        keyExtractor={({ account }) => account.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item: { account, client }, index }) => {
          const isFirst = rows[index - 1]?.client !== client;
          const isSelected = selectedAccountIds.includes(account.id);
          return (
            <>
              {isFirst && <GroupHeading title={client.fullName} />}
              <ListCell isFirst={isFirst} isLast={rows[index + 1]?.client !== client}>
                <AccountOption
                  account={account}
                  isSelected={isSelected}
                  isSelectionFull={selectedAccountIds.length >= MAX_ALLOCATION_COUNT}
                  onPress={() => {
                    haptics.playSelection();
                    if (isSelected) onDeselect(account.id);
                    else onSelect(createAllocation(account, client.fullName));
                  }}
                />
              </ListCell>
            </>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, marginBottom: spacing.md },
  skeleton: { marginTop: spacing.lg },
});
