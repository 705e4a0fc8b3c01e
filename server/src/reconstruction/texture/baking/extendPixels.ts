import type { ByteRaster } from '../../raster/raster.js';
import { type Fragments, NO_TRIANGLE } from '../../rendering/rasterizeMesh.js';

/** Pixels further than this from every valid one keep their colour. */
const MAX_DISTANCE = 255;

/**
 * Gives each pixel of a 3-channel image the colour of the nearest valid pixel, in place.
 * It is a two-pass city-block distance transform.
 */
export function extendPixels(
  { width, height, data }: ByteRaster,
  isValid: Uint8Array,
  maxDistance = MAX_DISTANCE
): void {
  const distances = new Uint8Array(width * height);
  for (let pixel = 0; pixel < distances.length; pixel++) {
    if (!isValid[pixel]) distances[pixel] = maxDistance;
  }
  const copyIfNearer = (pixel: number, neighbor: number): void => {
    if (distances[neighbor] + 1 >= distances[pixel]) return;
    distances[pixel] = distances[neighbor] + 1;
    data[3 * pixel] = data[3 * neighbor];
    data[3 * pixel + 1] = data[3 * neighbor + 1];
    data[3 * pixel + 2] = data[3 * neighbor + 2];
  };
  for (const direction of [1, -1]) {
    let pixel = direction > 0 ? 0 : distances.length - 1;
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++, pixel += direction) {
        if (distances[pixel] === 0) continue;
        if (row > 0) copyIfNearer(pixel, pixel - direction * width);
        if (column > 0) copyIfNearer(pixel, pixel - direction);
      }
    }
  }
}

/** Extends the charts into the space between them, so that filtering mixes in no foreign colour. */
export function fillGutters(
  texture: ByteRaster,
  { triangles }: Pick<Fragments, 'triangles'>
): void {
  const isInChart = new Uint8Array(triangles.length);
  for (let texel = 0; texel < triangles.length; texel++) {
    if (triangles[texel] !== NO_TRIANGLE) isInChart[texel] = 1;
  }
  extendPixels(texture, isInChart);
}
