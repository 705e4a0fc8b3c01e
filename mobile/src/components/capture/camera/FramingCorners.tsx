import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { styled } from 'styled-components/native';

import { palette } from '~/styles/theme';

const CORNER_PATH = 'M3 45V27A24 24 0 0 1 27 3H45';

/** Clockwise from the top left. */
const CORNER_POSITIONS: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

export function FramingCorners(): ReactElement {
  return (
    <Frame aria-hidden>
      {CORNER_POSITIONS.map((position, index) => (
        <Corner key={index} style={[position, { transform: [{ rotate: `${index * 90}deg` }] }]}>
          <Svg width={48} height={48} fill="none" strokeLinecap="round">
            <Path d={CORNER_PATH} stroke={palette.black} strokeOpacity={0.25} strokeWidth={5} />
            <Path d={CORNER_PATH} stroke={palette.cyan} strokeWidth={3} />
          </Svg>
        </Corner>
      ))}
    </Frame>
  );
}

const Frame = styled.View`
  position: absolute;
  inset: 12px;
  pointer-events: none;
`;

const Corner = styled.View`
  position: absolute;
`;
