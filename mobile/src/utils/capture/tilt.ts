import type { Angle } from '~/store/api';

/** In degrees below the horizon. */
export type PitchRange = { min: number; max: number };

export type TiltStatus = 'tooLow' | 'good' | 'tooHigh';

const SIDE_RANGE: PitchRange = { min: 20, max: 40 };

/** The elevations of the guided photos on which the reconstruction networks were trained. */
export const PITCH_RANGES: Record<Angle, PitchRange> = {
  front: SIDE_RANGE,
  back: SIDE_RANGE,
  left: SIDE_RANGE,
  top: { min: 65, max: 90 },
};

/** Keeps an unsteady hand at the edge of the range from toggling the status. */
const HYSTERESIS_DEGREES = 3;

export function getTiltStatus(
  pitchDegrees: number,
  { min, max }: PitchRange,
  previousStatus?: TiltStatus
): TiltStatus {
  const margin = previousStatus === 'good' ? HYSTERESIS_DEGREES : 0;
  if (pitchDegrees < min - margin) {
    return 'tooLow';
  }
  return pitchDegrees > max + margin ? 'tooHigh' : 'good';
}
