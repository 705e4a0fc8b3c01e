import { projectPoint } from '../../math/projection.js';
import { readVector } from '../../math/vector.js';
import { sampleColor } from '../../rendering/sampleColor.js';
import type { Surfels } from '../surfels/createSurfels.js';
import { mirrorDirection, type MirrorPlane, mirrorPoint } from './mirrorPlane.js';
import { type PhotoVisibility, scorePoint } from './photoVisibility.js';

/** A photo, or its mirror image, as a candidate for painting each surfel. */
export interface TextureSource {
  photoIndex: number;
  mirrorPlane: MirrorPlane | null;
  /** Per surfel, from 0 (not shown) to 1 (shown square-on). */
  scores: Float32Array;
  /** sRGB in 0..255 per surfel with a positive score. */
  colors: Float32Array;
}

export function createSource(
  surfels: Surfels,
  visibility: PhotoVisibility,
  photoIndex: number,
  mirrorPlane: MirrorPlane | null
): TextureSource {
  const { pixels, projection } = visibility.photo;
  const scores = new Float32Array(surfels.count);
  const colors = new Float32Array(3 * surfels.count);
  const uv = new Float32Array(2);
  const color = new Float32Array(3);
  for (let surfel = 0; surfel < surfels.count; surfel++) {
    let point = readVector(surfels.positions, surfel);
    let normal = readVector(surfels.normals, surfel);
    if (mirrorPlane) {
      point = mirrorPoint(mirrorPlane, point);
      normal = mirrorDirection(mirrorPlane, normal);
    }
    const score = scorePoint(visibility, point, normal, mirrorPlane !== null);
    if (score === 0) continue;
    const [x, y] = projectPoint(projection, point);
    if (x < 0 || y < 0 || x > pixels.width || y > pixels.height) continue;
    uv[0] = x / pixels.width;
    uv[1] = y / pixels.height;
    sampleColor(pixels, uv, color);
    scores[surfel] = score;
    colors.set(color, 3 * surfel);
  }
  return { photoIndex, mirrorPlane, scores, colors };
}
