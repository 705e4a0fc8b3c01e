import { convertToDegrees } from '../math/scalar.js';
import type { PhotoAngle } from '../types.js';

/** An azimuth relative to the front camera from which a photo may have been taken. */
interface AzimuthHypothesis {
  meanDegrees: number;
  deviationDegrees: number;
  cost: number;
}

const AZIMUTH_HYPOTHESES: Record<PhotoAngle, AzimuthHypothesis[]> = {
  front: [{ meanDegrees: 0, deviationDegrees: 12, cost: 0 }],
  back: [{ meanDegrees: 180, deviationDegrees: 12, cost: 0 }],
  // Users confuse left and right.
  left: [
    { meanDegrees: -90, deviationDegrees: 12, cost: 0 },
    { meanDegrees: 90, deviationDegrees: 12, cost: 12 },
  ],
  // A top photo can be taken from any side, but another than the front needs clear evidence.
  top: [
    { meanDegrees: 0, deviationDegrees: 25, cost: 0 },
    { meanDegrees: 0, deviationDegrees: Infinity, cost: 14 },
  ],
};

/** Returns the negative log prior of a photo's azimuth, in radians relative to the front camera. */
export function computeAngleCost(angle: PhotoAngle, azimuth: number): number {
  const costs = AZIMUTH_HYPOTHESES[angle].map(({ meanDegrees, deviationDegrees, cost }) => {
    const difference = convertToDegrees(azimuth) - meanDegrees;
    const wrappedDifference = difference - 360 * Math.round(difference / 360);
    return cost + (wrappedDifference / deviationDegrees) ** 2 / 2;
  });
  return Math.min(...costs);
}
