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
  // sharp encodes the images on its own threads while this thread renders and formats the USDZ.
  const [files, thumbnails] = await Promise.all([
    encodeModel(mesh, MAX_GLB_BYTES).then(({ model, glb }) => ({ glb, usdz: writeUsdz(model) })),
    renderThumbnails(mesh, cameraPositions),
  ]);
  return { ...files, ...thumbnails };
}
