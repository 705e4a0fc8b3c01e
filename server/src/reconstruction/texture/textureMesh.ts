import type { BuildGeometry } from '../buildGeometry.js';
import type { QualitySettings } from '../qualitySettings.js';
import { ReconstructionError } from '../ReconstructionError.js';
import { createAtlas } from './atlas/createAtlas.js';
import { rasterizeAtlas } from './atlas/rasterizeAtlas.js';
import { bakeBaseColor } from './baking/bakeBaseColor.js';
import { bakeNormalMap } from './baking/bakeNormalMap.js';
import { correctColors } from './color/correctColors.js';
import { assignSources } from './sources/assignSources.js';
import { hideGrazingSurfels } from './sources/hideGrazingSurfels.js';
import { observeSurfels } from './sources/observeSurfels.js';
import { computeVisibility } from './sources/photoVisibility.js';
import { HIDDEN } from './sources/sourceMap.js';
import { sampleSurface } from './surfels/sampleSurface.js';
import type { TexturedMesh } from './texturedMesh.js';

/** The predicted normals are 160 px per photo, so a larger map would add bytes but little relief. */
const NORMAL_MAP_SIZE = 1024;

/** Unwraps the mesh and paints it from the photos. `textureSize` must be a multiple of 512. */
export async function textureMesh(
  { mesh, photos }: BuildGeometry,
  settings: Omit<QualitySettings, 'maxTriangleCount'>
): Promise<TexturedMesh> {
  const atlas = createAtlas(mesh);
  const texels = rasterizeAtlas(atlas, settings.textureSize);
  const surface = sampleSurface(atlas, texels);

  const observations = photos.map((photo) =>
    observeSurfels(surface, computeVisibility(photo, mesh, surface.modelSize))
  );
  const allSources = assignSources(surface, observations);
  const sourceMap = hideGrazingSurfels(surface, allSources);
  if (sourceMap.labels.every((label) => label === HIDDEN)) {
    throw new ReconstructionError(
      'reconstruction_failed',
      null,
      'No photo shows any surfel of the mesh'
    );
  }
  const correction = correctColors(surface, allSources, observations);
  const baseColor = await bakeBaseColor(
    { atlas, texels, surface },
    photos,
    sourceMap,
    correction,
    settings.sharpeningAmount
  );

  const { positions, indices, normals, uvs, tangents } = atlas;
  const texturedMesh = { positions, indices, normals, uvs, baseColor, normalMap: null };
  if (!settings.hasNormalMap) return texturedMesh;
  const normalTarget = { atlas, surface, texels: rasterizeAtlas(atlas, NORMAL_MAP_SIZE) };
  const image = await bakeNormalMap(normalTarget, photos, sourceMap, baseColor);
  return { ...texturedMesh, normalMap: { image, tangents } };
}
