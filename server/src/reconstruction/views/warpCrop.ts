import { clampValue } from '../math/scalar.js';
import {
  createFloatRaster,
  mapRaster,
  sampleRaster,
  type ByteRaster,
  type FloatRaster,
} from '../raster/raster.js';
import { applyHomography, getCropToPhoto, type CropCamera } from './cropCamera.js';

/** The grey, in 0..255, that the view network expects outside the photo. */
const PADDING_VALUE = 128;
const MAX_SAMPLES_PER_AXIS = 4;

/** Returns the crop camera's image as `side` x `side` sRGB in 0..1, supersampled against aliasing. */
export function warpCrop(photo: ByteRaster, camera: CropCamera, side: number): FloatRaster {
  const homography = getCropToPhoto(photo, camera);
  const [xRow, yRow, zRow] = homography;
  const photoSpan =
    applyHomography(homography, [1, 0])[0] - applyHomography(homography, [-1, 0])[0];
  const factor = clampValue(Math.ceil(photoSpan / side), 1, MAX_SAMPLES_PER_AXIS);
  const sampleSide = side * factor;
  const crop = createFloatRaster(side, side, 3);
  for (let row = 0; row < sampleSide; row++) {
    const v = (2 * row + 1) / sampleSide - 1;
    const rowOffset = Math.floor(row / factor) * side;
    for (let column = 0; column < sampleSide; column++) {
      const u = (2 * column + 1) / sampleSide - 1;
      const z = zRow[0] * u + zRow[1] * v + zRow[2];
      const x = (xRow[0] * u + xRow[1] * v + xRow[2]) / z;
      const y = (yRow[0] * u + yRow[1] * v + yRow[2]) / z;
      const isInside = z > 0 && x >= 0 && y >= 0 && x <= photo.width && y <= photo.height;
      const offset = 3 * (rowOffset + Math.floor(column / factor));
      for (let channel = 0; channel < 3; channel++) {
        crop.data[offset + channel] += isInside
          ? sampleRaster(photo, x, y, channel)
          : PADDING_VALUE;
      }
    }
  }
  return mapRaster(crop, (sum) => sum / (255 * factor * factor));
}
