import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionButton } from '@/components/ui/buttons';
import { SecondaryText, Text } from '@/components/ui/text';
import { extendSelection, getMonth, type CustomRange, type DateRange } from '@/domain/date-ranges';
import { formatDate } from '@/domain/dates';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { MonthGrid } from './month-grid';
import { MonthStepper } from './month-stepper';

interface CustomRangeSheetProps {
  initialRange: DateRange;
  today: string;
  onApply: (range: CustomRange) => void;
  onDismiss: () => void;
}

/** A calendar that takes a first and a last day. Without a last day the range ends `today`. */
export function CustomRangeSheet({
  initialRange,
  today,
  onApply,
  onDismiss,
}: CustomRangeSheetProps): ReactElement {
  const [selection, setSelection] = useState(initialRange);
  const [month, setMonth] = useState(getMonth(initialRange.from ?? today));
  const { from, to } = selection;
  const isChoosingEnd = from !== undefined && to === undefined;

  function applyRange(): void {
    if (from === undefined) return;
    onDismiss();
    onApply({ from, to: to ?? today });
  }

  return (
    <BottomSheet title="Custom range" onDismiss={onDismiss}>
      <ScrollView>
        <View style={styles.bounds}>
          <RangeBound label="From" date={from} placeholder="Tap a day" isActive={!isChoosingEnd} />
          <RangeBound label="To" date={to} placeholder="Today" isActive={isChoosingEnd} />
        </View>
        <MonthStepper month={month} maxMonth={getMonth(today)} onChange={setMonth} />
        <MonthGrid
          month={month}
          maxDate={today}
          selection={selection}
          onSelect={(date) => setSelection(extendSelection(selection, date))}
        />
      </ScrollView>
      <ActionButton label="Apply" disabled={from === undefined} onPress={applyRange} />
    </BottomSheet>
  );
}

interface RangeBoundProps {
  label: string;
  date: string | undefined;
  placeholder: string;
  /** Whether the next day that is pressed sets this bound. */
  isActive: boolean;
}

function RangeBound({ label, date, placeholder, isActive }: RangeBoundProps): ReactElement {
  const { primary, outlineVariant } = useColors();
  return (
    <View accessible style={[styles.bound, { borderColor: isActive ? primary : outlineVariant }]}>
      <SecondaryText>{label}</SecondaryText>
      <Text variant="titleMedium" color={date ? 'onSurface' : 'onSurfaceVariant'}>
        {date ? formatDate(date) : placeholder}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  bound: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
