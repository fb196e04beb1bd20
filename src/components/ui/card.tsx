import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

/** A padded summary card. Rows belong in a `ListGroup`. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const { surface, outlineVariant } = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, borderColor: outlineVariant }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
