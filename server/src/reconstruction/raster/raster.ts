import { clampValue } from '../math/scalar.js';
import type { Vector3 } from '../math/vector.js';

/** Row-major pixels with interleaved channels. */
export interface Raster<Data extends Uint8Array | Float32Array = Uint8Array | Float32Array> {
  width: number;
  height: number;
  channelCount: number;
  data: Data;
}

export type ByteRaster = Raster<Uint8Array>;
export type FloatRaster = Raster<Float32Array>;

export function createFloatRaster(width: number, height: number, channelCount = 1): FloatRaster {
  return { width, height, channelCount, data: new Float32Array(width * height * channelCount) };
}

/**
 * Returns a bilinear sample at pixel coordinates, clamped at the border.
 * The centre of pixel (0, 0) is at (0.5, 0.5).
 */
export function sampleRaster(raster: Raster, x: number, y: number, channel = 0): number {
  const { width, height, channelCount, data } = raster;
  const clampedX = clampValue(x - 0.5, 0, width - 1);
  const clampedY = clampValue(y - 0.5, 0, height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const fractionX = clampedX - column;
  const fractionY = clampedY - row;
  const columnStride = fractionX > 0 ? channelCount : 0;
  const upperIndex = (row * width + column) * channelCount + channel;
  const lowerIndex = fractionY > 0 ? upperIndex + width * channelCount : upperIndex;
  const upper = data[upperIndex] * (1 - fractionX) + data[upperIndex + columnStride] * fractionX;
  const lower = data[lowerIndex] * (1 - fractionX) + data[lowerIndex + columnStride] * fractionX;
  return upper * (1 - fractionY) + lower * fractionY;
}

/** As `sampleRaster`, at crop coordinates: `u` and `v` span the raster from -1 to 1. */
export function sampleCropMap(raster: Raster, u: number, v: number, channel = 0): number {
  return sampleRaster(raster, ((u + 1) * raster.width) / 2, ((v + 1) * raster.height) / 2, channel);
}

/** As `sampleCropMap`, for all channels of a 3-channel raster. */
export function sampleCropVector(raster: Raster, u: number, v: number): Vector3 {
  return [
    sampleCropMap(raster, u, v, 0),
    sampleCropMap(raster, u, v, 1),
    sampleCropMap(raster, u, v, 2),
  ];
}

/** Applies `mapValue` to every channel value; `index` is the value's index in `data`. */
export function mapRaster(
  raster: FloatRaster,
  mapValue: (value: number, index: number) => number
): FloatRaster {
  const output = createFloatRaster(raster.width, raster.height, raster.channelCount);
  for (let index = 0; index < output.data.length; index++)
    output.data[index] = mapValue(raster.data[index], index);
  return output;
}
