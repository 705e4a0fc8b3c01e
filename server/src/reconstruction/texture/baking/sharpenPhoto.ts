import { openRaster } from '../../raster/openRaster.js';
import type { Layer } from './bakeLayers.js';

/** About the width of a joint or of a stud's rim in a prefiltered photo. */
const SIGMA_PIXELS = 2;
/** Limits of the change in lightness (0..100). A bright halo is more noticeable than a dark one. */
const MAX_BRIGHTENING = 6;
const MAX_DARKENING = 18;

/**
 * Adds `amount` times the photo's fine detail, which resampling into the texture and onto the screen
 * softens. Faint detail, which is partly noise, gets half as much.
 */
export async function sharpenPhoto(layer: Layer, amount: number): Promise<Layer> {
  if (amount === 0) return layer;
  const data = await openRaster(layer.pixels)
    .sharpen({
      sigma: SIGMA_PIXELS,
      m1: amount / 2,
      m2: amount,
      y2: MAX_BRIGHTENING,
      y3: MAX_DARKENING,
    })
    .raw()
    .toBuffer();
  return { ...layer, pixels: { ...layer.pixels, data } };
}
