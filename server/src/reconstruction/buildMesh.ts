import { convertPointToWorld, convertViewToFrame, type Frame } from './alignment/frame.js';
import type { PosedView } from './alignment/posedView.js';
import { extractSurface } from './mesh/extractSurface.js';
import { simplifyMesh } from './mesh/simplifyMesh.js';
import { transformMesh, type TriangleMesh } from './mesh/triangleMesh.js';
import { removeFragments } from './shape/removeFragments.js';
import { restoreSilhouettes } from './shape/restoreSilhouettes.js';
import { convertVoxelToGrid, type Volume } from './shape/volume.js';

/** Turns the shape network's `volume` on `grid` into a finished mesh in the world frame. */
export async function buildMesh(
  volume: Volume,
  grid: Frame,
  views: PosedView[],
  maxTriangleCount: number
): Promise<TriangleMesh> {
  const silhouettes = views.map((view) => ({
    mask: view.surface.view.mapMask,
    projection: convertViewToFrame(view, grid).projection,
  }));
  const surface = extractSurface(removeFragments(restoreSilhouettes(volume, silhouettes)));
  const mesh = await simplifyMesh(surface, maxTriangleCount);
  return transformMesh(mesh, (point) =>
    convertPointToWorld(convertVoxelToGrid(point, volume.side), grid)
  );
}
