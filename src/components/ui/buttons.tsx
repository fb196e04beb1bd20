import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';

import { fonts } from '@/theme/fonts';
import { radii, sizes } from '@/theme/metrics';
import type { ColorRole } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const MAX_LABEL_SCALE = 1.5;
const MEAN_CHARACTER_WIDTH = 0.55 * fonts.titleMedium.fontSize;
/** The screen's gutters, the button's own margins and an icon. */
const WIDTH_AROUND_LABEL = 112;

/** Paper truncates a label to one line, so a long label must grow less with the text size. */
function useMaxLabelScale(label: string): number {
  const availableWidth = useWindowDimensions().width - WIDTH_AROUND_LABEL;
  const fittingScale = availableWidth / (label.length * MEAN_CHARACTER_WIDTH);
  return Math.max(1, Math.min(MAX_LABEL_SCALE, fittingScale));
}

interface ActionButtonProps extends Pick<ButtonProps, 'disabled' | 'loading' | 'style'> {
  label: string;
  onPress: () => void;
  mode?: 'contained' | 'contained-tonal' | 'text';
  icon?: IconName;
  isDestructive?: boolean;
}

/** A full-size button. It ignores presses while `loading`. */
export function ActionButton({
  label,
  onPress,
  mode = 'contained',
  isDestructive = false,
  style,
  ...props
}: ActionButtonProps): ReactElement {
  const { error, errorContainer } = useColors();
  const maxLabelScale = useMaxLabelScale(label);
  const destructiveColors = {
    primary: error,
    secondaryContainer: errorContainer,
    onSecondaryContainer: error,
  };
  return (
    <Button
      mode={mode}
      accessibilityLabel={label}
      onPress={() => !props.loading && onPress()}
      theme={isDestructive ? { colors: destructiveColors } : undefined}
      maxFontSizeMultiplier={maxLabelScale}
      style={[styles.actionButton, style]}
      contentStyle={styles.actionButtonContent}
      labelStyle={fonts.titleMedium}
      {...props}
    >
      {label}
    </Button>
  );
}

interface LinkButtonProps extends TouchableProps {
  label: string;
  color?: ColorRole;
}

/** A text-only button for a section header or a banner. */
export function LinkButton({ label, color = 'primary', ...props }: LinkButtonProps): ReactElement {
  return (
    <Touchable {...props} style={[styles.linkButton, props.style]}>
      <Text variant="titleSmall" color={props.disabled ? 'onSurfaceVariant' : color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

export function HeaderButton({ icon, label, onPress, isActive }: HeaderButtonProps): ReactElement {
  const colors = useColors();
  const colorStyle = isActive
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.headerButton, colorStyle]}>
      <Icon name={icon} color={isActive ? 'primary' : 'onSurface'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actionButton: { borderRadius: radii.control },
  actionButtonContent: { minHeight: sizes.button },
  linkButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  headerButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
