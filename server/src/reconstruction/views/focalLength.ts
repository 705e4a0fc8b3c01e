import { computeRamp } from '../math/scalar.js';
import { computeWeightedMean } from '../math/statistics.js';
import type { View } from './view.js';

/** 35 mm equivalent focal length of a typical phone's main camera. */
export const MAIN_CAMERA_FOCAL_LENGTH_MM = 26;

/** Weight of the estimate, against the main camera's focal length, where the two are close. */
const MIN_ESTIMATE_WEIGHT = 0.35;
/** The weight rises to 1 over this range of log(estimate / main camera): the user zoomed in. */
const ZOOM_LOG_RATIO_RANGE = [0.1, 0.3] as const;

/** Returns one focal length for all photos, from the strength of the perspective in each. */
export function estimateFocalLength(
  views: Pick<View, 'crop' | 'camera' | 'cameraErrors'>[]
): number {
  const logRatio = computeWeightedMean(
    views.map(
      ({ crop, camera }) =>
        Math.log((crop.focalLengthMm * crop.tangent) / MAIN_CAMERA_FOCAL_LENGTH_MM) -
        camera.logTangent
    ),
    views.map(({ cameraErrors }) => cameraErrors.logTangent ** -2)
  );
  const zoomEvidence = computeRamp(logRatio, ...ZOOM_LOG_RATIO_RANGE);
  const weight = MIN_ESTIMATE_WEIGHT + (1 - MIN_ESTIMATE_WEIGHT) * zoomEvidence;
  return MAIN_CAMERA_FOCAL_LENGTH_MM * Math.exp(weight * logRatio);
}
