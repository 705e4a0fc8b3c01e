import type { Residual } from '../math/leastSquares.js';
import { transformVector } from '../math/matrix.js';
import { projectPoint } from '../math/projection.js';
import {
  addVectors,
  dotVectors,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector2,
  type Vector3,
} from '../math/vector.js';
import { sampleCropMap, sampleCropVector } from '../raster/raster.js';
import { createJacobian, getCameraDepth, getPixelRay, type PosedView } from './posedView.js';
import { getCauchyCost, getCauchyWeight } from './robustLoss.js';
import { getMaskDistance, type SurfaceSample } from './viewSurface.js';

/** Depth errors are correlated, so the samples of a view together weigh as much as this many. */
const EFFECTIVE_SAMPLE_COUNT = 40;
/** Standard deviation of the RGB distance (channels in 0..1) between two views of one point. */
const COLOR_DEVIATION = 0.2;
const MAX_SQUARED_COLOR_ERROR = 3;
/** Distance from the silhouette cone, in world units, up to which a point counts as inside. */
const MAX_INSIDE_DISTANCE = 0.001;
/** Two samples can be one surface if the dot product of their normals exceeds this. */
const MIN_NORMAL_AGREEMENT = 0.3;
/** Lower limit of the cosine between a ray and the surface normal. */
const MIN_SLOPE = 0.2;
/** Fraction of a sample's depth variance that applies in every direction. */
const ISOTROPIC_VARIANCE_FRACTION = 0.15;
/** Squared error, in standard deviations, at which the probability of a match falls to 1 / e. */
const MATCH_SQUARED_SCALE = 5;
/** Weight of a point in front of the target's surface, relative to one outside its silhouette. */
const FREE_SPACE_WEIGHT = 0.5;

/** A sample of the source view, projected into the target view. */
interface ProjectedSample {
  source: PosedView;
  target: PosedView;
  sample: SurfaceSample;
  point: Vector3;
  targetCoordinates: Vector2;
  targetDepth: number;
}

/**
 * Tests the samples of `source` against the silhouette and depth map of `target`. A sample's residual
 * is its distance to the silhouette cone if it is outside the mask, otherwise its distance to the
 * tangent plane of the target's surface. `tolerance` is an extra standard deviation in world units.
 */
export function compareSurfaces(
  source: PosedView,
  target: PosedView,
  tolerance: number
): Residual[] {
  const sampleWeight = EFFECTIVE_SAMPLE_COUNT / source.points.length;
  const residuals: Residual[] = [];
  source.points.forEach((point, index) => {
    const [u, v, targetDepth] = projectPoint(target.projection, point);
    const maskDistance = getMaskDistance(target.surface, u, v);
    if (targetDepth <= 0 || maskDistance === null) return;
    const sample = source.surface.samples[index];
    const projected: ProjectedSample = {
      source,
      target,
      sample,
      point,
      targetCoordinates: [u, v],
      targetDepth,
    };

    const coneDistance = maskDistance * targetDepth * target.tangent;
    const residual =
      coneDistance > MAX_INSIDE_DISTANCE
        ? createSilhouetteResidual(projected, coneDistance, tolerance)
        : createDepthResidual(projected, tolerance);
    if (!residual) return;
    residual.weight *= sampleWeight;
    residual.cost *= sampleWeight;
    residuals.push(residual);
  });
  return residuals;
}

function createSilhouetteResidual(
  projected: ProjectedSample,
  value: number,
  tolerance: number
): Residual {
  const gradient = getConeNormal(projected.target, projected.targetCoordinates);
  const sourceTerms = linearizeSource(projected, gradient);
  const variance = sourceTerms.variance + tolerance ** 2;
  const squaredError = value ** 2 / variance;
  return {
    value,
    weight: getCauchyWeight(squaredError) / variance,
    cost: getCauchyCost(squaredError),
    jacobians: [
      sourceTerms.jacobian,
      createJacobian(projected.point, scaleVector(gradient, -1), [0, 0, 0]),
    ],
  };
}

/** Returns null for a point that is hidden behind another surface, which constrains nothing. */
function createDepthResidual(projected: ProjectedSample, tolerance: number): Residual | null {
  const { source, target, sample, point, targetCoordinates, targetDepth } = projected;
  const { maps } = target.surface;
  const u = targetCoordinates[0];
  const v = targetCoordinates[1];
  const otherDepth = sampleCropMap(maps.depth, u, v);
  const ray = getPixelRay(target, targetCoordinates);
  const ownNormal = transformVector(source.rotation, sample.normal);
  const otherNormal = transformVector(target.rotation, sampleCropVector(maps.normal, u, v));
  const isFacing =
    dotVectors(ownNormal, otherNormal) > MIN_NORMAL_AGREEMENT && dotVectors(ownNormal, ray) < 0;
  const gradient = normalizeVector(isFacing ? addVectors(ownNormal, otherNormal) : otherNormal);
  const slope = Math.max(-dotVectors(gradient, ray), MIN_SLOPE);
  // Positive in front of the target's surface.
  const value = slope * (getCameraDepth(target, targetCoordinates, otherDepth) - targetDepth);
  if (!isFacing && value <= 0) return null;

  const sourceTerms = linearizeSource(projected, gradient);
  const targetDeviation = sampleCropMap(maps.depthError, u, v) * target.halfWidth * slope;
  const variance = sourceTerms.variance + targetDeviation ** 2 + tolerance ** 2;
  const squaredError = value ** 2 / variance;
  const colorDifference = subtractVectors(sample.color, sampleCropVector(maps.color, u, v));
  const colorError = dotVectors(colorDifference, colorDifference) / COLOR_DEVIATION ** 2;
  const match = isFacing ? Math.exp(-squaredError / MATCH_SQUARED_SCALE) : 0;
  const violation = value > 0 ? FREE_SPACE_WEIGHT * (1 - match) : 0;
  const targetDepthTerms = getDepthTerms(
    targetCoordinates,
    otherDepth,
    slope * targetDepth * target.tangent
  );
  return {
    value,
    weight: (match / (1 + colorError) + violation * getCauchyWeight(squaredError)) / variance,
    cost:
      violation * getCauchyCost(squaredError) +
      match * (Math.min(colorError, MAX_SQUARED_COLOR_ERROR) - 1),
    jacobians: [
      sourceTerms.jacobian,
      createJacobian(point, scaleVector(gradient, -1), targetDepthTerms),
    ],
  };
}

/** Returns the Jacobian and the variance of the source point's position along `gradient`. */
function linearizeSource(
  { source, sample, point }: ProjectedSample,
  gradient: Vector3
): { jacobian: number[]; variance: number } {
  const slope = dotVectors(subtractVectors(point, source.position), gradient) / source.distance;
  const depthTerms = getDepthTerms(sample.coordinates, sample.depth, slope * source.halfWidth);
  return {
    jacobian: createJacobian(point, gradient, depthTerms),
    variance:
      (sample.depthError * source.halfWidth) ** 2 * (ISOTROPIC_VARIANCE_FRACTION + slope ** 2),
  };
}

function getDepthTerms(coordinates: Vector2, depth: number, factor: number): Vector3 {
  return [coordinates[0] * factor, coordinates[1] * factor, depth * factor];
}

/** Returns the world direction in which the distance to the view's silhouette cone grows. */
function getConeNormal({ surface, rotation, tangent }: PosedView, [u, v]: Vector2): Vector3 {
  const distances = surface.maskDistance;
  const step = 2 / distances.width;
  const [x, y] = normalizeVector([
    sampleCropMap(distances, u + step, v) - sampleCropMap(distances, u - step, v),
    sampleCropMap(distances, u, v + step) - sampleCropMap(distances, u, v - step),
    0,
  ]);
  return transformVector(rotation, [x, y, -(x * u + y * v) * tangent]);
}
