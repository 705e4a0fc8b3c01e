import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';

const PULSE_OPACITY = 0.5;
const PULSE_DURATION_MS = 900;

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width = '100%',
  height,
  aspectRatio,
  radius = 6,
  style,
}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.skeleton;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the animation when the system setting reduces motion.
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, aspectRatio, borderRadius: radius, backgroundColor },
        style,
        pulseStyle,
      ]}
    />
  );
}

/** Presents the skeletons inside it to screen readers as one "Loading" element. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation();

  return <View accessible role="progressbar" aria-label={t('loading')} {...viewProps} />;
}
