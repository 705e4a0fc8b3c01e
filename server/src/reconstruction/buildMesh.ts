import { convertPointToWorld, convertViewToFrame, type Frame } from './alignment/frame.js';
import type { PosedView } from './alignment/posedView.js';
import { extractSurface } from './mesh/extractSurface.js';
import { triangulateQuads } from './mesh/quadMesh.js';
import { sharpenMesh } from './mesh/sharpenMesh.js';
import { simplifyMesh } from './mesh/simplifyMesh.js';
import { transformMesh, type TriangleMesh } from './mesh/triangleMesh.js';
import { refineVolume } from './shape/refineVolume.js';
import { convertVoxelToGrid, type Volume } from './shape/volume.js';

/** Turns the shape network's `volume` on `grid` into a finished mesh in the world frame. */
export async function buildMesh(
  volume: Volume,
  grid: Frame,
  views: PosedView[],
  maxTriangleCount: number
): Promise<TriangleMesh> {
  const gridViews = views.map((view) => convertViewToFrame(view, grid));
  const surface = extractSurface(refineVolume(volume, gridViews));
  const mesh = await simplifyMesh(triangulateQuads(sharpenMesh(surface)), maxTriangleCount);
  return transformMesh(mesh, (point) =>
    convertPointToWorld(convertVoxelToGrid(point, volume.side), grid)
  );
}
