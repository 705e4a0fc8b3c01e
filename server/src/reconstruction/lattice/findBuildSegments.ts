import type { Vector2 } from '../math/vector.js';
import { convertToGray } from '../raster/filters.js';
import { sampleRaster } from '../raster/raster.js';
import { applyHomography, getCropToPhoto } from '../views/cropCamera.js';
import type { View } from '../views/view.js';
import { warpCrop } from '../views/warpCrop.js';
import { detectEdges } from './detectEdges.js';
import { detectSegments, type Segment } from './detectSegments.js';

/** Side in pixels of the crop in which edges are detected. */
const EDGE_CROP_SIZE = 640;
/** Below the mask's threshold, so that edges on the silhouette count. */
const MIN_MASK_PROBABILITY = 0.1;

/** Returns the straight edges on the build, in photo pixels. */
export function findBuildSegments({ photo, crop, mask }: View): Segment[] {
  const convertToCrop = (pixel: Vector2): Vector2 => [
    (2 * pixel[0]) / EDGE_CROP_SIZE - 1,
    (2 * pixel[1]) / EDGE_CROP_SIZE - 1,
  ];
  const image = convertToGray(warpCrop(photo.pixels, crop, EDGE_CROP_SIZE));
  const maskScale = mask.width / EDGE_CROP_SIZE;
  const edges = detectEdges(image).filter(
    ({ position }) =>
      sampleRaster(mask, position[0] * maskScale, position[1] * maskScale) > MIN_MASK_PROBABILITY
  );
  const cropToPhoto = getCropToPhoto(photo.pixels, crop);
  return detectSegments(edges, EDGE_CROP_SIZE).map(([start, end]) => [
    applyHomography(cropToPhoto, convertToCrop(start)),
    applyHomography(cropToPhoto, convertToCrop(end)),
  ]);
}
