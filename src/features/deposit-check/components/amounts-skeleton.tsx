import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/headings';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { spacing } from '@/theme/metrics';

export function AmountsSkeleton(): ReactElement {
  return (
    <View style={styles.form}>
      <Card style={styles.card}>
        <SkeletonBlock width="30%" height={12} />
        <SkeletonBlock width="55%" height={32} />
        <SkeletonBlock width="40%" height={12} />
      </Card>
      <Section title="Deposit to">
        <ListSkeleton rowCount={2} hasIcons={false} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.xs },
  card: { alignItems: 'center', gap: spacing.md },
});
