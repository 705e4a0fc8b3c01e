import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName, FontWeight, TextVariant } from '~/styles/theme';

export const MAX_FONT_SCALE = 2;
/** For text in a row that must fit 320 points without wrapping, such as a header or the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.15;

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const { weight: variantWeight, ...metrics } = theme.typography[variant];
  const textStyle: TextStyle = {
    ...metrics,
    fontFamily: theme.fonts[weight ?? variantWeight],
    color: theme.colors[color],
    textAlign: align,
    // Android's font padding shifts Poppins off the vertical centre.
    includeFontPadding: false,
  };

  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} style={[textStyle, style]} />;
}
