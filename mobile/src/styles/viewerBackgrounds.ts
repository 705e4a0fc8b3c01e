import { Color } from 'three';

import { darkTheme, lightTheme, palette, type AppTheme } from '~/styles/theme';

export const VIEWER_BACKGROUNDS = [
  { name: 'default', color: null },
  { name: 'black', color: palette.black },
  { name: 'white', color: palette.white },
  { name: 'sand', color: '#E9DCC3' },
  { name: 'blue', color: '#2563EB' },
  { name: 'green', color: '#1F9D61' },
] as const;

/** White and black text have the same contrast, 4.58:1, on a colour of this relative luminance. */
const CROSSOVER_LUMINANCE = 0.179;

// The themes' own text colours would fall to about 4:1 near the crossover.
const onDarkTheme = { ...darkTheme, colors: { ...darkTheme.colors, text: palette.white } };
const onLightTheme = { ...lightTheme, colors: { ...lightTheme.colors, text: palette.black } };

/** Returns the theme whose text is legible directly on `backgroundColor` (#RRGGBB). */
export function getContrastingTheme(backgroundColor: string): AppTheme {
  // Color converts sRGB to linear components.
  const { r, g, b } = new Color(backgroundColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b > CROSSOVER_LUMINANCE ? onLightTheme : onDarkTheme;
}
