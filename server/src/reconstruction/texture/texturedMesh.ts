import type { TriangleMesh } from '../mesh/triangleMesh.js';
import type { ByteRaster } from '../raster/raster.js';

/** The byte of a normal map that encodes a component of 0; -1 is 0 and 1 is 255. */
export const NORMAL_BIAS = 127.5;

export interface NormalMap<Image> {
  /** Tangent-space normals in glTF's convention: red is right and green is up in the image. */
  image: Image;
  /** x, y, z and handedness per vertex. */
  tangents: Float32Array;
}

/** A mesh in the model frame whose vertices are split along creases and chart borders. */
export interface TexturedMesh<Image = ByteRaster> extends TriangleMesh {
  /** Unit x, y, z per vertex. */
  normals: Float32Array;
  /** u, v per vertex, in 0..1 from the top left corner of the texture. */
  uvs: Float32Array;
  /** 3-channel sRGB. */
  baseColor: Image;
  normalMap: NormalMap<Image> | null;
}
