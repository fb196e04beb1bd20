import { useTheme, type MD3Theme } from 'react-native-paper';

import { fonts } from './fonts';
import { darkPalette, lightPalette, type Palette } from './palettes';

type AppTheme = MD3Theme & { colors: Palette; fonts: typeof fonts };

/** Assigns every MD3 role, so that none of Paper's default colors remains. */
function createTheme(palette: Palette, inversePalette: Palette): AppTheme {
  const { surface } = palette;
  return {
    version: 3,
    isV3: true,
    dark: palette === darkPalette,
    roundness: 4,
    animation: { scale: 1 },
    fonts,
    colors: {
      ...palette,
      onBackground: palette.onSurface,
      onPrimaryContainer: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.warningContainer,
      onTertiaryContainer: palette.warning,
      error: palette.loss,
      onError: palette.onPrimary,
      errorContainer: palette.lossContainer,
      onErrorContainer: palette.loss,
      surfaceDisabled: palette.outlineVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      scrim: palette.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(lightPalette, darkPalette);
export const darkTheme = createTheme(darkPalette, lightPalette);

export function useColors(): AppTheme['colors'] {
  return useTheme<AppTheme>().colors;
}
