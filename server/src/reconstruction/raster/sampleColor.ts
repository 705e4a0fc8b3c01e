import { clampValue } from '../math/scalar.js';
import type { ByteRaster } from './raster.js';

/**
 * Writes a bilinear sample of a 3-channel image to `output`. `uv` spans the image from 0 to 1 and is
 * clamped at the border. Per-texel loops use it because three `sampleRaster` calls cost far more.
 */
export function sampleColor(
  { width, height, data }: ByteRaster,
  uv: Float32Array,
  output: Float32Array
): void {
  const x = clampValue(uv[0] * width - 0.5, 0, width - 1);
  const y = clampValue(uv[1] * height - 0.5, 0, height - 1);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const fractionX = x - column;
  const fractionY = y - row;
  const right = fractionX > 0 ? 3 : 0;
  const below = fractionY > 0 ? 3 * width : 0;
  for (let channel = 0; channel < 3; channel++) {
    const index = 3 * (row * width + column) + channel;
    const upper = data[index] + (data[index + right] - data[index]) * fractionX;
    const lower =
      data[index + below] + (data[index + below + right] - data[index + below]) * fractionX;
    output[channel] = upper + (lower - upper) * fractionY;
  }
}
