import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { DecorationLayer } from '~/atoms/Flex';
import { Icon, type IconName } from '~/atoms/Icon';
import { RingPattern } from '~/components/builds/RingPattern';
import { OrbitIllustration } from '~/components/states/OrbitIllustration';
import { darkTheme, radii } from '~/styles/theme';

const MAX_HEIGHT = 172;
const WINDOW_HEIGHT_FRACTION = 0.22;
const ASPECT_RATIO = 1.6;

export type StateArtworkProps = {
  /** Replaces the orbit illustration. */
  icon?: IconName;
  tone?: 'accent' | 'warning' | 'danger' | 'textMuted';
};

/** An icon on a glow and rings, which fade into the screen's background on every side. */
export function StateArtwork({ icon, tone = 'accent' }: StateArtworkProps): ReactElement {
  const id = useId();
  const { background } = useTheme().colors;
  // The light scheme's tones are darkened for text contrast and would give a grey glow.
  const glowColor = darkTheme.colors[tone];
  const windowHeight = useWindowDimensions().height;
  const height = Math.min(MAX_HEIGHT, Math.round(WINDOW_HEIGHT_FRACTION * windowHeight));

  return (
    <Center aria-hidden style={{ width: Math.round(ASPECT_RATIO * height), height }}>
      <DecorationLayer>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={`${id}fade`}>
              <Stop offset={0.55} stopColor={background} stopOpacity={0} />
              <Stop offset={1} stopColor={background} stopOpacity={1} />
            </RadialGradient>
            <RadialGradient id={`${id}glow`}>
              <Stop offset={0} stopColor={glowColor} stopOpacity={0.46} />
              <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <RingPattern />
          <Rect width="100%" height="100%" fill={`url(#${id}glow)`} />
          <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
        </Svg>
      </DecorationLayer>
      <Center>
        {icon ? (
          <IconRing style={{ padding: Math.round(height / 8) }}>
            <Icon name={icon} size={40} color={tone} />
          </IconRing>
        ) : (
          <OrbitIllustration width={height} color={tone} />
        )}
      </Center>
    </Center>
  );
}

const Center = styled.View`
  align-self: center;
  justify-content: center;
`;

const IconRing = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
