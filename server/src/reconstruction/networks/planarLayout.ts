import { sumValues } from '../math/statistics.js';
import { createFloatRaster, type FloatRaster } from '../raster/raster.js';

/** Concatenates the channels of `rasters`, one plane after another, as the networks expect. */
export function convertToPlanar(rasters: FloatRaster[]): Float32Array {
  const planes = new Float32Array(sumValues(rasters.map(({ data }) => data.length)));
  let offset = 0;
  for (const { channelCount, data } of rasters) {
    for (let channel = 0; channel < channelCount; channel++) {
      for (let index = channel; index < data.length; index += channelCount)
        planes[offset++] = data[index];
    }
  }
  return planes;
}

/** Interleaves `planeCount` square planes of a network output. */
export function readPlanes(
  planes: Float32Array,
  side: number,
  firstPlane: number,
  planeCount: number
): FloatRaster {
  const raster = createFloatRaster(side, side, planeCount);
  let offset = firstPlane * side * side;
  for (let channel = 0; channel < planeCount; channel++) {
    for (let index = channel; index < raster.data.length; index += planeCount)
      raster.data[index] = planes[offset++];
  }
  return raster;
}
