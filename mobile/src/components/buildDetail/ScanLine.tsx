import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { applyOpacity, palette } from '~/styles/theme';

const TRAIL_HEIGHT = 80;
const TRAIL_COLORS = [applyOpacity(palette.cyan, 0), applyOpacity(palette.cyan, 0.42)] as const;
const SWEEP_TIMING = { duration: 2800, easing: Easing.inOut(Easing.quad) };
/** The position with reduced motion, as a fraction of the height. */
const STATIC_POSITION = 0.58;

/** Moves down a parent of the given `height` in an infinite loop. */
export function ScanLine({ height }: { height: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const position = useSharedValue(isMotionReduced ? STATIC_POSITION : 0);
  const sweepStyle = useAnimatedStyle(() => ({
    opacity: interpolate(position.get(), [0, 0.1, 0.9, 1], [0, 1, 1, 0]),
    transform: [{ translateY: position.get() * height - TRAIL_HEIGHT }],
  }));

  useEffect(() => {
    if (!isMotionReduced) {
      position.set(withRepeat(withTiming(1, SWEEP_TIMING), -1));
    }
  }, [isMotionReduced, position]);

  return (
    <Line style={sweepStyle}>
      <LinearGradient colors={TRAIL_COLORS} style={{ height: TRAIL_HEIGHT }} />
    </Line>
  );
}

const Line = styled(Animated.View)`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  border-bottom-width: 2px;
  border-color: ${palette.cyan};
`;
