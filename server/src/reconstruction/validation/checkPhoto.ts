import { computeQuantiles } from '../math/statistics.js';
import { CROP_SIZE } from '../networks/viewNetwork.js';
import { createFullFrameCamera } from '../views/cropCamera.js';
import type { Photo } from '../views/decodePhoto.js';
import { MAIN_CAMERA_FOCAL_LENGTH_MM } from '../views/focalLength.js';
import { warpCrop } from '../views/warpCrop.js';
import { checkLimits } from './checkLimits.js';
import { measureSharpness } from './measureSharpness.js';

/** The highlights decide, so that a well-lit build on a black cloth passes. */
const HIGHLIGHT_QUANTILE = 0.99;
/** sRGB, 0..1. */
const MIN_HIGHLIGHT_LEVEL = 0.18;
const MIN_PHOTO_SHARPNESS = 0.36;

/** Rejects a photo whose central square is too dark or too blurred to look for a build in. */
export function checkPhoto({ angle, pixels }: Photo): void {
  const fullFrame = createFullFrameCamera(pixels, MAIN_CAMERA_FOCAL_LENGTH_MM);
  const aspectRatio = Math.min(pixels.width, pixels.height) / Math.max(pixels.width, pixels.height);
  const center = warpCrop(
    pixels,
    { ...fullFrame, tangent: fullFrame.tangent * aspectRatio },
    CROP_SIZE
  );
  const [highlightLevel] = computeQuantiles(center.data, [HIGHLIGHT_QUANTILE]);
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
