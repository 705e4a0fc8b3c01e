import type { Segment } from '../lattice/detectSegments.js';
import { computeWeightedMean } from '../math/statistics.js';
import type { Vector2 } from '../math/vector.js';
import {
  CROP_SIZE,
  decodeCameraErrors,
  decodeCameraEstimate,
  type CameraErrors,
  type CameraEstimate,
  type ViewOutput,
} from '../networks/viewNetwork.js';
import { downsampleRaster } from '../raster/filters.js';
import { mapRaster, type FloatRaster } from '../raster/raster.js';
import { ReconstructionError } from '../ReconstructionError.js';
import { applyHomography, getCropToPhoto, type CropCamera } from './cropCamera.js';
import type { Photo } from './decodePhoto.js';
import { getOutline, keepBuildComponents, listMaskPixels } from './mask.js';
import { warpCrop } from './warpCrop.js';

/** A crop of a photo and what the view network predicts for it. */
export interface View {
  photo: Photo;
  crop: CropCamera;
  /** CROP_SIZE. sRGB in 0..1. */
  image: FloatRaster;
  /** CROP_SIZE. Probability that the pixel shows the build. */
  mask: FloatRaster;
  /** MAP_SIZE. `mask` at the resolution of the maps below. */
  mapMask: FloatRaster;
  /** log(z / reference depth) / tangent; its mean over the mask is 0. */
  depth: FloatRaster;
  /** Expected absolute error of `depth`. */
  depthError: FloatRaster;
  /** In the crop camera's frame. Shorter than 1 where the network is uncertain. */
  normal: FloatRaster;
  camera: CameraEstimate;
  cameraErrors: CameraErrors;
}

export interface BuildView extends View {
  /** The straight edges on the build, in photo pixels. */
  segments: Segment[];
}

export async function predictView(
  photo: Photo,
  crop: CropCamera,
  predictOutput: (image: FloatRaster) => Promise<ViewOutput>
): Promise<View> {
  const image = warpCrop(photo.pixels, crop, CROP_SIZE);
  const output = await predictOutput(image);
  const mask = keepBuildComponents(
    mapRaster(output.maskLogit, (logit) => 1 / (1 + Math.exp(-logit)))
  );
  const mapMask = downsampleRaster(mask);
  if (listMaskPixels(mapMask).length === 0) {
    throw new ReconstructionError('no_build_found', photo.angle, 'The build mask is empty');
  }
  const meanDepth = computeWeightedMean(output.depth.data, mapMask.data);
  return {
    photo,
    crop,
    image,
    mask,
    mapMask,
    depth: mapRaster(output.depth, (depth) => depth - meanDepth),
    depthError: mapRaster(output.logDepthError, (value) => Math.exp(Math.min(value - 3, 0))),
    normal: output.normal,
    camera: decodeCameraEstimate(output.camera),
    cameraErrors: decodeCameraErrors(output.camera),
  };
}

/** Returns the outline of the view's mask in photo pixels. */
export function getPhotoOutline({ photo, crop, mask }: View): Vector2[] {
  const cropToPhoto = getCropToPhoto(photo.pixels, crop);
  return getOutline(mask).map((point) => applyHomography(cropToPhoto, point));
}
