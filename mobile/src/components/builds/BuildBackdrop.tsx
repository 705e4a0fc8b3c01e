import { memo, useId, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { DecorationLayer } from '~/atoms/Flex';
import { RingPattern } from '~/components/builds/RingPattern';
import { palette } from '~/styles/theme';

const GLOW_OPACITY = 0.42;
const FLOOR_SHADOW_OPACITY = { dark: 0.45, light: 0.2 };

type BuildBackdropProps = ViewProps & {
  /** Colour of the glow, usually a set theme's. */
  color: string;
  /** What the glow fades into. `background` blends a header into its screen. */
  baseColor?: 'surface' | 'background';
  hasFloorShadow?: boolean;
};

/** Has no intrinsic size: `style` or `children` set it. */
export function BuildBackdrop({
  color,
  baseColor = 'surface',
  hasFloorShadow = true,
  children,
  ...viewProps
}: BuildBackdropProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <Container {...viewProps}>
      <BackdropLayers
        glowColor={color}
        fillColor={colors[baseColor]}
        shadowOpacity={hasFloorShadow ? FLOOR_SHADOW_OPACITY[scheme] : 0}
      />
      {children}
    </Container>
  );
}

type BackdropLayersProps = { glowColor: string; fillColor: string; shadowOpacity: number };

/** The rings fade under a `fillColor` gradient: a mask or blur would cost each tile an offscreen pass. */
const BackdropLayers = memo(function BackdropLayers({
  glowColor,
  fillColor,
  shadowOpacity,
}: BackdropLayersProps): ReactElement {
  const id = useId();

  return (
    <Layer aria-hidden style={{ backgroundColor: fillColor }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}fade`} x1="0%" y1="0%" x2="0%" y2="100%">
            <Stop offset={0} stopColor={fillColor} stopOpacity={0} />
            <Stop offset={0.92} stopColor={fillColor} stopOpacity={1} />
          </LinearGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop offset={0} stopColor={glowColor} stopOpacity={GLOW_OPACITY} />
            <Stop offset={0.8} stopColor={glowColor} stopOpacity={GLOW_OPACITY / 8} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id={`${id}shadow`}>
            <Stop offset={0} stopColor={palette.black} stopOpacity={shadowOpacity} />
            <Stop offset={0.7} stopColor={palette.black} stopOpacity={shadowOpacity / 5} />
            <Stop offset={1} stopColor={palette.black} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <RingPattern />
        <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
        <Ellipse cx="50%" cy="50%" rx="85%" ry="52%" fill={`url(#${id}glow)`} />
        <Ellipse cx="50%" cy="77%" rx="38%" ry="15%" fill={`url(#${id}shadow)`} />
      </Svg>
    </Layer>
  );
});

const Container = styled.View`
  overflow: hidden;
`;

const Layer = styled(DecorationLayer)`
  z-index: -1;
`;
