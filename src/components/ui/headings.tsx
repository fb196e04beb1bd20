import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { Text, type TextProps } from './text';
import { useIsSingleColumn } from './use-is-single-column';

/** The small capitals above a figure or a day's rows. */
export function Overline({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      variant="labelSmall"
      color="onSurfaceVariant"
      style={[styles.overline, style]}
      {...props}
    />
  );
}

/** The heading of one group of rows in a list. */
export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Overline role="heading" style={styles.groupHeading}>
      {title}
    </Overline>
  );
}

interface SectionProps {
  title: string;
  /** Shown at the end of the heading, such as a `LinkButton`. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** A titled part of a screen. Without children it is the heading alone, for a list header. */
export function Section({ title, accessory, children }: SectionProps): ReactElement {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View>
      <View style={[styles.sectionHeading, isSingleColumn && styles.wrappingHeading]}>
        <Text role="heading" variant="titleLarge" style={!isSingleColumn && styles.sectionTitle}>
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.5 },
  groupHeading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  sectionHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  wrappingHeading: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
  sectionTitle: { flex: 1 },
});
