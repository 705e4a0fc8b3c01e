import { blurRaster, convertToGray } from '../raster/filters.js';
import type { FloatRaster } from '../raster/raster.js';

const REFERENCE_BLUR_PIXELS = 3;

/**
 * Returns the fraction (0..1) of the gradient energy that further blur removes, which is independent
 * of contrast. It is the lower of the horizontal and vertical values, so motion blur counts too.
 * `weights`, one per pixel, restricts it to a region. An image with no gradient at all gives NaN.
 */
export function measureSharpness(image: FloatRaster, weights?: Float32Array): number {
  const gray = convertToGray(image);
  const blurred = blurRaster(gray, REFERENCE_BLUR_PIXELS);
  const losses = [1, image.width].map(
    (stride) =>
      1 -
      sumSquaredDifferences(blurred, stride, weights) / sumSquaredDifferences(gray, stride, weights)
  );
  return Math.min(...losses);
}

function sumSquaredDifferences(
  { width, height, data }: FloatRaster,
  stride: number,
  weights?: Float32Array
): number {
  let sum = 0;
  for (let row = 0; row < height - 1; row++) {
    for (let pixel = row * width; pixel < (row + 1) * width - 1; pixel++) {
      const difference = data[pixel + stride] - data[pixel];
      sum += difference * difference * (weights ? weights[pixel] : 1);
    }
  }
  return sum;
}
