import { computeQuantiles } from '../math/statistics.js';
import { CROP_SIZE } from '../networks/viewNetwork.js';
import { downsampleRaster } from '../raster/filters.js';
import { openRaster } from '../raster/openRaster.js';
import { createFloatRaster } from '../raster/raster.js';
import type { Photo } from '../views/decodePhoto.js';
import { checkLimits } from './checkLimits.js';
import { measureSharpness } from './measureSharpness.js';

/** The highlights decide, so that a well-lit build on a black cloth passes. */
const HIGHLIGHT_QUANTILE = 0.99;
/** sRGB, 0..1. */
const MIN_HIGHLIGHT_LEVEL = 0.18;
const MIN_PHOTO_SHARPNESS = 0.36;

/** Rejects a photo whose central square is too dark or too blurred to look for a build in. */
export async function checkPhoto({ angle, pixels }: Photo): Promise<void> {
  const bytes = await openRaster(pixels)
    .resize(CROP_SIZE, CROP_SIZE, { fit: 'cover', kernel: 'mitchell' })
    .raw()
    .toBuffer();
  const center = createFloatRaster(CROP_SIZE, CROP_SIZE, 3);
  for (let index = 0; index < bytes.length; index++) center.data[index] = bytes[index] / 255;
  const [highlightLevel] = computeQuantiles(downsampleRaster(center).data, [HIGHLIGHT_QUANTILE]);
  checkLimits(angle, [
    {
      code: 'photo_too_dark',
      name: 'highlight level',
      value: highlightLevel,
      min: MIN_HIGHLIGHT_LEVEL,
    },
    {
      code: 'photo_too_blurry',
      name: 'photo sharpness',
      value: measureSharpness(center),
      min: MIN_PHOTO_SHARPNESS,
    },
  ]);
}
