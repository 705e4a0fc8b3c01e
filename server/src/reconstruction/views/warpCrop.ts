import { clampValue } from '../math/scalar.js';
import {
  createFloatRaster,
  mapRaster,
  type ByteRaster,
  type FloatRaster,
} from '../raster/raster.js';
import { applyHomography, getCropToPhoto, type CropCamera } from './cropCamera.js';

/** The grey, in 0..255, that the view network expects outside the photo. */
const PADDING_VALUE = 128;
const MAX_SAMPLES_PER_AXIS = 4;
/** Bilinear samples up to 2 photo pixels apart skip none. */
const MAX_SAMPLE_SPACING_PIXELS = 1.5;

/** Returns the crop camera's image as `side` x `side` sRGB in 0..1, supersampled against aliasing. */
export function warpCrop(photo: ByteRaster, camera: CropCamera, side: number): FloatRaster {
  const homography = getCropToPhoto(photo, camera);
  const [xRow, yRow, zRow] = homography;
  const photoSpan =
    applyHomography(homography, [1, 0])[0] - applyHomography(homography, [-1, 0])[0];
  const factor = clampValue(
    Math.ceil(photoSpan / side / MAX_SAMPLE_SPACING_PIXELS),
    1,
    MAX_SAMPLES_PER_AXIS
  );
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
      if (isInside) addColorSample(crop.data, offset, photo, x, y);
      else
        for (let channel = 0; channel < 3; channel++) crop.data[offset + channel] += PADDING_VALUE;
    }
  }
  return mapRaster(crop, (sum) => sum / (255 * factor * factor));
}

/** Adds a bilinear RGB sample to `sums`. It shares the weights that `sampleRaster` computes per channel. */
function addColorSample(
  sums: Float32Array,
  offset: number,
  { width, height, data }: ByteRaster,
  x: number,
  y: number
): void {
  const column = clampValue((x - 0.5) | 0, 0, width - 2);
  const row = clampValue((y - 0.5) | 0, 0, height - 2);
  const fractionX = x - 0.5 - column;
  const fractionY = y - 0.5 - row;
  for (let channel = 0; channel < 3; channel++) {
    const upperIndex = 3 * (row * width + column) + channel;
    const lowerIndex = upperIndex + 3 * width;
    const upper = data[upperIndex] + (data[upperIndex + 3] - data[upperIndex]) * fractionX;
    const lower = data[lowerIndex] + (data[lowerIndex + 3] - data[lowerIndex]) * fractionX;
    sums[offset + channel] += upper + (lower - upper) * fractionY;
  }
}
