import { projectPoint, type Projection } from '../math/projection.js';
import { clampValue } from '../math/scalar.js';
import { blurRaster, dilateRaster } from '../raster/filters.js';
import { createFloatRaster, mapRaster, sampleCropMap, type FloatRaster } from '../raster/raster.js';
import { convertVoxelToGrid, getVoxelCoordinates, type Volume } from './volume.js';

const MAX_LOGIT_INCREASE = 3;
/** Each mask ray should meet a voxel with at least this logit. */
const MIN_PEAK_LOGIT = 0.5;
/** A voxel is raised only if it projects within this distance of every mask. */
const MASK_TOLERANCE_PIXELS = 3;

export interface Silhouette {
  mask: FloatRaster;
  /** From the grid frame to crop coordinates. */
  projection: Projection;
}

/**
 * Recovers thin parts: raises the logits along each mask ray that misses the surface, so that the
 * ray's most probable voxels become solid.
 */
export function restoreSilhouettes(volume: Volume, silhouettes: Silhouette[]): Volume {
  const voxels: number[] = [];
  for (let voxel = 0; voxel < volume.logits.length; voxel++) {
    if (volume.logits[voxel] > -MAX_LOGIT_INCREASE) voxels.push(voxel);
  }
  const increases = new Float32Array(voxels.length);
  const coverages = new Float32Array(voxels.length).fill(1);
  for (const { mask, projection } of silhouettes) {
    const coordinates = projectVoxels(voxels, volume.side, projection);
    const deficit = computeDeficit(volume, voxels, coordinates, mask);
    const dilatedMask = dilateRaster(mask, MASK_TOLERANCE_PIXELS);
    for (let index = 0; index < voxels.length; index++) {
      const u = coordinates[2 * index];
      const v = coordinates[2 * index + 1];
      increases[index] = Math.max(increases[index], sampleCropMap(deficit, u, v));
      coverages[index] = Math.min(coverages[index], sampleCropMap(dilatedMask, u, v));
    }
  }
  const logits = volume.logits.slice();
  voxels.forEach((voxel, index) => (logits[voxel] += increases[index] * coverages[index]));
  return { ...volume, logits };
}

/** Returns u, v per voxel. */
function projectVoxels(voxels: number[], side: number, projection: Projection): Float32Array {
  const coordinates = new Float32Array(2 * voxels.length);
  for (let index = 0; index < voxels.length; index++) {
    const voxel = getVoxelCoordinates(voxels[index], side);
    const projected = projectPoint(projection, convertVoxelToGrid(voxel, side));
    coordinates[2 * index] = projected[0];
    coordinates[2 * index + 1] = projected[1];
  }
  return coordinates;
}

/** Per mask pixel, how far the highest logit along its ray is below MIN_PEAK_LOGIT. */
function computeDeficit(
  { logits }: Volume,
  voxels: number[],
  coordinates: Float32Array,
  mask: FloatRaster
): FloatRaster {
  const side = mask.width;
  const convertToPixel = (coordinate: number): number =>
    clampValue(Math.floor(((coordinate + 1) * side) / 2), 0, side - 1);
  const peaks = createFloatRaster(side, side);
  peaks.data.fill(-MAX_LOGIT_INCREASE);
  for (let index = 0; index < voxels.length; index++) {
    const pixel =
      convertToPixel(coordinates[2 * index + 1]) * side + convertToPixel(coordinates[2 * index]);
    peaks.data[pixel] = Math.max(peaks.data[pixel], logits[voxels[index]]);
  }
  const deficit = mapRaster(dilateRaster(peaks, 1), (peak, pixel) =>
    clampValue((MIN_PEAK_LOGIT - peak) * mask.data[pixel], 0, MAX_LOGIT_INCREASE)
  );
  return blurRaster(deficit, 1);
}
