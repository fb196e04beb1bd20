import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { Icon } from './icon';
import { SecondaryText, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useIsSingleColumn } from './use-is-single-column';
import { useMaxLineCount } from './use-max-line-count';

/** At the regular text size, figures that would leave the title less width wrap below it. */
const MIN_TITLE_WIDTH = 88;

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** The line count at which the title is truncated; 0 shows all of it. */
  maxTitleLines?: number;
  subtitle?: string | null;
  /** Shown after the subtitle. */
  badge?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  /** A decorative icon, which is omitted when text is large. */
  leading?: ReactNode;
  /** Keeps `leading` when text is large, for a checkbox. */
  isLeadingRequired?: boolean;
  /** Right-aligned figures, which move under the title when text is large. */
  values?: ReactNode;
  /** A control that always stays at the end of the row. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  maxTitleLines = 2,
  subtitle,
  badge,
  children,
  leading,
  isLeadingRequired = false,
  values,
  trailing,
  hasChevron = false,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  const { fontScale } = useWindowDimensions();
  const titleColumnStyle = [styles.titleColumn, { flexBasis: MIN_TITLE_WIDTH * fontScale }];
  const titleLineCount = useMaxLineCount(maxTitleLines);
  const subtitleLineCount = useMaxLineCount(2);
  const content = (
    <>
      {(!isSingleColumn || isLeadingRequired) && leading}
      <View style={[styles.body, !isSingleColumn && styles.twoColumnBody]}>
        <View style={[styles.lines, !isSingleColumn && titleColumnStyle]}>
          <Text
            variant="titleMedium"
            color={touchableProps.disabled ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {subtitle || badge ? (
            <View style={styles.subtitleLine}>
              {subtitle ? (
                <SecondaryText numberOfLines={subtitleLineCount}>{subtitle}</SecondaryText>
              ) : null}
              {badge}
            </View>
          ) : null}
          {children}
        </View>
        {values && (
          <View style={[styles.lines, isSingleColumn ? styles.alignStart : styles.alignEnd]}>
            {values}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="onSurfaceVariant" />}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface DetailRowProps {
  label: string;
  /** Plain text, or an element such as `AmountText`. */
  value: string | ReactElement;
}

/** A label with its value, read as one item by a screen reader. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.detailRow}>
      <Text color="onSurfaceVariant" style={styles.detailLabel}>
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="titleMedium" style={styles.shrink}>
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  twoColumnBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
  },
  lines: { gap: 2 },
  titleColumn: { flexGrow: 1, flexShrink: 1 },
  alignStart: { alignItems: 'flex-start' },
  alignEnd: { alignItems: 'flex-end' },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 14,
  },
  detailLabel: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
