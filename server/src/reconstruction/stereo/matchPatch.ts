import { getCameraDepth, type PosedView } from '../alignment/posedView.js';
import { projectPoint } from '../math/projection.js';
import { computeRamp, convertToRadians } from '../math/scalar.js';
import {
  addScaledVector,
  dotVectors,
  measureAngle,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../math/vector.js';
import { sampleCropMap, type ByteRaster } from '../raster/raster.js';
import { sampleColor } from '../raster/sampleColor.js';
import { correlateColors } from './correlateColors.js';
import type { Patch } from './createPatches.js';

/** The corrections that are tried, in the units of a view's `depth`. A step is about 1.5 map pixels. */
export const DEPTH_OFFSETS = Array.from({ length: 25 }, (_, index) => (index - 12) * 0.018);

/** Cosine between a patch's normal and the direction to a camera from which it has full weight. */
const FULL_WEIGHT_COSINE = 0.3;
/** Between these distances behind a view's depth map, in world units, a patch turns from visible to hidden. */
const VISIBLE_DISTANCE = 0.04;
const HIDDEN_DISTANCE = 0.1;
/**
 * Between these angles of two rays, a target's weight rises from 0 to 1. With less parallax, as between
 * a square-on photo and its mirror image, a small error of pose looks like a large one of depth.
 */
const PARALLAX_RANGE = [convertToRadians(10), convertToRadians(25)] as const;
const MIN_TARGET_WEIGHT = 0.1;

export interface StereoView {
  pose: PosedView;
  /** The view's crop. */
  image: ByteRaster;
}

export function createStereoView(pose: PosedView): StereoView {
  const { image } = pose.surface.view;
  const data = new Uint8Array(image.data.length);
  for (let index = 0; index < data.length; index++) data[index] = 255 * image.data[index];
  return { pose, image: { ...image, data } };
}

/**
 * Scores each of DEPTH_OFFSETS for a patch of `source`: the patch is moved along its rays, and its
 * colours are correlated with those of each of `targets` that sees it.
 */
export function matchPatch(patch: Patch, source: StereoView, targets: StereoView[]): Float64Array {
  const { position, tangent } = source.pose;
  const ray = subtractVectors(patch.center, position);
  const centers = DEPTH_OFFSETS.map((offset) =>
    addScaledVector(position, ray, Math.exp(tangent * offset))
  );
  const sourceColors = createSampler(patch, source)(patch.center);
  const scores = new Float64Array(DEPTH_OFFSETS.length);
  for (const target of targets) {
    const parallax = measureAngle(ray, subtractVectors(patch.center, target.pose.position));
    const weight = measureVisibility(patch, target.pose) * computeRamp(parallax, ...PARALLAX_RANGE);
    if (weight < MIN_TARGET_WEIGHT) continue;
    const sampleColors = createSampler(patch, target);
    centers.forEach((center, index) => {
      // A reflection or an occluder gives no correlation at any offset, so it does not vote.
      scores[index] += weight * Math.max(correlateColors(sourceColors, sampleColors(center)), 0);
    });
  }
  return scores;
}

function measureVisibility({ center, normal }: Patch, view: PosedView): number {
  const [u, v, depth] = projectPoint(view.projection, center);
  const surfaceDepth = getCameraDepth(view, [u, v], sampleCropMap(view.surface.maps.depth, u, v));
  const cosine = dotVectors(normal, normalizeVector(subtractVectors(view.position, center)));
  return (
    sampleCropMap(view.surface.view.mapMask, u, v) *
    computeRamp(cosine, 0, FULL_WEIGHT_COSINE) *
    computeRamp(depth - surfaceDepth, HIDDEN_DISTANCE, VISIBLE_DISTANCE)
  );
}

/**
 * Returns a function that samples the packed RGB colours of `patch` with its centre moved to a point.
 * Each call overwrites the previous result.
 */
function createSampler(
  patch: Patch,
  { pose, image }: StereoView
): (center: Vector3) => Float32Array {
  const projectedCenter = projectPoint(pose.projection, patch.center);
  const footprint = patch.points.map((point) =>
    subtractVectors(projectPoint(pose.projection, point), projectedCenter)
  );
  const colors = new Float32Array(3 * footprint.length);
  const uv = new Float32Array(2);
  const color = new Float32Array(3);
  return (center) => {
    const origin = projectPoint(pose.projection, center);
    for (let index = 0; index < footprint.length; index++) {
      uv[0] = (origin[0] + footprint[index][0] + 1) / 2;
      uv[1] = (origin[1] + footprint[index][1] + 1) / 2;
      sampleColor(image, uv, color);
      for (let channel = 0; channel < 3; channel++) colors[3 * index + channel] = color[channel];
    }
    return colors;
  };
}
