import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

export function ChoiceRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="titleMedium">{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md, paddingBottom: spacing.sm },
});
