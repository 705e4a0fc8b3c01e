import type { Residual } from '../math/leastSquares.js';
import { IDENTITY_MATRIX, transformVector, type Matrix3 } from '../math/matrix.js';
import { convertToRadians } from '../math/scalar.js';
import { findMinimum } from '../math/statistics.js';
import {
  addVectors,
  crossVectors,
  getLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../math/vector.js';
import { getPhotoToRay, type CropCamera, type PhotoSize } from '../views/cropCamera.js';
import type { Segment } from './detectSegments.js';

const AXES = [0, 1, 2];
/** Standard deviation of the direction of a very long segment. */
const MIN_DIRECTION_DEVIATION = convertToRadians(0.15);
/** Standard deviation of one end of a segment against the other, in crop coordinates. */
const END_POINT_DEVIATION = 0.0006;
/** Divided by a line's deviation in radians: the odds that it follows an axis that it fits exactly. */
const INLIER_ODDS_RADIANS = 0.2;
/** Lines with lower odds have no measurable effect. */
const MIN_INLIER_ODDS = 0.001;
/** Nearby segments repeat one edge, so each counts as this fraction of a measurement. */
const LINE_WEIGHT = 0.35;
/** Lower limit of the sine between a ray and an axis; at the vanishing point, direction is undefined. */
const MIN_AXIS_SINE = 0.14;

/** A straight edge of the build, in the crop camera's frame. */
export interface EdgeLine {
  /** Unit normal of the plane through the camera and the edge. */
  planeNormal: Vector3;
  /** Unit ray through the middle of the edge. */
  ray: Vector3;
  /** Of the edge's direction in the image, in square radians. */
  variance: number;
}

/** `segments` are in photo pixels. */
export function createEdgeLines(
  segments: Segment[],
  size: PhotoSize,
  crop: CropCamera
): EdgeLine[] {
  const photoToRay = getPhotoToRay(size, crop);
  return segments.map((segment) => {
    const [start, end] = segment.map((point) =>
      normalizeVector(transformVector(photoToRay, [point[0], point[1], 1]))
    );
    const normal = crossVectors(start, end);
    const length = getLength(normal) / crop.tangent;
    return {
      planeNormal: normalizeVector(normal),
      ray: normalizeVector(addVectors(start, end)),
      variance: MIN_DIRECTION_DEVIATION ** 2 + (END_POINT_DEVIATION / length) ** 2,
    };
  });
}

/**
 * Most straight edges of a brick build follow a lattice axis, so they point at its vanishing point.
 * Returns the angle by which each such line misses the nearest vanishing point, with its derivative
 * by a world rotation vector. `rotation` is crop camera to world; `tolerance` is an extra standard
 * deviation in radians.
 */
export function compareLattice(
  lines: EdgeLine[],
  rotation: Matrix3,
  tolerance: number
): Residual[] {
  const residuals: Residual[] = [];
  for (const line of lines) {
    const normal = transformVector(rotation, line.planeNormal);
    const ray = transformVector(rotation, line.ray);
    const axis = findMinimum(
      AXES,
      (candidate) => Math.abs(normal[candidate]) / getAxisSine(ray, candidate)
    );
    const sine = getAxisSine(ray, axis);
    const value = normal[axis] / sine;
    const variance = line.variance + tolerance * tolerance;
    const odds =
      (INLIER_ODDS_RADIANS / Math.sqrt(variance)) * Math.exp((-value * value) / (2 * variance));
    if (odds < MIN_INLIER_ODDS) continue;
    residuals.push({
      value,
      weight: (LINE_WEIGHT * odds) / (1 + odds) / variance,
      cost: -LINE_WEIGHT * Math.log1p(odds),
      jacobians: [scaleVector(crossVectors(normal, IDENTITY_MATRIX[axis]), 1 / sine)],
    });
  }
  return residuals;
}

function getAxisSine(ray: Vector3, axis: number): number {
  return Math.sqrt(Math.max(1 - ray[axis] * ray[axis], MIN_AXIS_SINE * MIN_AXIS_SINE));
}
