import { type ColorRole, DARK_COLORS, LIGHT_COLORS, TONES } from '@/constants/theme';

type ColorPair = { foreground: ColorRole; background: ColorRole };

const SURFACES: ColorRole[] = ['background', 'surface', 'surfaceRaised'];
const TEXT_ROLES: ColorRole[] = [
  'text',
  'textSecondary',
  'primary',
  'secondary',
  'warning',
  'error',
];

const TEXT_PAIRS: ColorPair[] = [
  ...TEXT_ROLES.flatMap((foreground) => SURFACES.map((background) => ({ foreground, background }))),
  ...Object.values(TONES),
  // Banners, the snackbar and the highlighted character of an invalid pattern.
  { foreground: 'text', background: 'warningContainer' },
  { foreground: 'background', background: 'text' },
  { foreground: 'background', background: 'error' },
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  const getChannel = (index: number) => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('$foreground on $background reaches 4.5:1', ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('the outline of a control on %s reaches 3:1', (background) => {
    expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
