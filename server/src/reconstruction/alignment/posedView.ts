import {
  createRotation,
  multiplyMatrices,
  transformVector,
  transposeMatrix,
  type Matrix3,
} from '../math/matrix.js';
import type { Projection } from '../math/projection.js';
import {
  addScaledVector,
  crossVectors,
  dotVectors,
  readVector,
  type Vector2,
  type Vector3,
} from '../math/vector.js';
import { createCropProjection } from '../views/cropCamera.js';
import { estimateRotation } from '../views/rotationEstimate.js';
import type { View } from '../views/view.js';
import type { ViewSurface } from './viewSurface.js';

/**
 * A view's parameters correct the network's estimate. Indices 0-2: rotation vector; 3-5: translation;
 * 6: log scale, all about the origin; 7-9: depth added per unit of u, v and predicted depth.
 */
export const PARAMETER_COUNT = 10;

/** Prior standard deviations, as multiples of the network's expected error of each field. */
const PRIOR_ERROR_FACTORS = { center: 1.2, height: 1.9, logSize: 1.9 };

const DEPTH_TERM_DEVIATIONS = [0.07, 0.07, 0.14];

/**
 * A view placed in the world frame: +Y up, the table near y = 0, X and Z along the brick lattice,
 * and the build's longest side near 1.
 */
export interface PosedView {
  surface: ViewSurface;
  /** The network knows the azimuth only modulo 90 degrees; this selects one of the 4. */
  quadrant: number;
  parameters: readonly number[];
  /** Radians, before the correction by `parameters`. */
  azimuth: number;
  /** From the crop camera's frame to the world frame. */
  rotation: Matrix3;
  position: Vector3;
  /** From the world frame to crop coordinates. */
  projection: Projection;
  tangent: number;
  /** The crop's half width at `distance`. */
  halfWidth: number;
  /** Camera depth of the reference point. */
  distance: number;
  /** World positions of `surface.samples`. */
  points: Vector3[];
}

type ViewPose = Omit<PosedView, 'points'>;

export function createPosedView(
  surface: ViewSurface,
  quadrant: number,
  parameters: readonly number[] = new Array<number>(PARAMETER_COUNT).fill(0)
): PosedView {
  const { camera, crop } = surface.view;
  const { azimuth, rotation: estimatedRotation } = estimateRotation(surface.view, quadrant);
  const center = transformVector(estimatedRotation, camera.center);

  const correction = createRotation(readVector(parameters, 0));
  const rotation = multiplyMatrices(correction, estimatedRotation);
  const worldToCamera = transposeMatrix(rotation);
  const { tangent } = crop;
  const halfWidth = Math.exp(parameters[6] - camera.logSize);
  const distance = halfWidth / tangent;
  const referenceOffset = transformVector(correction, [-center[0], camera.height, -center[2]]);
  const referencePoint = addScaledVector(readVector(parameters, 1), referenceOffset, halfWidth);
  const position = addScaledVector(referencePoint, worldToCamera[2], -distance);
  const projection = createCropProjection(worldToCamera, position, tangent);
  const pose = {
    surface,
    quadrant,
    parameters,
    azimuth,
    rotation,
    position,
    projection,
    tangent,
    halfWidth,
    distance,
  };
  const points = surface.samples.map(({ coordinates, depth }) =>
    unprojectPixel(pose, coordinates, depth)
  );
  return { ...pose, points };
}

/** Converts a value of the view's `depth` map to camera depth in world units. */
export function getCameraDepth(pose: ViewPose, coordinates: Vector2, depth: number): number {
  const { parameters } = pose;
  const corrected =
    depth * (1 + parameters[9]) + coordinates[0] * parameters[7] + coordinates[1] * parameters[8];
  return pose.distance * Math.exp(pose.tangent * corrected);
}

/** Returns the world direction of a pixel's ray, scaled to a camera depth of 1. */
export function getPixelRay({ rotation, tangent }: ViewPose, coordinates: Vector2): Vector3 {
  return transformVector(rotation, [coordinates[0] * tangent, coordinates[1] * tangent, 1]);
}

export function unprojectPixel(pose: ViewPose, coordinates: Vector2, depth: number): Vector3 {
  return addScaledVector(
    pose.position,
    getPixelRay(pose, coordinates),
    getCameraDepth(pose, coordinates, depth)
  );
}

/** Returns the view's estimate of log(world unit / 0.1 m). */
export function getLogMetricScale({ surface, halfWidth }: PosedView): number {
  return surface.view.camera.logMetric - Math.log(halfWidth);
}

/** Returns the prior standard deviation of each parameter. */
export function getPriorDeviations(view: View): number[] {
  const { camera, cameraErrors } = view;

  const getDeviation = (field: keyof typeof PRIOR_ERROR_FACTORS): number =>
    PRIOR_ERROR_FACTORS[field] * cameraErrors[field];
  const halfWidth = Math.exp(-camera.logSize);
  return [
    ...estimateRotation(view, 0).deviations,
    ...(['center', 'height', 'center'] as const).map((field) => getDeviation(field) * halfWidth),
    getDeviation('logSize'),
    ...DEPTH_TERM_DEVIATIONS,
  ];
}

/** Returns d(gradient . point) / d(parameters) for a point that moves with a view. */
export function createJacobian(point: Vector3, gradient: Vector3, depthTerms: Vector3): number[] {
  const rotation = crossVectors(point, gradient);
  // Spread syntax is several times slower, and this runs for every residual.
  // prettier-ignore
  return [
    rotation[0], rotation[1], rotation[2],
    gradient[0], gradient[1], gradient[2],
    dotVectors(point, gradient),
    depthTerms[0], depthTerms[1], depthTerms[2],
  ];
}
