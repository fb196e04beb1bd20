import { darkPalette, lightPalette, tones } from '@/theme/palettes';

const SURFACES = ['background', 'surface'];
const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'gain', 'loss', 'warning'];

const PAIRS = [
  ...TEXT_ROLES.flatMap((foreground) => SURFACES.map((background) => ({ foreground, background }))),
  ...Object.values(tones),
  { foreground: 'onSurface', background: 'surfaceVariant' },
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onPrimary', background: 'loss' },
];

/** WCAG 2 relative luminance of a "#RRGGBB" color. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_scheme, palette) => {
  test.each(PAIRS)('$foreground on $background reaches 4.5:1', ({ foreground, background }) => {
    const luminances = [palette[foreground], palette[background]].map(computeLuminance);

    const ratio = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
