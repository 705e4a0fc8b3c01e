import type { Vector3 } from '../math/vector.js';
import { openRaster } from '../raster/openRaster.js';
import type { TexturedMesh } from '../texture/texturedMesh.js';
import { renderModel } from './renderModel.js';
import { selectViewpoint } from './selectViewpoint.js';

const THUMBNAIL_SIZE = 800;
const SMALL_THUMBNAIL_SIZE = 400;
/** Downscaling from this size antialiases the outline and the texture. */
const RENDER_SIZE = 1200;
const WEBP_OPTIONS = { quality: 86, effort: 2 };

/** Square WebP images with alpha. */
export interface Thumbnails {
  thumbnail: Buffer;
  smallThumbnail: Buffer;
}

export async function renderThumbnails(
  mesh: TexturedMesh,
  cameraPositions: Vector3[]
): Promise<Thumbnails> {
  const image = renderModel(mesh, selectViewpoint(mesh, cameraPositions), RENDER_SIZE);
  const [thumbnail, smallThumbnail] = await Promise.all(
    [THUMBNAIL_SIZE, SMALL_THUMBNAIL_SIZE].map((size) =>
      openRaster(image).resize(size).webp(WEBP_OPTIONS).toBuffer()
    )
  );
  return { thumbnail, smallThumbnail };
}
