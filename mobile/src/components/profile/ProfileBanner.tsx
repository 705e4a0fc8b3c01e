import { useId, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Mask, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { DecorationLayer } from '~/atoms/Flex';
import type { BannerPattern } from '~/store/api';
import { type ProfileColorName, profileColors } from '~/styles/profileColors';
import { palette } from '~/styles/theme';

/** One repeat of each pattern, in points. Strokes stay off the edges, where they would be clipped. */
const PATTERN_TILES = {
  dots: { width: 22, height: 22, path: 'M6 11a5 5 0 1 0 10 0a5 5 0 1 0 -10 0' },
  wall: { width: 48, height: 40, path: 'M0 10H48M0 30H48M12 10V30M36 0V10M36 30V40' },
  grid: { width: 22, height: 22, path: 'M0 11H22M11 0V22' },
} as const;

const STROKE_OPACITY = { dark: 0.3, light: 0.16 };

type ProfileBannerProps = ViewProps & { color: ProfileColorName; pattern: BannerPattern };

/** Has no intrinsic size: `style` sets it. */
export function ProfileBanner({
  color,
  pattern,
  children,
  ...viewProps
}: ProfileBannerProps): ReactElement {
  const gradientId = useId();

  return (
    <Container {...viewProps}>
      <DecorationLayer aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0%" y1="0%" x2="100%" y2="70%">
              <Stop offset={0} stopColor={profileColors[color]} stopOpacity={1} />
              <Stop offset={1} stopColor={profileColors[color]} stopOpacity={0.35} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {pattern !== 'plain' && <FadingPattern key={pattern} {...PATTERN_TILES[pattern]} />}
        </Svg>
      </DecorationLayer>
      {children}
    </Container>
  );
}

type FadingPatternProps = { width: number; height: number; path: string };

function FadingPattern({ width, height, path }: FadingPatternProps): ReactElement {
  const { colors, scheme } = useTheme();
  const id = useId();

  return (
    <>
      <Defs>
        <Pattern id={`${id}tile`} width={width} height={height} patternUnits="userSpaceOnUse">
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeOpacity={STROKE_OPACITY[scheme]}
            strokeWidth={1.2}
          />
        </Pattern>
        <LinearGradient id={`${id}fade`} x1="0%" y1="0%" x2="0%" y2="100%">
          <Stop offset={0} stopColor={palette.white} stopOpacity={1} />
          <Stop offset={1} stopColor={palette.white} stopOpacity={0.15} />
        </LinearGradient>
        <Mask id={`${id}mask`}>
          <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
        </Mask>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}tile)`} mask={`url(#${id}mask)`} />
    </>
  );
}

const Container = styled.View`
  overflow: hidden;
`;
