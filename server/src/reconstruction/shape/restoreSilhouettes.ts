import type { FrameView } from '../alignment/frame.js';
import { clampValue } from '../math/scalar.js';
import { blurRaster, dilateRaster } from '../raster/filters.js';
import { createFloatRaster, mapRaster, sampleCropMap, type FloatRaster } from '../raster/raster.js';
import { addSmoothedChanges } from './addSmoothedChanges.js';
import { listVoxels, projectVoxels, type Volume } from './volume.js';

const MAX_LOGIT_INCREASE = 3.6;
/** Each mask ray should meet a voxel with at least this logit. */
const MIN_PEAK_LOGIT = 0.7;

/** A voxel is raised only if it projects within this distance of every mask. */
const MASK_TOLERANCE_PIXELS = 3;

/**
 * Recovers thin parts: raises the logits along each mask ray that misses the surface, so that the
 * ray's most probable voxels become solid.
 */
export function restoreSilhouettes(volume: Volume, views: FrameView[]): Volume {
  const voxels = listVoxels(volume, -MAX_LOGIT_INCREASE);
  const increases = new Float32Array(voxels.length);
  const coverages = new Float32Array(voxels.length).fill(1);
  for (const { mask, projection } of views) {
    const projected = projectVoxels(voxels, volume.side, projection);
    const deficit = computeDeficit(volume, voxels, projected, mask);
    const dilatedMask = dilateRaster(mask, MASK_TOLERANCE_PIXELS);
    for (let index = 0; index < voxels.length; index++) {
      const u = projected[3 * index];
      const v = projected[3 * index + 1];
      increases[index] = Math.max(increases[index], sampleCropMap(deficit, u, v));
      coverages[index] = Math.min(coverages[index], sampleCropMap(dilatedMask, u, v));
    }
  }
  return addSmoothedChanges(
    volume,
    voxels,
    increases.map((increase, index) => increase * coverages[index])
  );
}

/** Per mask pixel, how far the highest logit along its ray is below MIN_PEAK_LOGIT. */
function computeDeficit(
  { logits }: Volume,
  voxels: number[],
  projected: Float32Array,
  mask: FloatRaster
): FloatRaster {
  const side = mask.width;
  const convertToPixel = (coordinate: number): number =>
    clampValue(Math.floor(((coordinate + 1) * side) / 2), 0, side - 1);
  const peaks = createFloatRaster(side, side);
  peaks.data.fill(-MAX_LOGIT_INCREASE);
  for (let index = 0; index < voxels.length; index++) {
    const pixel =
      convertToPixel(projected[3 * index + 1]) * side + convertToPixel(projected[3 * index]);
    peaks.data[pixel] = Math.max(peaks.data[pixel], logits[voxels[index]]);
  }
  const deficit = mapRaster(dilateRaster(peaks, 1), (peak, pixel) =>
    clampValue((MIN_PEAK_LOGIT - peak) * mask.data[pixel], 0, MAX_LOGIT_INCREASE)
  );
  return blurRaster(deficit, 1);
}
