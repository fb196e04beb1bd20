import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/theme/metrics';

function ValuationSkeleton({ alignItems }: { alignItems?: 'center' }): ReactElement {
  return (
    <View style={[styles.valuation, { alignItems }]}>
      <SkeletonBlock width={120} height={12} />
      <SkeletonBlock width={240} height={34} />
      <SkeletonBlock width={200} height={13} />
    </View>
  );
}

function StatisticsSkeleton(): ReactElement {
  return (
    <View style={styles.statistics}>
      <SkeletonBlock width="25%" height={36} />
      <SkeletonBlock width="25%" height={36} />
      <SkeletonBlock width="25%" height={36} />
    </View>
  );
}

export function BookSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.bookCard}>
        <ValuationSkeleton />
        <StatisticsSkeleton />
      </Card>
      <SkeletonBlock width="100%" height={sizes.touchTarget} />
      <SkeletonBlock width="100%" height={42} />
      <ListSkeleton rowCount={8} />
    </>
  );
}

export function ClientSkeleton(): ReactElement {
  return (
    <>
      <ValuationSkeleton alignItems="center" />
      <ListSkeleton rowCount={3} />
      <SkeletonBlock width={96} height={28} />
      <ListSkeleton rowCount={3} />
    </>
  );
}

export function AllocationSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading holdings" style={styles.allocation}>
      <SkeletonBlock width="100%" height={10} />
      <StatisticsSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  valuation: { gap: spacing.sm },
  statistics: { flexDirection: 'row', gap: spacing.xl },
  bookCard: { gap: 29 },
  allocation: { gap: spacing.lg },
});
