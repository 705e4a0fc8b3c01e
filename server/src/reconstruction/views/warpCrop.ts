import { transformVector, type Matrix3 } from '../math/matrix.js';
import { clampValue } from '../math/scalar.js';
import { createFloatRaster, type ByteRaster, type FloatRaster } from '../raster/raster.js';
import { applyHomography, getCropToPhoto, type CropCamera } from './cropCamera.js';

/** The grey, in 0..255, that the view network expects outside the photo. */
const PADDING_VALUE = 128;
/** Enough for a crop as wide as a 2048 px photo. */
const MAX_SAMPLES_PER_AXIS = 3;
/** Bilinear samples up to 2 photo pixels apart skip none. */
const MAX_SAMPLE_SPACING_PIXELS = 1.5;

/** Returns the crop camera's image as `side` x `side` sRGB in 0..1, supersampled against aliasing. */
export function warpCrop(photo: ByteRaster, camera: CropCamera, side: number): FloatRaster {
  const homography = getCropToPhoto(photo, camera);
  const photoSpan =
    applyHomography(homography, [1, 0])[0] - applyHomography(homography, [-1, 0])[0];
  const samplesPerAxis = clampValue(
    Math.ceil(photoSpan / side / MAX_SAMPLE_SPACING_PIXELS),
    1,
    MAX_SAMPLES_PER_AXIS
  );
  const crop = createFloatRaster(side, side, 3);
  for (let row = 0; row < side; row++) {
    const rowColors = crop.data.subarray(3 * side * row, 3 * side * (row + 1));
    for (let sample = row * samplesPerAxis; sample < (row + 1) * samplesPerAxis; sample++) {
      const v = (2 * sample + 1) / (side * samplesPerAxis) - 1;
      addRowSamples(rowColors, photo, homography, v, samplesPerAxis);
    }
  }
  return crop;
}

/**
 * Adds to each pixel of `rowColors` its bilinear samples at crop coordinate `v`. It does not call
 * `sampleRaster`, because a photo takes about 4 million samples.
 */
function addRowSamples(
  rowColors: Float32Array,
  { width, height, data }: ByteRaster,
  homography: Matrix3,
  v: number,
  samplesPerAxis: number
): void {
  const spacing = 2 / ((rowColors.length / 3) * samplesPerAxis);
  // Homogeneous photo coordinates of the first sample, and their change per sample.
  const start = Float64Array.from(transformVector(homography, [spacing / 2 - 1, v, 1]));
  const step = Float64Array.from(transformVector(homography, [spacing, 0, 0]));
  const sampleWeight = 1 / (255 * samplesPerAxis * samplesPerAxis);
  for (let offset = 0, sample = 0; offset < rowColors.length; offset += 3) {
    let red = 0;
    let green = 0;
    let blue = 0;
    let padding = 0;
    for (let count = 0; count < samplesPerAxis; count++, sample++) {
      const inverseZ = 1 / (start[2] + sample * step[2]);
      const x = (start[0] + sample * step[0]) * inverseZ;
      const y = (start[1] + sample * step[1]) * inverseZ;
      if (!(inverseZ > 0 && x >= 0 && y >= 0 && x <= width && y <= height)) {
        padding += PADDING_VALUE;
        continue;
      }
      const column = Math.min((x - 0.5) | 0, width - 2);
      const row = Math.min((y - 0.5) | 0, height - 2);
      // Extrapolating in the outer half pixel can give negative values, for which the network returns NaN.
      const fractionX = clampValue(x - 0.5 - column, 0, 1);
      const fractionY = clampValue(y - 0.5 - row, 0, 1);
      const index = 3 * (row * width + column);
      red += interpolateChannel(data, index, 3 * width, fractionX, fractionY);
      green += interpolateChannel(data, index + 1, 3 * width, fractionX, fractionY);
      blue += interpolateChannel(data, index + 2, 3 * width, fractionX, fractionY);
    }
    rowColors[offset] += (red + padding) * sampleWeight;
    rowColors[offset + 1] += (green + padding) * sampleWeight;
    rowColors[offset + 2] += (blue + padding) * sampleWeight;
  }
}

/** Interpolates one channel of the 2 x 2 RGB pixels whose upper left value is `data[index]`. */
function interpolateChannel(
  data: Uint8Array,
  index: number,
  rowStride: number,
  fractionX: number,
  fractionY: number
): number {
  const upperLeft = data[index];
  const lowerLeft = data[index + rowStride];
  const upper = upperLeft + (data[index + 3] - upperLeft) * fractionX;
  const lower = lowerLeft + (data[index + rowStride + 3] - lowerLeft) * fractionX;
  return upper + (lower - upper) * fractionY;
}
