import type { ByteRaster } from '../../raster/raster.js';
import { type Fragments, NO_TRIANGLE } from '../../rendering/rasterizeMesh.js';

const MAX_DISTANCE = 255;

/**
 * Gives each texel between charts the colour of the nearest chart texel, in place, so that bilinear
 * filtering and mipmaps mix in no foreign colour. It is a two-pass city-block distance transform.
 */
export function fillGutters({ data }: ByteRaster, { size, triangles }: Fragments): void {
  const distances = new Uint8Array(size * size);
  for (let texel = 0; texel < distances.length; texel++) {
    if (triangles[texel] === NO_TRIANGLE) distances[texel] = MAX_DISTANCE;
  }
  const copyIfNearer = (texel: number, neighbor: number): void => {
    if (distances[neighbor] + 1 >= distances[texel]) return;
    distances[texel] = distances[neighbor] + 1;
    data[3 * texel] = data[3 * neighbor];
    data[3 * texel + 1] = data[3 * neighbor + 1];
    data[3 * texel + 2] = data[3 * neighbor + 2];
  };
  for (const direction of [1, -1]) {
    let texel = direction > 0 ? 0 : distances.length - 1;
    for (let row = 0; row < size; row++) {
      for (let column = 0; column < size; column++, texel += direction) {
        if (distances[texel] === 0) continue;
        if (row > 0) copyIfNearer(texel, texel - direction * size);
        if (column > 0) copyIfNearer(texel, texel - direction);
      }
    }
  }
}
