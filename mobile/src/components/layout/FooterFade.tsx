import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';

import { applyOpacity, spacing, type ColorName } from '~/styles/theme';

/** Scrolling content needs this bottom padding, so that its end is not faded. */
export const FOOTER_FADE_HEIGHT = spacing.lg;

type FooterFadeProps = { color: ColorName };

/** Fades the content that scrolls under its parent, a footer filled with `color`. */
export function FooterFade({ color }: FooterFadeProps): ReactElement {
  const fillColor = useTheme().colors[color];

  return <Gradient colors={[applyOpacity(fillColor, 0), fillColor]} />;
}

const Gradient = styled(LinearGradient)`
  position: absolute;
  top: -${FOOTER_FADE_HEIGHT}px;
  right: 0;
  left: 0;
  height: ${FOOTER_FADE_HEIGHT}px;
  pointer-events: none;
`;
