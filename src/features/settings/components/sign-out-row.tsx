import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-lifecycle';
import { spacing } from '@/theme/metrics';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isSingleColumn = useIsSingleColumn();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Touchable aria-label="Sign out" onPress={() => setIsConfirming(true)} style={styles.row}>
        {!isSingleColumn && <IconTile icon="logout" tone="error" />}
        <Text variant="titleMedium" color="loss">
          Sign out
        </Text>
      </Touchable>
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out of Repbook?"
          message="This removes offline client data from this phone. Your deposit drafts stay here, encrypted, for your next sign-in."
          confirmLabel="Sign out"
          dismissLabel="Stay signed in"
          onConfirm={() => dispatch(endSession('signOut'))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
