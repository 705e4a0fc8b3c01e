import type { CropMaps } from '../../buildGeometry.js';
import { type Matrix3, multiplyMatrices, transposeMatrix } from '../../math/matrix.js';
import { type Projection, transformProjection } from '../../math/projection.js';
import { clampValue } from '../../math/scalar.js';
import { crossVectors, readVector } from '../../math/vector.js';
import { applyHomography } from '../../views/cropCamera.js';
import { getOutline } from '../../views/mask.js';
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

function markBuildPixels({ pixels, projection }: Layer, crop: CropMaps): Uint8Array {
  const [toU, toV, toDepth] = createHomography(projection, crop.projection);
  const maskSize = crop.mask.width;
  const isBuild = new Uint8Array(pixels.width * pixels.height);
  for (let y = 0.5, pixel = 0; y < pixels.height; y++) {
    for (let x = 0.5; x < pixels.width; x++, pixel++) {
      const scale = maskSize / 2 / (toDepth[0] * x + toDepth[1] * y + toDepth[2]);
      const column = Math.floor((toU[0] * x + toU[1] * y + toU[2]) * scale + maskSize / 2);
      const row = Math.floor((toV[0] * x + toV[1] * y + toV[2]) * scale + maskSize / 2);
      if (column < 0 || row < 0 || column >= maskSize || row >= maskSize) continue;
      if (crop.mask.data[row * maskSize + column] > MIN_MASK_PROBABILITY) isBuild[pixel] = 1;
    }
  }
  return isBuild;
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
  extendPixels(layer.pixels, markBuildPixels(layer, crop), EXTENSION_PIXELS);
  return layer;
}
