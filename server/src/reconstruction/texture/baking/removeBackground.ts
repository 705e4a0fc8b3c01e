import type { CropMaps } from '../../buildGeometry.js';
import { type Matrix3, multiplyMatrices, transposeMatrix } from '../../math/matrix.js';
import { type Projection, transformProjection } from '../../math/projection.js';
import { clampValue } from '../../math/scalar.js';
import { crossVectors, dotVectors, readVector, type Vector3 } from '../../math/vector.js';
import type { FloatRaster } from '../../raster/raster.js';
import { applyHomography } from '../../views/cropCamera.js';
import { getOutline } from '../../views/mask.js';
import { getMapProjection } from '../getMapProjection.js';
import type { Layer } from './bakeLayers.js';
import { extendPixels } from './extendPixels.js';

/** High, because a pixel on the outline is partly table. */
const MIN_MASK_PROBABILITY = 0.9;
/** Further than a cross-fade between two sources reaches beyond the outline. */
const EXTENSION_PIXELS = 40;

function dropTranslation(projection: Projection): Matrix3 {
  const [first, second, third] = [0, 4, 8].map((start) => readVector(projection.slice(start), 0));
  return [first, second, third];
}

/** Returns the homography between the images of two projections that share a camera position. */
function createHomography(source: Projection, target: Projection): Matrix3 {
  const [a, b, c] = dropTranslation(source);
  // The adjugate is the inverse times a factor, which homogeneous coordinates ignore.
  const adjugate = transposeMatrix([crossVectors(b, c), crossVectors(c, a), crossVectors(a, b)]);
  return multiplyMatrices(dropTranslation(target), adjugate);
}

/** Sets the element of `distances` to 0 for each pixel of a photo's `row` that shows the build. */
function markBuildPixels(
  [toU, toV, toDepth]: Matrix3,
  { width, height, data }: FloatRaster,
  row: number,
  distances: Uint8Array
): void {
  const firstPixel: Vector3 = [0.5, row + 0.5, 1];
  let u = dotVectors(toU, firstPixel);
  let v = dotVectors(toV, firstPixel);
  let depth = dotVectors(toDepth, firstPixel);
  for (let column = 0; column < distances.length; column++) {
    const x = u / depth;
    const y = v / depth;
    const isInMask = x >= 0 && y >= 0 && x < width && y < height;
    if (isInMask && data[(y | 0) * width + (x | 0)] > MIN_MASK_PROBABILITY) distances[column] = 0;
    u += toU[0];
    v += toV[0];
    depth += toDepth[0];
  }
}

/** Returns the part of the photo that shows the build and the EXTENSION_PIXELS around it. */
function cropToBuild({ pixels, projection }: Layer, crop: CropMaps): Layer {
  const cropToPhoto = createHomography(crop.projection, projection);
  const outline = getOutline(crop.mask).map((point) => applyHomography(cropToPhoto, point));
  const [columns, rows] = [pixels.width, pixels.height].map((side, axis) => {
    const coordinates = outline.map((point) => Math.round(point[axis]));
    const start = clampValue(Math.min(...coordinates) - EXTENSION_PIXELS, 0, side - 1);
    const end = clampValue(Math.max(...coordinates) + EXTENSION_PIXELS, start + 1, side);
    return { start, count: end - start };
  });
  const data = new Uint8Array(3 * columns.count * rows.count);
  for (let row = 0; row < rows.count; row++) {
    const offset = 3 * ((rows.start + row) * pixels.width + columns.start);
    data.set(pixels.data.subarray(offset, offset + 3 * columns.count), 3 * row * columns.count);
  }
  return {
    pixels: { ...pixels, width: columns.count, height: rows.count, data },
    projection: transformProjection(projection, [1, 1], [-columns.start, -rows.start]),
  };
}

/** Returns the build's part of the photo, with the table replaced by the build's nearest colours. */
export function removeBackground(photo: Layer, crop: CropMaps): Layer {
  const layer = cropToBuild(photo, crop);
  const { width, height } = layer.pixels;
  const photoToMask = createHomography(layer.projection, getMapProjection(crop, crop.mask));
  const distances = new Uint8Array(width * height).fill(EXTENSION_PIXELS);
  for (let row = 0; row < height; row++) {
    markBuildPixels(
      photoToMask,
      crop.mask,
      row,
      distances.subarray(row * width, (row + 1) * width)
    );
  }
  extendPixels(layer.pixels, distances);
  return layer;
}
