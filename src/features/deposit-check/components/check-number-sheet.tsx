import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ActionButton } from '@/components/ui/buttons';
import { TextField } from '@/components/ui/text-field';
import { checkNumberSchema } from '@/domain/deposit-schema';
import { createFormResolver } from '@/domain/form-resolver';
import { spacing } from '@/theme/metrics';

interface CheckNumberSheetProps {
  checkNumber: string | null;
  onSave: (checkNumber: string | null) => void;
  onDismiss: () => void;
}

export function CheckNumberSheet(props: CheckNumberSheetProps): ReactElement {
  return (
    <BottomSheet title="Check number" onDismiss={props.onDismiss}>
      <CheckNumberForm {...props} />
    </BottomSheet>
  );
}

// The state is inside the sheet because a portal passes new props on late, which moves the caret.
function CheckNumberForm({ checkNumber, onSave, onDismiss }: CheckNumberSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { checkNumber: checkNumber ?? '' },
    resolver: createFormResolver(checkNumberSchema),
  });
  const { field, fieldState } = useController({ control, name: 'checkNumber' });
  const saveCheckNumber = handleSubmit((values) => {
    onDismiss();
    onSave(values.checkNumber || null);
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Number in the top right corner"
        inputMode="numeric"
        returnKeyType="done"
        autoComplete="off"
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void saveCheckNumber()}
      />
      <ActionButton label="Save" onPress={() => void saveCheckNumber()} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
