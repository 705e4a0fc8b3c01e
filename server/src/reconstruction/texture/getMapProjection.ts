import type { CropMaps } from '../buildGeometry.js';
import { type Projection, transformProjection } from '../math/projection.js';
import type { Raster } from '../raster/raster.js';

/** Returns the projection from the model frame to the pixels of `map`, one of the maps of `crop`. */
export function getMapProjection(crop: CropMaps, map: Raster): Projection {
  // Crop coordinates span -1..1, so a pixel coordinate is (coordinate + 1) * size / 2.
  const halfSize = [map.width / 2, map.height / 2] as const;
  return transformProjection(crop.projection, halfSize, halfSize);
}
