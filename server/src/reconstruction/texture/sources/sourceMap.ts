import type { MirrorPlane } from './mirrorPlane.js';

/** The label of a surfel that no source shows well enough. */
export const HIDDEN = 255;

/** A photo, or a photo's view of the opposite side of the build. */
export interface TextureSource {
  photoIndex: number;
  mirrorPlane: MirrorPlane | null;
}

/** Which source paints each surfel. */
export interface SourceMap {
  sources: TextureSource[];
  /** An index into `sources`, or `HIDDEN`. */
  labels: Uint8Array;
  /** How well the source shows the surfel, from 0 to 1. */
  scores: Float32Array;
  /** The source's sRGB in 0..255. */
  colors: Float32Array;
  /** The reflection that the source shows on the surfel. It is already removed from `colors`. */
  reflections: Float32Array;
  /** x, y, z in metres by which to move the surfel so that its mirror image lies on the mesh. */
  displacements: Float32Array;
}
