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
    for (let channel = 0; channel < channelCount; channel++) {
      output.data[pixel] += data[pixel * channelCount + channel] / channelCount;
    }
  }
  return output;
}

/** Flips left and right. */
export function mirrorRaster(raster: FloatRaster): FloatRaster {
  return remapPixels(raster, (index) => index + raster.width - 1 - 2 * (index % raster.width));
}

/** Maximum over a square window of side `2 * radius + 1`. */
export function dilateRaster(raster: FloatRaster, radius: number): FloatRaster {
  return reduceWindows(raster, radius, -Infinity, Math.max);
}

/** Mean over a square window of side `2 * radius + 1`, clamped at the border. */
export function blurRaster(raster: FloatRaster, radius: number): FloatRaster {
  return reduceWindows(raster, radius, 0, (sum, value) => sum + value / (2 * radius + 1));
}

function reduceWindows(
  raster: FloatRaster,
  radius: number,
  initialValue: number,
  reduceValue: (result: number, value: number) => number
): FloatRaster {
  const reduceRowsAndTranspose = ({
    width,
    height,
    channelCount,
    data,
  }: FloatRaster): FloatRaster => {
    const output = createFloatRaster(height, width, channelCount);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        for (let channel = 0; channel < channelCount; channel++) {
          let result = initialValue;
          for (let offset = -radius; offset <= radius; offset++) {
            const pixel = row * width + clampValue(column + offset, 0, width - 1);
            result = reduceValue(result, data[pixel * channelCount + channel]);
          }
          output.data[(column * height + row) * channelCount + channel] = result;
        }
      }
    }
    return output;
  };
  return reduceRowsAndTranspose(reduceRowsAndTranspose(raster));
}
