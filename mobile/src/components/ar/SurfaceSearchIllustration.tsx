import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { styled } from 'styled-components/native';

import { palette } from '~/styles/theme';

const SWEEP_DURATION_MS = 3200;
const SWEEP_AMPLITUDE = 36;

/** Rows of studs that widen towards the viewer. */
const STUDS = [0, 1, 2].flatMap((rowIndex) =>
  [-2, -1, 0, 1, 2].map((columnIndex) => ({
    cx: 100 + columnIndex * (22 + 5 * rowIndex),
    cy: 14 + rowIndex * (14 + rowIndex),
    rx: 5 + rowIndex,
    ry: 2.2 + rowIndex / 2,
  }))
);

/** A phone that sweeps over a baseplate. It stands still when the system setting reduces motion. */
export function SurfaceSearchIllustration(): ReactElement {
  const phase = useSharedValue(0);
  const phoneStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: SWEEP_AMPLITUDE * Math.sin(phase.get()) }],
  }));

  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.linear };
    phase.set(withRepeat(withTiming(2 * Math.PI, timing), -1));
  }, [phase]);

  return (
    <Container aria-hidden>
      <Svg width={200} height={62} fill="none">
        <Path
          d="M44 2H156L198 60H2Z"
          stroke={palette.white}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {STUDS.map((stud) => (
          <Ellipse
            key={`${stud.cx},${stud.cy}`}
            {...stud}
            stroke={palette.cyan}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
      <Phone style={phoneStyle}>
        <Svg width={44} height={78}>
          <Rect
            x={2}
            y={2}
            width={40}
            height={74}
            rx={9}
            fill={palette.ink}
            fillOpacity={0.7}
            stroke={palette.white}
            strokeWidth={3}
          />
          <Rect x={16} y={8} width={12} height={3} rx={1.5} fill={palette.white} />
        </Svg>
      </Phone>
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
`;

const Phone = styled(Animated.View)`
  margin-top: -40px;
`;
