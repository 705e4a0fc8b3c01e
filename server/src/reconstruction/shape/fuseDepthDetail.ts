import type { FrameView } from '../alignment/frame.js';
import { clampValue } from '../math/scalar.js';
import { blurRaster } from '../raster/filters.js';
import { mapRaster, sampleCropMap, type FloatRaster } from '../raster/raster.js';
import { addSmoothedChanges } from './addSmoothedChanges.js';
import { renderVolumeDepth } from './renderVolumeDepth.js';
import { listVoxels, projectVoxels, type Volume } from './volume.js';

const MAX_LOGIT_CHANGE = 2;
/** A voxel this far behind a depth map gets the most evidence of being solid. */
const BAND_VOXELS = 1.5;
/** A depth map says nothing about voxels further behind it or further in front of it. */
const SOLID_RANGE_VOXELS = 4;
const EMPTY_RANGE_VOXELS = 12;
/** The depth maps are trusted for relief up to about this radius. */
const DETAIL_RADIUS_PIXELS = 8;
/** Deviation from the local mean offset at which a pixel has half its weight. */
const OFFSET_DEVIATION_VOXELS = 3;
const REGISTRATION_ITERATION_COUNT = 2;
/** Expected depth error at which a pixel has half its weight. */
const DEPTH_ERROR_SCALE_VOXELS = 5;

/**
 * Adds the fine relief of the depth maps, such as wheel arches and steps, which the shape network
 * smooths away. The logits are steep where the network is certain, so such surfaces barely move.
 */
export function fuseDepthDetail(volume: Volume, views: FrameView[]): Volume {
  const voxelSize = 2 / volume.side;
  const voxels = listVoxels(volume, -2 * MAX_LOGIT_CHANGE, 2 * MAX_LOGIT_CHANGE);
  const evidenceSums = new Float32Array(voxels.length);
  const weightSums = new Float32Array(voxels.length);
  for (const view of views) {
    const depth = registerDepth(view.depth, renderVolumeDepth(volume, view), voxelSize);
    const weights = mapRaster(
      view.mask,
      (mask, pixel) =>
        Math.max(2 * mask - 1, 0) /
        (1 + (view.depthError.data[pixel] / voxelSize / DEPTH_ERROR_SCALE_VOXELS) ** 2)
    );
    const projected = projectVoxels(voxels, volume.side, view.projection);
    for (let index = 0; index < voxels.length; index++) {
      const u = projected[3 * index];
      const v = projected[3 * index + 1];
      const distance = (projected[3 * index + 2] - sampleCropMap(depth, u, v)) / voxelSize;
      const range = distance > 0 ? distance / SOLID_RANGE_VOXELS : -distance / EMPTY_RANGE_VOXELS;
      if (range >= 1) continue;
      const weight = sampleCropMap(weights, u, v) * (1 - range * range);
      evidenceSums[index] += weight * clampValue(distance / BAND_VOXELS, -1, 1);
      weightSums[index] += weight;
    }
  }
  const changes = evidenceSums.map(
    (sum, index) => (MAX_LOGIT_CHANGE * sum) / Math.max(weightSums[index], 1)
  );
  return addSmoothedChanges(volume, voxels, changes);
}

/** Shifts `depth` by its smoothed, outlier-resistant difference from `surfaceDepth`, where that is not 0. */
function registerDepth(
  depth: FloatRaster,
  surfaceDepth: FloatRaster,
  voxelSize: number
): FloatRaster {
  const offsets = mapRaster(depth, (value, pixel) => surfaceDepth.data[pixel] - value);
  let registered = depth;
  for (let iteration = 0; iteration < REGISTRATION_ITERATION_COUNT; iteration++) {
    const weights = mapRaster(registered, (value, pixel) => {
      const error = (surfaceDepth.data[pixel] - value) / (OFFSET_DEVIATION_VOXELS * voxelSize);
      return surfaceDepth.data[pixel] > 0 ? 1 / (1 + error * error) : 0;
    });
    const weightMeans = blurRaster(weights, DETAIL_RADIUS_PIXELS).data;
    const offsetMeans = blurRaster(
      mapRaster(offsets, (offset, pixel) => offset * weights.data[pixel]),
      DETAIL_RADIUS_PIXELS
    ).data;
    registered = mapRaster(
      depth,
      (value, pixel) => value + offsetMeans[pixel] / (weightMeans[pixel] || 1)
    );
  }
  return registered;
}
