import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { BottomSheet } from './bottom-sheet';
import { ActionButton } from './buttons';
import { Text } from './text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before a destructive action. Confirming also dismisses the sheet. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
}: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="bodyLarge" color="onSurfaceVariant" style={styles.message}>
          {message}
        </Text>
        <ActionButton
          label={confirmLabel}
          isDestructive
          onPress={() => {
            onDismiss();
            onConfirm();
          }}
        />
        <ActionButton label={dismissLabel} mode="text" onPress={onDismiss} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  message: { marginBottom: spacing.lg },
});
