import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { ListGroup } from './list-group';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBlock({ width, height }: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().surfaceVariant;
  return <View style={[styles.block, { width, height, backgroundColor }]} />;
}

interface ListSkeletonProps {
  rowCount: number;
  hasIcons?: boolean;
}

/** A loading `ListGroup`. */
export function ListSkeleton({ rowCount, hasIcons = true }: ListSkeletonProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            {hasIcons && <SkeletonBlock width={sizes.iconTile} height={sizes.iconTile} />}
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '55%' : '70%'} height={14} />
              <SkeletonBlock width="35%" height={10} />
            </View>
            <SkeletonBlock width={72} height={14} />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

/** A loading screen that has a centered amount above a group of rows. */
export function DetailSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.summary}>
        <SkeletonBlock width={96} height={12} />
        <SkeletonBlock width={200} height={36} />
      </View>
      <ListSkeleton rowCount={4} hasIcons={false} />
    </>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.control },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    padding: spacing.md,
  },
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xl },
  lines: { flex: 1, gap: spacing.sm },
});
