import { alignViews } from './alignment/alignViews.js';
import { convertPointToWorld, convertViewToFrame } from './alignment/frame.js';
import type { BuildGeometry } from './buildGeometry.js';
import { extractSurface } from './mesh/extractSurface.js';
import { triangulateQuads } from './mesh/quadMesh.js';
import { sharpenMesh } from './mesh/sharpenMesh.js';
import { simplifyMesh } from './mesh/simplifyMesh.js';
import { transformMesh } from './mesh/triangleMesh.js';
import { convertToModelFrame } from './modelFrame.js';
import type { NetworkRunner } from './networks/networkRunner.js';
import { ReconstructionError } from './ReconstructionError.js';
import { fitGrid } from './shape/fitGrid.js';
import { predictShape } from './shape/predictShape.js';
import { refineVolume } from './shape/refineVolume.js';
import { selectMirroredViews } from './shape/selectMirroredViews.js';
import { convertVoxelToGrid } from './shape/volume.js';
import { refineDepths } from './stereo/refineDepths.js';
import type { BuildView } from './views/view.js';

/** Front and back alone overlap too little for stereo matching to improve the shape. */
const MIN_STEREO_VIEW_COUNT = 3;

/** The shaping stage: from predicted views, front first, to a mesh with a camera for each photo used. */
export async function reconstructGeometry(
  runNetwork: NetworkRunner,
  views: BuildView[],
  maxTriangleCount: number
): Promise<BuildGeometry> {
  let aligned = alignViews(views);
  if (aligned.views.length >= MIN_STEREO_VIEW_COUNT) aligned = refineDepths(aligned);
  const grid = fitGrid([...aligned.views, ...aligned.mirroredViews]);
  const realViews = aligned.views.map((view) => convertViewToFrame(view, grid));
  const mirroredViews = selectMirroredViews(aligned, grid);

  const volume = await predictShape(runNetwork, realViews, mirroredViews);
  const surface = extractSurface(refineVolume(volume, realViews, mirroredViews));
  if (surface.quads.length === 0) {
    throw new ReconstructionError(
      'reconstruction_failed',
      null,
      'No voxel has a positive occupancy logit'
    );
  }

  const mesh = await simplifyMesh(triangulateQuads(sharpenMesh(surface)), maxTriangleCount);
  const worldMesh = transformMesh(mesh, (point) =>
    convertPointToWorld(convertVoxelToGrid(point, volume.side), grid)
  );
  return convertToModelFrame(worldMesh, aligned.views);
}
