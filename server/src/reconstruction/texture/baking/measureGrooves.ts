import { clampValue } from '../../math/scalar.js';
import { openRaster } from '../../raster/openRaster.js';
import type { ByteRaster } from '../../raster/raster.js';

/** A joint is darker than the texels this far away on both of its sides. */
const SIDE_DISTANCE_TEXELS = 2;
/** In sRGB values. Fainter lines are sensor or JPEG noise. */
const NOISE_LEVEL = 3;
const DARK_OFFSET = 30;
const MAX_DEPTH = 0.15;

/**
 * Returns a depth from 0 to `MAX_DEPTH` per texel of a square of side `size`: how much darker the texel
 * is than both sides. Joints between bricks are such lines; a border between two colours is not.
 */
export async function measureGrooves(baseColor: ByteRaster, size: number): Promise<Float32Array> {
  const values = await openRaster(baseColor)
    .resize(size, size, { kernel: 'linear' })
    .grayscale()
    .raw()
    .toBuffer();
  const depths = new Float32Array(size * size);
  const rowStep = SIDE_DISTANCE_TEXELS * size;
  for (let texel = rowStep; texel < depths.length - rowStep; texel++) {
    const sideValue = Math.max(
      Math.min(values[texel - SIDE_DISTANCE_TEXELS], values[texel + SIDE_DISTANCE_TEXELS]),
      Math.min(values[texel - rowStep], values[texel + rowStep])
    );
    depths[texel] = clampValue(
      (sideValue - values[texel] - NOISE_LEVEL) / (sideValue + DARK_OFFSET),
      0,
      MAX_DEPTH
    );
  }
  return depths;
}
