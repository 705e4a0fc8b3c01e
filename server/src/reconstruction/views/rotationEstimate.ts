import type { Matrix3 } from '../math/matrix.js';
import {
  addScaledVector,
  crossVectors,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../math/vector.js';
import type { View } from './view.js';

/** Standard deviations in radians per unit of the network's expected error of `up` and `yaw`. */
const TILT_ERROR_FACTOR = 0.8;
const YAW_ERROR_FACTOR = 0.3;

export interface RotationEstimate {
  /** From the crop camera's frame to the world frame. */
  rotation: Matrix3;
  /** Of the camera around +Y, in radians. */
  azimuth: number;
  /** Standard deviation about each world axis, in radians. */
  deviations: Vector3;
}

/** The network knows the azimuth only modulo 90 degrees; `quadrant` (0 to 3) selects one. */
export function estimateRotation(
  { camera, cameraErrors }: Pick<View, 'camera' | 'cameraErrors'>,
  quadrant: number
): RotationEstimate {
  const azimuth = Math.atan2(camera.yaw[1], camera.yaw[0]) / 4 + (quadrant * Math.PI) / 2;
  const up = normalizeVector(camera.up);
  const heading = normalizeVector(addScaledVector([1, 0, 0], up, -up[0]));
  const xAxis = addScaledVector(
    scaleVector(heading, Math.cos(azimuth)),
    crossVectors(heading, up),
    Math.sin(azimuth)
  );
  const tiltDeviation = TILT_ERROR_FACTOR * cameraErrors.up;
  return {
    rotation: [xAxis, up, crossVectors(xAxis, up)],
    azimuth,
    deviations: [tiltDeviation, YAW_ERROR_FACTOR * cameraErrors.yaw, tiltDeviation],
  };
}
