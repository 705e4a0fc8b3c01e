import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled, useTheme } from 'styled-components/native';

const BAR_HEIGHT = 8;

type ProgressBarProps = {
  /** 0 to 1; values outside that range are clamped. */
  progress: number;
  /** Accessibility label. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  const { gradient } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}>
      <Bar style={widthStyle}>
        <LinearGradient
          colors={gradient}
          start={{ x: 1, y: 0 }}
          end={{ x: 0, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Bar>
    </Track>
  );
}

const Track = styled.View`
  align-self: stretch;
  height: ${BAR_HEIGHT}px;
  border-radius: ${BAR_HEIGHT / 2}px;
  background-color: ${({ theme }) => theme.colors.track};
`;

const Bar = styled(Animated.View)`
  height: ${BAR_HEIGHT}px;
  border-radius: ${BAR_HEIGHT / 2}px;
  overflow: hidden;
`;
