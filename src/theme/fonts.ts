import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { MD3Theme } from 'react-native-paper';

const textFontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const fontAssets = { ...textFontAssets, ...MaterialCommunityIcons.font };

/** Each weight is its own family: Android does not select a loaded font by `fontWeight`. */
function defineVariant(
  fontFamily: keyof typeof textFontAssets,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): MD3Theme['fonts']['bodyMedium'] {
  return { fontFamily, fontSize, lineHeight, letterSpacing, fontWeight: 'normal' };
}

const mainAmount = defineVariant('Inter_700Bold', 32, 40, -0.8);
const tabTitle = defineVariant('Inter_700Bold', 24, 30, -0.5);

export const fonts = {
  default: { fontFamily: 'Inter_400Regular', fontWeight: 'normal', letterSpacing: 0 },
  displayLarge: mainAmount,
  displayMedium: mainAmount,
  displaySmall: mainAmount,
  headlineLarge: tabTitle,
  headlineMedium: tabTitle,
  headlineSmall: tabTitle,
  titleLarge: defineVariant('Inter_600SemiBold', 17, 22, -0.2),
  titleMedium: defineVariant('Inter_600SemiBold', 15, 20, -0.15),
  titleSmall: defineVariant('Inter_600SemiBold', 14, 20),
  bodyLarge: defineVariant('Inter_400Regular', 15, 22),
  bodyMedium: defineVariant('Inter_400Regular', 14, 20),
  bodySmall: defineVariant('Inter_400Regular', 12, 17),
  labelLarge: defineVariant('Inter_500Medium', 14, 20),
  labelMedium: defineVariant('Inter_500Medium', 12, 17),
  labelSmall: defineVariant('Inter_600SemiBold', 11, 16),
  notice: defineVariant('Inter_400Regular', 11, 15, -0.1),
} as const;
