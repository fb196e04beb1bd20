import { useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFreeTextMask } from '@/components/ui/amount-mask';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE, SecondaryText, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsSingleColumn } from '@/components/ui/use-is-single-column';
import { useMaxLineCount } from '@/components/ui/use-max-line-count';
import { formatAccountName } from '@/domain/accounts';
import type { DraftAllocation } from '@/domain/deposit-draft';
import { isRetirementAccount } from '@/domain/deposit-rules';
import { fonts } from '@/theme/fonts';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

import { AmountInput } from './amount-input';
import { ContributionField } from './contribution-field';
import { FieldError } from './field-error';

const MIN_CHARACTER_COUNT = '50,000.00'.length;
/** The mean advance of a typed amount's characters, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

function computeInputWidth(amountText: string, fontScale: number): number {
  const fontSize = fonts.bodyLarge.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  const characterCount = Math.max(MIN_CHARACTER_COUNT, amountText.length);
  return characterCount * CHARACTER_WIDTH_RATIO * fontSize + 2 * spacing.md;
}

interface AllocationRowProps {
  allocation: DraftAllocation;
  errors: FieldErrors<DraftAllocation> | undefined;
  taxYears: readonly number[];
  onChange: (changes: Partial<DraftAllocation>) => void;
  onRemove: () => void;
}

export function AllocationRow({
  allocation,
  errors = {},
  taxYears,
  onChange,
  onRemove,
}: AllocationRowProps): ReactElement {
  const colors = useColors();
  const maskFreeText = useFreeTextMask();
  const isSingleColumn = useIsSingleColumn();
  const maxLineCount = useMaxLineCount(2);
  const inputWidth = computeInputWidth(allocation.amountText, useWindowDimensions().fontScale);
  const [isFocused, setIsFocused] = useState(false);
  const accountName = formatAccountName(allocation);
  const accountError = errors.accountId?.message;
  const validBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const borderColor = errors.amountText ? colors.error : validBorderColor;

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <View style={[styles.fields, !isSingleColumn && styles.line]}>
          <View style={!isSingleColumn && styles.names}>
            <Text variant="titleMedium">{accountName}</Text>
            <SecondaryText numberOfLines={maxLineCount}>{allocation.clientName}</SecondaryText>
          </View>
          <AmountInput
            aria-label={`Amount for ${accountName}`}
            value={allocation.amountText}
            onChangeText={(amountText) => onChange({ amountText })}
            isFocused={isFocused}
            onFocusChange={setIsFocused}
            style={[styles.input, !isSingleColumn && { width: inputWidth }, { borderColor }]}
          />
        </View>
        <Touchable aria-label={`Remove ${accountName}`} onPress={onRemove} style={styles.remove}>
          <Icon name="close" size={20} color="onSurfaceVariant" />
        </Touchable>
      </View>
      <FieldError
        message={accountError ? maskFreeText(accountError) : errors.amountText?.message}
      />
      {isRetirementAccount(allocation) && (
        <ContributionField
          allocation={allocation}
          taxYears={taxYears}
          errorMessage={errors.contributionType?.message}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1, gap: spacing.sm },
  names: { flex: 1, gap: 2 },
  input: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    fontFamily: fonts.titleMedium.fontFamily,
    textAlign: 'right',
  },
  remove: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
