import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Overline } from '@/components/ui/headings';
import { MAX_COMPACT_FONT_SCALE, SecondaryText } from '@/components/ui/text';
import { formatCents, type Cents } from '@/domain/money';
import { fonts } from '@/theme/fonts';
import { useColors } from '@/theme/themes';

import { AmountInput } from './amount-input';
import { FieldError } from './field-error';

interface CheckAmountCardProps {
  value: string;
  depositLimit: Cents;
  errorMessage: string | undefined;
  isDraftSaved: boolean;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

export function CheckAmountCard({
  depositLimit,
  errorMessage,
  isDraftSaved,
  ...inputProps
}: CheckAmountCardProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  return (
    <Card style={{ borderColor: errorMessage ? colors.error : validBorderColor }}>
      <Overline align="center" aria-hidden>
        Check amount
      </Overline>
      <AmountInput
        aria-label="Check amount"
        currencySymbol="$"
        maxFontSizeMultiplier={1.25}
        placeholderTextColor={colors.outline}
        isFocused={isFocused}
        onFocusChange={setIsFocused}
        style={styles.input}
        {...inputProps}
      />
      {errorMessage ? (
        <FieldError message={errorMessage} align="center" />
      ) : (
        // A second line would move the form under the advisor's finger when the draft is saved.
        <SecondaryText align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {`Up to ${formatCents(depositLimit)}${isDraftSaved ? ' · Draft saved' : ''}`}
        </SecondaryText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fonts.displaySmall.fontFamily,
    fontSize: fonts.displaySmall.fontSize,
    letterSpacing: fonts.displaySmall.letterSpacing,
    textAlign: 'center',
  },
});
