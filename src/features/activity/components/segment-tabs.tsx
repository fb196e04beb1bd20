import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDependencies } from '@/device/dependencies';
import { sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import type { Segment } from '../hooks/use-activity-filters';

interface SegmentTabsProps {
  value: Segment;
  pendingCount: number;
  onChange: (segment: Segment) => void;
}

export function SegmentTabs({ value, pendingCount, onChange }: SegmentTabsProps): ReactElement {
  const colors = useColors();
  const { haptics } = useDependencies();
  const segments: Option<Segment>[] = [
    { value: 'pending', label: pendingCount > 0 ? `Pending (${pendingCount})` : 'Pending' },
    { value: 'history', label: 'History' },
    { value: 'orders', label: 'Orders' },
  ];
  return (
    <View
      role="tablist"
      aria-label="Activity"
      style={[styles.tabs, { borderColor: colors.outlineVariant }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(segment.value);
            }}
            style={styles.tab}
          >
            <Text
              variant={isSelected ? 'titleSmall' : 'labelLarge'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {segment.label}
            </Text>
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: -spacing.sm, borderBottomWidth: 1 },
  tab: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 2 },
});
