export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#0B0F17',
  surface: '#141A26',
  surfaceRaised: '#1D2535',
  border: '#2A3448',
  text: '#F2F5FA',
  textMuted: '#9AA7BD',
  accent: '#3DE0F5',
  onAccent: '#04222A',
  success: '#3DDC97',
  warning: '#FFC24B',
  danger: '#FF7A87',
  gold: '#F5C451',
  /** Fill of controls over imagery; opaque enough to keep `text` at 4.5:1 on any photo. */
  overlay: '#1D2535E0',
  /** Dims the screen under a sheet, or a photo under a status. */
  scrim: '#05080EA3',
  sheet: '#1D2535',
  selectedSegment: '#0B0F17',
  skeleton: '#9AA7BD24',
  /** Unfilled part of a progress bar or switch. */
  track: '#9AA7BD4D',
  cubeTop: '#F2F5FA',
  cubeLeft: '#9AA7BD',
  cubeRight: '#5E687B',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceRaised: '#E8ECF4',
  border: '#D9E0EB',
  text: '#0F1623',
  textMuted: '#566279',
  accent: '#00758A',
  onAccent: '#FFFFFF',
  success: '#0A7549',
  warning: '#8F5A00',
  danger: '#C62B3E',
  gold: '#836100',
  overlay: '#E8ECF4E0',
  scrim: '#05080E8F',
  sheet: '#F4F6FA',
  selectedSegment: '#FFFFFF',
  skeleton: '#56627924',
  track: '#5662794D',
  cubeTop: '#0F1623',
  cubeLeft: '#566279',
  cubeRight: '#A2A9B6',
};

/** Colours that are the same in both schemes. */
export const palette = {
  cyan: '#3DE0F5',
  paleCyan: '#B4F5FD',
  violet: '#8B7BFF',
  yellow: '#F5B820',
  ink: '#0B0F17',
  black: '#000000',
  white: '#FFFFFF',
} as const;

export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  display: 'Orbitron_600SemiBold',
} as const;

export type FontWeight = keyof typeof fonts;

const typography = {
  title: { fontSize: 28, lineHeight: 36, letterSpacing: -0.4, weight: 'semibold' },
  heading: { fontSize: 22, lineHeight: 30, letterSpacing: -0.3, weight: 'semibold' },
  subheading: { fontSize: 16, lineHeight: 22, letterSpacing: 0, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  small: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
  display: { fontSize: 22, lineHeight: 30, letterSpacing: 0, weight: 'display' },
} as const;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 } as const;

export const radii = { input: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = { target: 44, input: 50, button: 54, header: 60 } as const;

const sharedTokens = {
  palette,
  fonts,
  typography,
  spacing,
  radii,
  sizes,
  /** Only for the logo, the Capture tab and progress bars. */
  gradient: [palette.cyan, palette.violet],
} as const;

type SharedTokens = typeof sharedTokens;

export interface AppTheme extends SharedTokens {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
}

export const darkTheme: AppTheme = { ...sharedTokens, scheme: 'dark', colors: darkColors };

export const lightTheme: AppTheme = { ...sharedTokens, scheme: 'light', colors: lightColors };

/** Appends an alpha channel to `color` (#RRGGBB). `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** A dark sheet has the colour of `surfaceRaised`, so raised controls on a sheet go one step up. */
export function getSheetTheme(theme: AppTheme): AppTheme {
  const { border } = theme.colors;
  return { ...theme, colors: { ...theme.colors, surfaceRaised: border, overlay: border } };
}
