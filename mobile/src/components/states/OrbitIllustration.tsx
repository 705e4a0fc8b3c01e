import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '~/styles/theme';

const VIEW_BOX = { width: 96, height: 72 };

/** In view box units: the camera's position, and the point on the cube where its ray ends. */
const CAMERAS = {
  front: { x: 80, y: 57.5, targetX: 55, targetY: 44 },
  back: { x: 16, y: 31, targetX: 48, targetY: 42 },
  left: { x: 16, y: 57.5, targetX: 41, targetY: 44 },
  top: { x: 48, y: 7, targetX: 48, targetY: 31 },
};

type OrbitIllustrationProps = {
  /** Position of the camera dot. */
  angle?: keyof typeof CAMERAS;
  width?: number;
  /** Colour of the camera dot. */
  color?: ColorName;
};

export function OrbitIllustration({
  angle = 'front',
  width = 96,
  color = 'accent',
}: OrbitIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const { x, y, targetX, targetY } = CAMERAS[angle];
  const isBehindCube = angle === 'back';
  const camera = (
    <G>
      <Line
        x1={x}
        y1={y}
        x2={targetX}
        y2={targetY}
        stroke={colors[color]}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Circle cx={x} cy={y} r={isBehindCube ? 5 : 6} fill={colors[color]} />
    </G>
  );

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      <Ellipse
        cx={48}
        cy={45}
        rx={40}
        ry={20}
        fill="none"
        stroke={colors.textMuted}
        strokeDasharray="3 4"
      />
      {isBehindCube && camera}
      <Path d="M48 24l13 7-13 7-13-7z" fill={colors.cubeTop} />
      <Path d="M35 31l13 7v14l-13-7z" fill={colors.cubeLeft} />
      <Path d="M61 31l-13 7v14l13-7z" fill={colors.cubeRight} />
      {!isBehindCube && camera}
    </Svg>
  );
}
