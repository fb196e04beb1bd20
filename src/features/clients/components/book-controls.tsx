import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { LinkButton } from '@/components/ui/buttons';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl, type Option } from '@/components/ui/segmented-control';
import type { FieldAction } from '@/components/ui/text-field';
import { useIsNarrowWindow } from '@/components/ui/use-is-narrow-window';
import type { BookView, SortOrder } from '@/domain/book';
import { spacing } from '@/theme/metrics';

import type { BookCriteria } from '../hooks/use-book-list';
import type { SearchMode } from '../hooks/use-search-mode';

const MAX_SEARCH_LENGTH = 100;

/** In a shorter window, the view toggle would leave one result above the keyboard. */
const MIN_HEIGHT_FOR_TOGGLE = 640;

const VIEW_OPTIONS: Option<BookView>[] = [
  { value: 'clients', label: 'By client' },
  { value: 'accounts', label: 'All accounts' },
];

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'lastName', label: 'Last name' },
  { value: 'firstName', label: 'First name' },
  { value: 'largestValue', label: 'Value, largest first' },
  { value: 'largestGain', label: 'Day change, best first' },
  { value: 'largestLoss', label: 'Day change, worst first' },
];

interface BookControlsProps {
  criteria: BookCriteria;
  searchMode: SearchMode;
  onChange: (changes: Partial<BookCriteria>) => void;
}

export function BookControls({ criteria, searchMode, onChange }: BookControlsProps): ReactElement {
  const { height } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const sortAction: FieldAction = {
    icon: 'sort',
    label: 'Sort',
    onPress: () => setIsSortSheetOpen(true),
  };
  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label="Search clients"
            placeholder={isNarrow ? 'Name or number' : 'Name, phone or last 4 digits'}
            maxLength={MAX_SEARCH_LENGTH}
            value={criteria.searchText}
            onChangeText={(searchText) => onChange({ searchText })}
            onFocus={searchMode.handleFocus}
            onBlur={searchMode.handleBlur}
            actions={searchMode.isActive ? [] : [sortAction]}
          />
        </View>
        {searchMode.isActive && (
          <LinkButton label="Cancel" aria-label="Cancel search" onPress={searchMode.cancelSearch} />
        )}
      </View>
      {(!searchMode.isActive || height >= MIN_HEIGHT_FOR_TOGGLE) && (
        <SegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          value={criteria.view}
          onChange={(view) => onChange({ view })}
        />
      )}
      {criteria.isRestrictedOnly && (
        <Banner
          tone="warning"
          icon="lock-outline"
          message="Restricted only"
          action={{ label: 'Show all', onPress: () => onChange({ isRestrictedOnly: false }) }}
        />
      )}
      {isSortSheetOpen && (
        <OptionSheet
          title="Sort by"
          options={SORT_OPTIONS}
          value={criteria.sortOrder}
          onSelect={(sortOrder) => onChange({ sortOrder })}
          onDismiss={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchField: { flex: 1 },
});
