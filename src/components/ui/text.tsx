import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts } from '@/theme/fonts';
import type { ColorRole } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

export const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: Exclude<keyof typeof fonts, 'default'>;
  color?: ColorRole;
  align?: 'center';
}

export function Text({
  variant = 'bodyMedium',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fonts[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Supporting text under a title or beside a figure. */
export function SecondaryText(props: TextProps): ReactElement {
  return <Text variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
