export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = {
  thumbnail: 6,
  control: 12,
  list: 16,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  gutter: 16,
  maxContentWidth: 720,
  touchTarget: 48,
  button: 52,
  row: 64,
  iconTile: 40,
} as const;

export const MOTION_DURATION_MS = 200;
