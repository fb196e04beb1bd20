import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts } from '@/theme/fonts';
import type { ColorRole } from '@/theme/palettes';
import { useColors } from '@/theme/themes';

export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.4;

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits its text to `MAX_COMPACT_FONT_SCALE`, to leave room for the rest of the screen. */
export function CompactTextProvider({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[fonts[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Supporting text under a title or beside a figure. */
export function SecondaryText(props: TextProps): ReactElement {
  return <Text variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
