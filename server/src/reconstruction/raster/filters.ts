import { clampValue } from '../math/scalar.js';
import { createFloatRaster, type FloatRaster } from './raster.js';

/** Averages blocks of 2 x 2 pixels. */
export function downsampleRaster({ width, height, channelCount, data }: FloatRaster): FloatRaster {
  const output = createFloatRaster(width / 2, height / 2, channelCount);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const source = (row * width + column) * channelCount;
      const target = ((row >> 1) * output.width + (column >> 1)) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        output.data[target + channel] += data[source + channel] / 4;
      }
    }
  }
  return output;
}

/** Returns a raster whose pixel `index` is the pixel `getSourceIndex(index)` of `raster`. */
export function remapPixels(
  raster: FloatRaster,
  getSourceIndex: (index: number) => number
): FloatRaster {
  const { width, height, channelCount, data } = raster;
  const output = createFloatRaster(width, height, channelCount);
  for (let index = 0; index < width * height; index++) {
    const source = getSourceIndex(index) * channelCount;
    for (let channel = 0; channel < channelCount; channel++) {
      output.data[index * channelCount + channel] = data[source + channel];
    }
  }
  return output;
}

/** Averages the channels. */
export function convertToGray({ width, height, channelCount, data }: FloatRaster): FloatRaster {
  const output = createFloatRaster(width, height);
  for (let pixel = 0; pixel < output.data.length; pixel++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++)
      sum += data[pixel * channelCount + channel];
    output.data[pixel] = sum / channelCount;
  }
  return output;
}

/** Flips left and right. */
export function mirrorRaster(raster: FloatRaster): FloatRaster {
  return remapPixels(raster, (index) => index + raster.width - 1 - 2 * (index % raster.width));
}

/** Maximum over a square window of side `2 * radius + 1`. */
export function dilateRaster(raster: FloatRaster, radius: number): FloatRaster {
  return filterRowsAndTranspose(
    filterRowsAndTranspose(raster, radius, dilateRow),
    radius,
    dilateRow
  );
}

/** Mean over a square window of side `2 * radius + 1`, clamped at the border. */
export function blurRaster(raster: FloatRaster, radius: number): FloatRaster {
  return filterRowsAndTranspose(filterRowsAndTranspose(raster, radius, blurRow), radius, blurRow);
}

/** Replaces each value of `row` with the result for the window that starts at it. */
type RowFilter = (row: Float32Array, windowSize: number) => void;

function dilateRow(row: Float32Array, windowSize: number): void {
  for (let start = 0; start + windowSize <= row.length; start++) {
    let max = row[start];
    for (let index = start + 1; index < start + windowSize; index++)
      if (row[index] > max) max = row[index];
    row[start] = max;
  }
}

function blurRow(row: Float32Array, windowSize: number): void {
  let sum = 0;
  for (let end = 0; end < row.length; end++) {
    sum += row[end];
    const start = end + 1 - windowSize;
    if (start < 0) continue;
    const mean = sum / windowSize;
    sum -= row[start];
    row[start] = mean;
  }
}

function filterRowsAndTranspose(
  { width, height, channelCount, data }: FloatRaster,
  radius: number,
  filterRow: RowFilter
): FloatRaster {
  const output = createFloatRaster(height, width, channelCount);
  const paddedRow = new Float32Array(width + 2 * radius);
  for (let row = 0; row < height; row++) {
    for (let channel = 0; channel < channelCount; channel++) {
      for (let index = 0; index < paddedRow.length; index++) {
        const column = clampValue(index - radius, 0, width - 1);
        paddedRow[index] = data[(row * width + column) * channelCount + channel];
      }
      filterRow(paddedRow, 2 * radius + 1);
      for (let column = 0; column < width; column++) {
        output.data[(column * height + row) * channelCount + channel] = paddedRow[column];
      }
    }
  }
  return output;
}
