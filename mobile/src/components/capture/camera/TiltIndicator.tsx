import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { styled } from 'styled-components/native';

import { OverlayPill } from '~/components/viewer/OverlayPill';
import { useTilt } from '~/hooks/capture/useTilt';
import type { Angle } from '~/store/api';
import { palette, radii, spacing } from '~/styles/theme';
import { PITCH_RANGES, type PitchRange } from '~/utils/capture/tilt';

const MAX_PITCH_DEGREES = 90;
const POINTS_PER_DEGREE = 1.3;
const MARKER_SIZE = 14;
const MARKER_TIMING = { duration: 150 };

const STATUS_ICONS = {
  tooLow: { icon: 'arrow-up-circle', iconColor: 'warning' },
  good: { icon: 'check-circle', iconColor: 'success' },
  tooHigh: { icon: 'arrow-down-circle', iconColor: 'warning' },
} as const;

type TiltIndicatorProps = { angle: Angle };

/** Overlays the viewfinder. Only this component renders at the motion sensor's rate. */
export function TiltIndicator({ angle }: TiltIndicatorProps): ReactElement | null {
  const { t } = useTranslation('capture');
  const tilt = useTilt(PITCH_RANGES[angle]);

  return (
    tilt && (
      <Overlay>
        <PitchGauge pitchDegrees={tilt.pitchDegrees} range={PITCH_RANGES[angle]} />
        <Advice aria-live="polite">
          <OverlayPill label={t(`camera.tilt.${tilt.status}`)} {...STATUS_ICONS[tilt.status]} />
        </Advice>
      </Overlay>
    )
  );
}

type PitchGaugeProps = { pitchDegrees: number; range: PitchRange };

/** The marker rises as the phone goes higher above the build. */
function PitchGauge({ pitchDegrees, range: { min, max } }: PitchGaugeProps): ReactElement {
  const offset = Math.max(0, pitchDegrees) * POINTS_PER_DEGREE;
  const markerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-offset, MARKER_TIMING) }],
  }));
  const targetStyle = {
    bottom: min * POINTS_PER_DEGREE,
    height: (max - min) * POINTS_PER_DEGREE + MARKER_SIZE,
  };

  return (
    <Gauge aria-hidden>
      <Track>
        <Target style={targetStyle} />
        <Marker style={markerStyle} />
      </Track>
    </Gauge>
  );
}

const Overlay = styled.View`
  position: absolute;
  inset: 0;
  align-items: flex-end;
  justify-content: center;
  pointer-events: none;
`;

const Advice = styled.View`
  position: absolute;
  left: ${spacing.xl}px;
  right: ${spacing.xl}px;
  bottom: ${spacing.xl}px;
  align-items: center;
`;

const Gauge = styled.View`
  margin-right: ${spacing.sm}px;
  padding: 3px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.overlay};
`;

const Track = styled.View`
  justify-content: flex-end;
  width: ${MARKER_SIZE}px;
  height: ${MAX_PITCH_DEGREES * POINTS_PER_DEGREE + MARKER_SIZE}px;
`;

const Target = styled.View`
  position: absolute;
  width: ${MARKER_SIZE}px;
  border-radius: ${radii.pill}px;
  background-color: ${({ theme }) => theme.colors.success};
`;

const Marker = styled(Animated.View)`
  height: ${MARKER_SIZE}px;
  border: 2px solid ${palette.ink};
  border-radius: ${radii.pill}px;
  background-color: ${palette.white};
`;
