import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;
const PRESS_TIMING = { duration: 100 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressableScaleProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Base of every control. With reduced motion, only the opacity shows the press. */
export function PressableScale({
  style,
  onPressIn,
  onPressOut,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const idleOpacity =
    pressableProps.disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [idleOpacity, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePressIn(event: GestureResponderEvent): void {
    pressProgress.set(withTiming(1, PRESS_TIMING));
    onPressIn?.(event);
  }

  function handlePressOut(event: GestureResponderEvent): void {
    pressProgress.set(withTiming(0, PRESS_TIMING));
    onPressOut?.(event);
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      style={[style, animatedStyle]}
    />
  );
}
