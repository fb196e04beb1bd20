import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatCents, type Cents } from '@/domain/money';
import { formatPercent, UNKNOWN_VALUE } from '@/domain/numbers';
import { fonts } from '@/theme/fonts';
import { sizes, spacing } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';

import { useAmountMask } from './amount-mask';
import { MAX_FONT_SCALE, Text, type TextProps } from './text';

/** The mean advance of a character in a formatted amount, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
/** A shorter amount has no thousands separator, so its characters are wider than the mean. */
const MIN_CHARACTER_COUNT = '$1,000.00'.length;
/** The characters of an amount that fit on one line of a row, at the regular text size. */
const ROW_CHARACTER_COUNT = 26;

export function getChangeColor(change: number | null): ColorRole {
  if (change === null || change === 0) return 'onSurfaceVariant';
  return change > 0 ? 'gain' : 'loss';
}

/** Text with tabular digits. */
export function FigureText({ style, ...props }: TextProps): ReactElement {
  return <Text variant="titleMedium" style={[styles.figure, style]} {...props} />;
}

interface AmountTextProps extends Omit<TextProps, 'children'> {
  cents: Cents | null;
  /** Shows the amount as a gain or loss: signed and colored. */
  isChange?: boolean;
  /** Keeps the amount visible while amounts are hidden; for the deposit being entered. */
  isAlwaysVisible?: boolean;
}

function formatAmount({ cents, isChange }: AmountTextProps): string {
  return cents === null ? UNKNOWN_VALUE : formatCents(cents, { isSigned: isChange });
}

export function AmountText({
  cents,
  isChange = false,
  isAlwaysVisible = false,
  ...props
}: AmountTextProps): ReactElement {
  const maskAmount = useAmountMask();
  const text = formatAmount({ cents, isChange });
  const visibleText = isAlwaysVisible ? text : maskAmount(text);
  // A long amount grows less, because it would otherwise wrap between its digits.
  const maxFontScale = Math.min(MAX_FONT_SCALE, ROW_CHARACTER_COUNT / visibleText.length);
  return (
    <FigureText
      color={isChange ? getChangeColor(cents) : 'onSurface'}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
    >
      {visibleText}
    </FigureText>
  );
}

/** A screen's headline amount, at the largest size that fits on one line inside a card. */
export function MainAmountText(props: AmountTextProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = Math.min(width, sizes.maxContentWidth) - 2 * (sizes.gutter + spacing.lg);
  const characterCount = Math.max(MIN_CHARACTER_COUNT, formatAmount(props).length);
  const fittingScale =
    availableWidth / (characterCount * CHARACTER_WIDTH_RATIO * fonts.displaySmall.fontSize);
  const scale = Math.min(fontScale, MAX_FONT_SCALE, fittingScale);
  const scaledSize = {
    fontSize: fonts.displaySmall.fontSize * scale,
    lineHeight: fonts.displaySmall.lineHeight * scale,
  };
  return (
    <AmountText
      variant="displaySmall"
      allowFontScaling={false}
      {...props}
      style={[scaledSize, props.style]}
    />
  );
}

interface PercentChangeTextProps extends Omit<TextProps, 'children'> {
  percent: number | null;
}

export function PercentChangeText({ percent, ...props }: PercentChangeTextProps): ReactElement {
  return (
    <FigureText variant="bodySmall" color={getChangeColor(percent)} {...props}>
      {formatPercent(percent, { isSigned: true })}
    </FigureText>
  );
}

/** "+$9,877.12 (+0.41%)" */
export function ChangeText({
  cents,
  percent,
  ...props
}: PercentChangeTextProps & { cents: Cents }): ReactElement {
  const amount = useAmountMask()(formatCents(cents, { isSigned: true }));
  return (
    <FigureText variant="labelMedium" color={getChangeColor(cents)} {...props}>
      {`${amount} (${formatPercent(percent, { isSigned: true })})`}
    </FigureText>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
});
