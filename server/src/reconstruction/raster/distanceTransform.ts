import { createFloatRaster, type FloatRaster } from './raster.js';

export interface DistanceTransform {
  /** Euclidean distance in pixels to the nearest foreground pixel. */
  distances: FloatRaster;
  /** Per pixel, the index of that foreground pixel. */
  nearestIndices: Int32Array;
}

/** Exact separable distance transform. The foreground is the pixels above `threshold`. */
export function computeDistanceTransform(
  raster: FloatRaster,
  threshold: number
): DistanceTransform {
  const { width, height } = raster;
  const nearestRows = findNearestRows(raster, threshold);
  const distances = createFloatRaster(width, height);
  const nearestIndices = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      // The distance grows by at most 1 from one pixel to the next.
      const radius = column > 0 ? Math.ceil(distances.data[row * width + column - 1]) + 1 : width;
      const endColumn = Math.min(column + radius + 1, width);
      let minSquaredDistance = Infinity;
      for (let otherColumn = Math.max(column - radius, 0); otherColumn < endColumn; otherColumn++) {
        const otherRow = nearestRows[row * width + otherColumn];
        const rowOffset = otherRow - row;
        const columnOffset = otherColumn - column;
        const squaredDistance = rowOffset * rowOffset + columnOffset * columnOffset;
        if (squaredDistance < minSquaredDistance) {
          minSquaredDistance = squaredDistance;
          nearestIndices[row * width + column] = otherRow * width + otherColumn;
        }
      }
      distances.data[row * width + column] = Math.sqrt(minSquaredDistance);
    }
  }
  return { distances, nearestIndices };
}

/** Per pixel, the row of the nearest foreground pixel in its column; infinite if there is none. */
function findNearestRows({ width, height, data }: FloatRaster, threshold: number): Float32Array {
  const nearestRows = new Float32Array(width * height);
  for (let column = 0; column < width; column++) {
    let rowAbove = -Infinity;
    for (let row = 0; row < height; row++) {
      if (data[row * width + column] > threshold) rowAbove = row;
      nearestRows[row * width + column] = rowAbove;
    }
    let rowBelow = Infinity;
    for (let row = height - 1; row >= 0; row--) {
      const index = row * width + column;
      if (data[index] > threshold) rowBelow = row;
      if (rowBelow - row < row - nearestRows[index]) nearestRows[index] = rowBelow;
    }
  }
  return nearestRows;
}
