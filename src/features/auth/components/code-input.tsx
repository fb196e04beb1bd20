import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/text-input';
import { CODE_LENGTH, extractCode } from '@/domain/verification-code';
import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** Six boxes under one invisible input, so that autofill, paste and backspace work natively. */
export function CodeInput({ code, isInvalid, onChangeCode }: CodeInputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isCurrent = isFocused && index === code.length;
          const validBorderColor = isCurrent ? colors.primary : colors.outlineVariant;
          const boxStyle = {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : validBorderColor,
            borderWidth: isCurrent ? 2 : 1,
          };
          return (
            <View key={index} style={[styles.box, boxStyle]}>
              <Text variant="headlineSmall" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          );
        })}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 60,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
