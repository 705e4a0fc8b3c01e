import { projectPoint } from '../../math/projection.js';
import { readVector } from '../../math/vector.js';
import { sampleColor } from '../../raster/sampleColor.js';
import type { PhotoAngle } from '../../types.js';
import type { Surfels } from '../surfels/createSurfels.js';
import { type PhotoVisibility, scorePoint } from './photoVisibility.js';

/** What one photo shows at each surfel. */
export interface Observation {
  angle: PhotoAngle;
  /** From 0 (not shown) to 1 (shown square-on). */
  scores: Float32Array;
  /** sRGB in 0..255, where the score is positive. */
  colors: Float32Array;
}

export function observeSurfels(surfels: Surfels, visibility: PhotoVisibility): Observation {
  const { angle, pixels, projection } = visibility.photo;
  const scores = new Float32Array(surfels.count);
  const colors = new Float32Array(3 * surfels.count);
  const uv = new Float32Array(2);
  const color = new Float32Array(3);
  for (let surfel = 0; surfel < surfels.count; surfel++) {
    const point = readVector(surfels.positions, surfel);
    const score = scorePoint(visibility, point, readVector(surfels.normals, surfel));
    if (score === 0) continue;
    const [x, y] = projectPoint(projection, point);
    if (x < 0 || y < 0 || x > pixels.width || y > pixels.height) continue;
    uv[0] = x / pixels.width;
    uv[1] = y / pixels.height;
    sampleColor(pixels, uv, color);
    scores[surfel] = score;
    colors.set(color, 3 * surfel);
  }
  return { angle, scores, colors };
}
