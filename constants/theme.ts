import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FDFCF8',
  surface: '#F5F3EE',
  surfaceRaised: '#FFFEFB',
  primary: '#55684A',
  onPrimary: '#FDFCF8',
  primaryContainer: '#E1E8D8',
  onPrimaryContainer: '#2B3A22',
  secondary: '#8A5527',
  secondaryContainer: '#F3E4D3',
  onSecondaryContainer: '#573414',
  text: '#2C2C24',
  textSecondary: '#616157',
  outline: '#827D70',
  divider: '#DED8CF',
  error: '#9E4034',
  errorContainer: '#F9E3DE',
  warning: '#7D5700',
  warningContainer: '#FAEDCB',
  scrim: '#161411',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#161411',
  surface: '#211E19',
  surfaceRaised: '#2C2822',
  primary: '#AFC49E',
  onPrimary: '#1A2413',
  primaryContainer: '#303C27',
  onPrimaryContainer: '#D8E6CB',
  secondary: '#DFB088',
  secondaryContainer: '#46321F',
  onSecondaryContainer: '#F5DFC8',
  text: '#EFEAE0',
  textSecondary: '#BAB3A5',
  outline: '#908979',
  divider: '#3D382F',
  error: '#F0A396',
  errorContainer: '#47231E',
  warning: '#E8C170',
  warningContainer: '#3D3010',
  scrim: '#000000',
};

/** Background and foreground roles that have a contrast of at least 4.5:1 in both schemes. */
export const TONES = {
  moss: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  clay: { background: 'secondaryContainer', foreground: 'onSecondaryContainer' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  neutral: { background: 'surface', foreground: 'textSecondary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { xs: 4, md: 16, lg: 24, xl: 32, pill: 999 };
export const MIN_TOUCH_SIZE = 48;
export const SCRIM_OPACITY = 0.6;
export const RAISED_SHADOW = '0 6px 18px rgba(22, 20, 17, 0.18)';

/** The padding of a screen's scrolling content. */
export const PAGE_PADDING = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl };

const SERIF = 'Fraunces_600SemiBold';
const REGULAR = 'Nunito_400Regular';
const BOLD = 'Nunito_700Bold';

export const TYPOGRAPHY = {
  display: { fontFamily: SERIF, fontSize: 30, lineHeight: 38 },
  title: { fontFamily: SERIF, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: SERIF, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: BOLD, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: REGULAR, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: REGULAR, fontSize: 12, lineHeight: 16 },
  labelStrong: { fontFamily: BOLD, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: BOLD,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Titles are already large. Past these scales, a word such as "Awaynote" is wider than 320 dp allows. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.5 };
