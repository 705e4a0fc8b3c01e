import type { TexturedMesh } from '../texture/texturedMesh.js';

/** A textured mesh whose images are JPEG files. */
export type EncodedModel = TexturedMesh<Uint8Array>;

/** Rougher than real bricks, because the photos' own highlights are already in the texture. */
export const MATERIAL_ROUGHNESS = 0.7;
