import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/ui/text-input';
import { formatTypedAmount, parseTypedAmount } from '@/domain/typed-amount';

const MAX_LENGTH = 16;

interface AmountInputProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  isFocused: boolean;
  onFocusChange: (isFocused: boolean) => void;
  /** Shown before the amount. It is never part of `value`. */
  currencySymbol?: '$' | '';
}

/** Leaves the text as typed, and formats a valid amount when the input loses focus. */
export function AmountInput({
  value,
  onChangeText,
  isFocused,
  onFocusChange,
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
      // While this is set, Android selects the text again at the next layout, even during typing.
      selectTextOnFocus={!isFocused}
      maxLength={MAX_LENGTH}
      placeholder={`${currencySymbol}0.00`}
      value={value && `${currencySymbol}${value}`}
      onChangeText={(text) => onChangeText(text.replaceAll('$', ''))}
      onFocus={() => onFocusChange(true)}
      onBlur={() => {
        if (formattedValue !== value) onChangeText(formattedValue);
        onFocusChange(false);
      }}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontVariant: ['tabular-nums'] },
});
