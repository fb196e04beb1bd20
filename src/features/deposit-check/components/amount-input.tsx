import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { formatTypedAmount, parseTypedAmount } from '@/domain/typed-amount';

const MAX_LENGTH = 16;

interface AmountInputProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Shown before the amount. It is never part of `value`. */
  currencySymbol?: '$' | '';
}

/** Leaves the text as typed, and formats a valid amount when the input loses focus. */
export function AmountInput({
  value,
  onChangeText,
  onBlur,
  currencySymbol = '',
  style,
  ...props
}: AmountInputProps): ReactElement {
  const cents = parseTypedAmount(value);
  const formattedValue = cents === null ? value : formatTypedAmount(cents);
  return (
    <TextInput
      inputMode="decimal"
      returnKeyType="done"
      autoComplete="off"
      selectTextOnFocus
      maxLength={MAX_LENGTH}
      placeholder={`${currencySymbol}0.00`}
      value={value && `${currencySymbol}${value}`}
      onChangeText={(text) => onChangeText(text.replaceAll('$', ''))}
      onBlur={(event) => {
        if (formattedValue !== value) onChangeText(formattedValue);
        onBlur?.(event);
      }}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
});
