import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Ellipse, G } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { BuildBackdrop } from '~/components/builds/BuildBackdrop';
import { illustrations } from '~/styles/illustrations';

const ORBIT = { cx: 195, cy: 300, rx: 180, ry: 73 };

/** Takes the height that the rest of the screen leaves. */
export function SignInArtwork(): ReactElement {
  const { colors, palette } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Backdrop
      aria-hidden
      color={palette.cyan}
      baseColor="background"
      hasFloorShadow={false}
      style={{ paddingTop: insets.top }}>
      <Frame>
        <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 390 440">
          <G fill="none" stroke={colors.accent} transform={`rotate(-10 ${ORBIT.cx} ${ORBIT.cy})`}>
            <Ellipse {...ORBIT} strokeWidth={14} strokeOpacity={0.04} />
            <Ellipse {...ORBIT} strokeWidth={7} strokeOpacity={0.1} />
            <Ellipse {...ORBIT} strokeWidth={2} />
          </G>
        </Svg>
        <Illustration source={illustrations.smallCottage} contentFit="contain" />
      </Frame>
    </Backdrop>
  );
}

const Backdrop = styled(BuildBackdrop)`
  flex-grow: 5;
`;

const Frame = styled.View`
  flex-grow: 1;
  min-height: 150px;
`;

const Illustration = styled(Image)`
  position: absolute;
  top: 10%;
  left: 16%;
  width: 68%;
  height: 79%;
`;
