import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { BottomSheet } from './bottom-sheet';
import { Icon } from './icon';
import { ListGroup } from './list-group';
import type { Option } from './segmented-control';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A single choice. Selecting an option also dismisses the sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollView role="radiogroup" aria-label={title}>
        <ListGroup>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={isSelected}
                onPress={() => {
                  onDismiss();
                  onSelect(option.value);
                }}
                style={styles.option}
              >
                <Text
                  variant={isSelected ? 'titleMedium' : 'bodyLarge'}
                  color={isSelected ? 'primary' : 'onSurface'}
                  style={styles.label}
                >
                  {option.label}
                </Text>
                {isSelected && <Icon name="check" color="primary" />}
              </Touchable>
            );
          })}
        </ListGroup>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    padding: spacing.md,
  },
  label: { flex: 1 },
});
