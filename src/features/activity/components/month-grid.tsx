import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureText } from '@/components/ui/amount-text';
import { Overline } from '@/components/ui/headings';
import { Touchable } from '@/components/ui/touchable';
import { isInRange, listCalendarWeeks, type DateRange } from '@/domain/date-ranges';
import { formatDate } from '@/domain/dates';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

const WEEKDAY_LABELS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
const DAY_SIZE = sizes.touchTarget - 2 * spacing.xs;

interface DaySelectionProps {
  maxDate: string;
  selection: DateRange;
  onSelect: (date: string) => void;
}

export function MonthGrid({
  month,
  ...dayProps
}: DaySelectionProps & { month: string }): ReactElement {
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((label) => (
          <Overline key={label} align="center" style={styles.weekday}>
            {label}
          </Overline>
        ))}
      </View>
      {listCalendarWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) =>
            date ? (
              <DayCell key={weekday} date={date} {...dayProps} />
            ) : (
              <View key={weekday} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  date,
  maxDate,
  selection: { from, to = from },
  onSelect,
}: DaySelectionProps & { date: string }): ReactElement {
  const colors = useColors();
  const isSelected = from !== undefined && isInRange(date, { from, to });
  const isBound = date === from || date === to;
  const isDisabled = date > maxDate;
  const unselectedColor = isDisabled ? 'outline' : 'onSurface';
  return (
    <Touchable
      aria-label={isSelected ? `${formatDate(date)}, selected` : formatDate(date)}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {isSelected && (
        <View
          style={[
            styles.highlight,
            date === from && styles.firstHighlight,
            date === to && styles.lastHighlight,
            { backgroundColor: colors.primaryContainer },
          ]}
        />
      )}
      <View
        collapsable={false}
        style={[styles.day, isBound && { backgroundColor: colors.primary }]}
      >
        <FigureText
          variant="labelLarge"
          color={isBound ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.5}
        >
          {Number(date.slice(-2))}
        </FigureText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1 },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  highlight: { position: 'absolute', left: 0, right: 0, height: DAY_SIZE },
  firstHighlight: { left: '50%' },
  lastHighlight: { right: '50%' },
  day: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
