import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionSheet } from '@/components/ui/option-sheet';
import type { Option } from '@/components/ui/segmented-control';
import { ACTIVITY_KINDS } from '@/domain/activity';
import {
  DATE_PRESET_LABELS,
  formatDateFilter,
  type DateFilter,
  type DatePreset,
} from '@/domain/date-ranges';
import { ORDER_TYPES } from '@/domain/orders';
import { spacing } from '@/theme/metrics';

import type { ActivityFilters } from '../hooks/use-activity-filters';
import { CustomRangeSheet } from './custom-range-sheet';
import { FilterChip } from './filter-chip';

type DateOption = DatePreset | 'custom';

const ALL_TYPES_LABEL = 'All types';
const DATE_OPTIONS: Option<DateOption>[] = [
  ...Object.entries(DATE_PRESET_LABELS).map(([preset, label]) => ({
    value: preset as DatePreset,
    label,
  })),
  { value: 'custom', label: 'Custom range…' },
];

interface FilterBarProps {
  filters: ActivityFilters;
  today: string;
}

export function FilterBar({ filters, today }: FilterBarProps): ReactElement {
  const { updateFilters } = filters;
  return (
    <View style={styles.bar}>
      <DateFilterChip
        value={filters.dateFilter}
        today={today}
        onChange={(dateFilter) => updateFilters({ dateFilter })}
      />
      {filters.segment === 'orders' ? (
        <TypeFilterChip
          types={ORDER_TYPES}
          value={filters.orderType}
          onChange={(orderType) => updateFilters({ orderType })}
        />
      ) : (
        <TypeFilterChip
          types={ACTIVITY_KINDS}
          value={filters.kind}
          onChange={(kind) => updateFilters({ kind })}
        />
      )}
    </View>
  );
}

interface DateFilterChipProps {
  value: DateFilter;
  today: string;
  onChange: (value: DateFilter) => void;
}

function DateFilterChip({ value, today, onChange }: DateFilterChipProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom' | null>(null);
  const isPreset = typeof value === 'string';
  return (
    <>
      <FilterChip
        label="Date range"
        icon="calendar-blank-outline"
        value={formatDateFilter(value)}
        onPress={() => setOpenSheet('presets')}
      />
      {openSheet === 'presets' && (
        <OptionSheet<DateOption>
          title="Date range"
          options={DATE_OPTIONS}
          value={isPreset ? value : 'custom'}
          onSelect={(option) => (option === 'custom' ? setOpenSheet('custom') : onChange(option))}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'custom' && (
        <CustomRangeSheet
          initialRange={isPreset ? {} : value}
          today={today}
          onApply={onChange}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

interface TypeFilterChipProps<Type> {
  types: readonly Type[];
  value: Type | undefined;
  onChange: (value: Type | undefined) => void;
}

function TypeFilterChip<Type extends string>({
  types,
  value,
  onChange,
}: TypeFilterChipProps<Type>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = [undefined, ...types].map((type) => ({
    value: type,
    label: type ?? ALL_TYPES_LABEL,
  }));
  return (
    <>
      <FilterChip label="Type" value={value ?? ALL_TYPES_LABEL} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Type"
          options={options}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
