import { labelComponents } from '../math/connectedComponents.js';
import type { Vector2 } from '../math/vector.js';
import { dilateRaster } from '../raster/filters.js';
import { mapRaster, type FloatRaster } from '../raster/raster.js';

/** A pixel belongs to the build above this probability. */
export const MASK_THRESHOLD = 0.5;
/** Regions up to twice this distance apart form one component. */
const COMPONENT_DILATION_PIXELS = 3;
/** A pixel at radius r, in crop coordinates, weighs exp(-CENTER_FALLOFF * r^2). */
const CENTER_FALLOFF = 1.5;
const MIN_COMPONENT_WEIGHT_FRACTION = 0.15;

/** Returns the crop coordinates (-1..1) of the centre of pixel `index` in a square map. */
export function getPixelCoordinates(index: number, side: number): Vector2 {
  return [(2 * (index % side) + 1) / side - 1, (2 * Math.floor(index / side) + 1) / side - 1];
}

export function listMaskPixels({ data }: FloatRaster): number[] {
  const indices: number[] = [];
  for (let index = 0; index < data.length; index++) {
    if (data[index] > MASK_THRESHOLD) indices.push(index);
  }
  return indices;
}

/** Zeroes all but the largest central component and the other large ones off the border. */
export function keepBuildComponents(mask: FloatRaster): FloatRaster {
  const side = mask.width;
  const dilatedCells = new Uint8Array(mask.data.length);
  for (const index of listMaskPixels(dilateRaster(mask, COMPONENT_DILATION_PIXELS)))
    dilatedCells[index] = 1;
  const { labels, sizes } = labelComponents(dilatedCells, side);

  const weights = sizes.map(() => 0);
  for (const index of listMaskPixels(mask)) {
    const [u, v] = getPixelCoordinates(index, side);
    weights[labels[index]] += Math.exp(-CENTER_FALLOFF * (u * u + v * v));
  }
  const maxWeight = Math.max(...weights);
  const isKept = weights.map((weight) => weight > MIN_COMPONENT_WEIGHT_FRACTION * maxWeight);
  for (let line = 0; line < side; line++) {
    const borderPixels = [line, side * (side - 1) + line, line * side, line * side + side - 1];
    for (const index of borderPixels) isKept[labels[index]] = false;
  }
  isKept[weights.indexOf(maxWeight)] = true;
  return mapRaster(mask, (value, index) => (isKept[labels[index]] ? value : 0));
}

/** Returns the crop coordinates of the outer edge of the first and last mask pixel of each row and column. */
export function getOutline({ width: side, data }: FloatRaster): Vector2[] {
  const points: Vector2[] = [];
  for (const isRow of [true, false]) {
    for (let line = 0; line < side; line++) {
      const isInside = (position: number): boolean =>
        data[isRow ? line * side + position : position * side + line] > MASK_THRESHOLD;
      let start = 0;
      let end = side;
      while (start < end && !isInside(start)) start++;
      while (start < end && !isInside(end - 1)) end--;
      if (start === end) continue;
      for (const edge of [start, end]) points.push(isRow ? [edge, line + 0.5] : [line + 0.5, edge]);
    }
  }
  return points.map(([x, y]) => [(2 * x) / side - 1, (2 * y) / side - 1]);
}
