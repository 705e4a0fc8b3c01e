import type { CalibratedPhoto } from '../buildGeometry.js';
import { renderThumbnails, type Thumbnails } from '../rendering/renderThumbnails.js';
import type { TexturedMesh } from '../texture/texturedMesh.js';
import { encodeModel } from './encodeModel.js';
import { writeUsdz } from './writeUsdz.js';

const MAX_GLB_BYTES = 6_000_000;

export interface ModelFiles extends Thumbnails {
  glb: Buffer;
  usdz: Buffer;
}

export async function writeModelFiles(
  mesh: TexturedMesh,
  photos: CalibratedPhoto[]
): Promise<ModelFiles> {
  const cameraPositions = photos.map((photo) => photo.cameraPosition);
  // sharp encodes the textures on its own threads while this thread renders.
  const [{ model, glb }, thumbnails] = await Promise.all([
    encodeModel(mesh, MAX_GLB_BYTES),
    renderThumbnails(mesh, cameraPositions),
  ]);
  return { glb, usdz: writeUsdz(model), ...thumbnails };
}
