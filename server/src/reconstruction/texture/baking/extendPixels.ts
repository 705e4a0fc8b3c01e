import { clampValue } from '../../math/scalar.js';
import type { ByteRaster } from '../../raster/raster.js';
import { type Fragments, NO_TRIANGLE } from '../../rendering/rasterizeMesh.js';

/** Gutter texels further than this from every chart stay black. */
const MAX_GUTTER_DISTANCE = 255;

/**
 * Gives each pixel of a 3-channel image the colour of the nearest valid pixel, by a two-pass city-block
 * distance transform. `distances` is 0 for a valid pixel, and for the others the distance beyond which
 * they keep their colour. It changes both arguments in place.
 */
export function extendPixels(image: ByteRaster, distances: Uint8Array): void {
  for (let row = 0; row < image.height; row++) extendRow(image, distances, row, 1);
  for (let row = image.height - 1; row >= 0; row--) extendRow(image, distances, row, -1);
}

/** Each pixel takes the colour of the previous row's or column's, in `direction`, if that is nearer. */
function extendRow(
  { width, height, data }: ByteRaster,
  distances: Uint8Array,
  row: number,
  direction: 1 | -1
): void {
  const previousRowOffset = (clampValue(row - direction, 0, height - 1) - row) * width;
  let pixel = direction > 0 ? row * width : (row + 1) * width - 1;
  for (let count = 0; count < width; count++, pixel += direction) {
    if (distances[pixel] === 0) continue;
    const vertical = pixel + previousRowOffset;
    const horizontal = count > 0 ? pixel - direction : pixel;
    const nearest = distances[horizontal] < distances[vertical] ? horizontal : vertical;
    if (distances[nearest] + 1 >= distances[pixel]) continue;
    distances[pixel] = distances[nearest] + 1;
    data[3 * pixel] = data[3 * nearest];
    data[3 * pixel + 1] = data[3 * nearest + 1];
    data[3 * pixel + 2] = data[3 * nearest + 2];
  }
}

/** Extends the charts into the space between them, so that filtering mixes in no foreign colour. */
export function fillGutters(
  texture: ByteRaster,
  { triangles }: Pick<Fragments, 'triangles'>
): void {
  const distances = new Uint8Array(triangles.length);
  for (let texel = 0; texel < triangles.length; texel++) {
    if (triangles[texel] === NO_TRIANGLE) distances[texel] = MAX_GUTTER_DISTANCE;
  }
  extendPixels(texture, distances);
}
