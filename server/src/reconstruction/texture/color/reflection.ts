import type { CalibratedPhoto } from '../../buildGeometry.js';
import { projectPoint } from '../../math/projection.js';
import {
  addScaledVector,
  dotVectors,
  normalizeVector,
  readVector,
  subtractVectors,
} from '../../math/vector.js';
import { sampleRaster } from '../../raster/raster.js';
import type { Surface } from '../surfels/sampleSurface.js';

/**
 * A reflection is 4 values: its strength, which is the reflected light per transmitted light, then
 * the mirrored red, green and blue times the strength. Squared sRGB stands for linear light.
 */
export const REFLECTION_SIZE = 4;

/** Relative to a polished plane. Less than 1, because removing too much shifts the hue. */
const GLOSS_FACTOR = 0.85;
/** Above this cosine of incidence, the reflectance is within 0.01 of that at normal incidence. */
const MAX_GRAZING_COSINE = 0.6;
/** Beyond this, a small error of the normal would change the colour too much. */
const MAX_REFLECTANCE = 0.35;
// Limits for a matt face, or one that mirrors something darker than the table.
/** Fraction of a channel's linear value. */
const MAX_REMOVED_FRACTION = 0.85;
/** Fraction of the brightest channel's linear value, per unit of strength. */
const MAX_REMOVED_FRACTION_PER_STRENGTH = 2.2;

/** Returns per surfel with a positive score the reflection of the table that `photo` shows on it. */
export function estimateReflections(
  { count, positions, normals, flatness }: Surface,
  { pixels, projection, cameraPosition }: CalibratedPhoto,
  scores: Float32Array
): Float32Array {
  const reflections = new Float32Array(REFLECTION_SIZE * count);
  for (let surfel = 0; surfel < count; surfel++) {
    if (scores[surfel] === 0 || flatness[surfel] === 0) continue;
    const point = readVector(positions, surfel);
    const normal = readVector(normals, surfel);
    const incoming = normalizeVector(subtractVectors(point, cameraPosition));
    const cosine = -dotVectors(incoming, normal);
    const outgoing = addScaledVector(incoming, normal, 2 * cosine);
    if (cosine > MAX_GRAZING_COSINE || outgoing[1] >= 0) continue;
    // Schlick's approximation, less the reflectance that a face has at every angle.
    const reflectance =
      GLOSS_FACTOR * flatness[surfel] * Math.min((1 - cosine) ** 5, MAX_REFLECTANCE);
    const tablePoint = addScaledVector(point, outgoing, -point[1] / outgoing[1]);
    const [x, y] = projectPoint(projection, tablePoint);
    const strength = reflectance / (1 - reflectance);
    reflections[REFLECTION_SIZE * surfel] = strength;
    for (let channel = 0; channel < 3; channel++) {
      reflections[REFLECTION_SIZE * surfel + 1 + channel] =
        strength * sampleRaster(pixels, x, y, channel) ** 2;
    }
  }
  return reflections;
}

/** Copies element `sourceIndex` of the reflections `source` to element `targetIndex` of `target`. */
export function copyReflection(
  source: Float32Array,
  sourceIndex: number,
  target: Float32Array,
  targetIndex: number
): void {
  for (let offset = 0; offset < REFLECTION_SIZE; offset++) {
    target[REFLECTION_SIZE * targetIndex + offset] = source[REFLECTION_SIZE * sourceIndex + offset];
  }
}

/** Removes element `index` of `reflections` from the sRGB `color`, in place. */
export function removeReflection(
  color: Float32Array,
  reflections: Float32Array,
  index: number
): void {
  const start = REFLECTION_SIZE * index;
  const strength = reflections[start];
  if (strength === 0) return;
  const brightness = Math.max(color[0], color[1], color[2]);
  const maxDecrease = MAX_REMOVED_FRACTION_PER_STRENGTH * strength * brightness * brightness;
  // All channels share one fraction of the change, so that limiting it does not shift the hue.
  let fraction = 1;
  for (let channel = 0; channel < 3; channel++) {
    const light = color[channel] * color[channel];
    const decrease = reflections[start + 1 + channel] - strength * light;
    const limit = Math.min(MAX_REMOVED_FRACTION * light, maxDecrease);
    if (fraction * decrease > limit) fraction = limit / decrease;
  }
  for (let channel = 0; channel < 3; channel++) {
    const light = color[channel] * color[channel];
    const decrease = reflections[start + 1 + channel] - strength * light;
    // Brightening the other channels would oversaturate a face whose normal is inexact.
    if (decrease > 0) color[channel] = Math.sqrt(light - fraction * decrease);
  }
}
