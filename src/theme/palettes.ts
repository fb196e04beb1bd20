export const lightPalette = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  outline: '#8492A6',
  outlineVariant: '#E2E8F0',
  onSurface: '#0F172A',
  onSurfaceVariant: '#526077',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EFF6FF',
  gain: '#15803D',
  gainContainer: '#DCFCE7',
  loss: '#B42318',
  lossContainer: '#FEE2E2',
  warning: '#B54708',
  warningContainer: '#FEF3C7',
  // With primary and outline, the series colors of a chart.
  secondary: '#0D9488',
  tertiary: '#D97706',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  shadow: 'rgba(15, 23, 42, 0.16)',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  background: '#09090B',
  surface: '#18181B',
  surfaceVariant: '#27272A',
  outline: '#71717A',
  outlineVariant: '#303034',
  onSurface: '#FAFAFA',
  onSurfaceVariant: '#A1A1AA',
  primary: '#60A5FA',
  onPrimary: '#09090B',
  primaryContainer: '#172554',
  gain: '#4ADE80',
  gainContainer: '#12351F',
  loss: '#FB7185',
  lossContainer: '#3A171B',
  warning: '#FBBF24',
  warningContainer: '#3A2A0F',
  secondary: '#2DD4BF',
  tertiary: '#FBBF24',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type ColorRole = keyof Palette;

/** The foreground and background roles of badges, banners and icon tiles. */
export const tones = {
  neutral: { foreground: 'onSurfaceVariant', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'gain', background: 'gainContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'loss', background: 'lossContainer' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof tones;
