import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/theme/metrics';

export function AccountSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="70%" height={32} />
        <SkeletonBlock width="60%" height={24} />
        <SkeletonBlock width="100%" height={132} />
        <SkeletonBlock width="100%" height={42} />
      </Card>
      <SkeletonBlock width="100%" height={42} />
      <ListSkeleton rowCount={4} hasIcons={false} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
