import type { Projection } from './math/projection.js';
import type { Vector3 } from './math/vector.js';
import type { TriangleMesh } from './mesh/triangleMesh.js';
import type { ByteRaster, FloatRaster } from './raster/raster.js';
import type { PhotoAngle } from './types.js';

/** The view network's outputs for one photo. Read them with `sampleCropMap`. */
export interface CropMaps {
  /** Model frame to crop coordinates (-1..1, v down) and crop camera depth in metres. */
  projection: Projection;
  /** 320 x 320. Probability that the pixel shows the build. */
  mask: FloatRaster;
  /** 160 x 160. Crop camera depth in metres. Undefined outside the mask. */
  depth: FloatRaster;
  /** 160 x 160 x 3. Unit normal in the model frame. Undefined outside the mask. */
  normal: FloatRaster;
}

export interface CalibratedPhoto {
  angle: PhotoAngle;
  /** Upright, 3-channel sRGB, at full resolution. */
  pixels: ByteRaster;
  /** Model frame to the pixel coordinates of `sampleRaster` and camera depth in metres. */
  projection: Projection;
  cameraPosition: Vector3;
  crop: CropMaps;
}

/**
 * The input of texturing, in the model frame: metres, +Y up, centred in X and Z, standing on y = 0,
 * X and Z along the brick lattice, and the front camera within 45 degrees of +Z.
 */
export interface BuildGeometry {
  /** Closed, and already within the quality's triangle budget. */
  mesh: TriangleMesh;
  /** The aligned photos, front first. */
  photos: CalibratedPhoto[];
}
