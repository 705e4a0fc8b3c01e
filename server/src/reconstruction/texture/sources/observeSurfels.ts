import { projectPoint } from '../../math/projection.js';
import { readVector } from '../../math/vector.js';
import { sampleColor } from '../../raster/sampleColor.js';
import type { PhotoAngle } from '../../types.js';
import { estimateReflections, removeReflection } from '../color/reflection.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { type PhotoVisibility, scorePoint } from './photoVisibility.js';

/** What one photo shows at each surfel. */
export interface Observation {
  angle: PhotoAngle;
  /** From 0 (not shown) to 1 (shown square-on). */
  scores: Float32Array;
  /** sRGB in 0..255 without the reflection, where the score is positive. */
  colors: Float32Array;
  /** As `estimateReflections` returns them. */
  reflections: Float32Array;
}

export function observeSurfels(surface: Surface, visibility: PhotoVisibility): Observation {
  const { count, positions, normals } = surface;
  const { angle, pixels, projection } = visibility.photo;
  const scores = new Float32Array(count);
  for (let surfel = 0; surfel < count; surfel++) {
    scores[surfel] = scorePoint(
      visibility,
      readVector(positions, surfel),
      readVector(normals, surfel)
    );
  }
  const reflections = estimateReflections(surface, visibility.photo, scores);
  const colors = new Float32Array(3 * count);
  const uv = new Float32Array(2);
  const color = new Float32Array(3);
  for (let surfel = 0; surfel < count; surfel++) {
    if (scores[surfel] === 0) continue;
    const [x, y] = projectPoint(projection, readVector(positions, surfel));
    if (x < 0 || y < 0 || x > pixels.width || y > pixels.height) scores[surfel] = 0;
    uv[0] = x / pixels.width;
    uv[1] = y / pixels.height;
    sampleColor(pixels, uv, color);
    removeReflection(color, reflections, surfel);
    colors.set(color, 3 * surfel);
  }
  return { angle, scores, colors, reflections };
}
