import type { BuildGeometry } from '../buildGeometry.js';
import { subtractVectors } from '../math/vector.js';
import { computeBounds } from '../mesh/triangleMesh.js';
import type { QualitySettings } from '../qualitySettings.js';
import { createAtlas } from './atlas/createAtlas.js';
import { measureTriangles } from './atlas/meshTopology.js';
import { rasterizeAtlas } from './atlas/rasterizeAtlas.js';
import { bakeLayers } from './baking/bakeLayers.js';
import { fillGutters } from './baking/fillGutters.js';
import { equalizePhotos } from './color/equalizePhotos.js';
import { fillHiddenSurfels } from './color/fillHiddenSurfels.js';
import { levelSeams } from './color/levelSeams.js';
import { findMirrorPlanes } from './sources/findMirrorPlanes.js';
import { mirrorProjection } from './sources/mirrorPlane.js';
import { computeVisibility } from './sources/photoVisibility.js';
import { HIDDEN, selectSources } from './sources/selectSources.js';
import { createSource } from './sources/textureSource.js';
import { createSurfels } from './surfels/createSurfels.js';
import { linkSurfels } from './surfels/surfelGraph.js';
import type { TexturedMesh } from './texturedMesh.js';

export function textureMesh(
  { mesh, photos }: BuildGeometry,
  settings: QualitySettings
): TexturedMesh {
  const atlas = createAtlas(mesh);
  const texels = rasterizeAtlas(atlas, settings.textureSize);
  const surfels = createSurfels(atlas, texels);
  const graph = linkSurfels(atlas, surfels);
  const { min, max } = computeBounds(mesh.positions);
  const modelSize = Math.max(...subtractVectors(max, min));
  const triangleNormals = measureTriangles(mesh).normals;
  const visibilities = photos.map((photo) =>
    computeVisibility(photo, mesh, triangleNormals, modelSize)
  );
  const sources = [null, ...findMirrorPlanes(surfels, modelSize)].flatMap((plane) =>
    visibilities.map((visibility, index) => createSource(surfels, visibility, index, plane))
  );
  const labels = selectSources(surfels, graph, sources);
  const photoGains = equalizePhotos(sources.slice(0, photos.length));
  const gains = new Float32Array(3 * surfels.count).map((_, index) => {
    const label = labels[Math.floor(index / 3)];
    return label === HIDDEN ? 0 : photoGains[sources[label].photoIndex][index % 3];
  });
  const colors = gains.map(
    (gain, index) => gain && gain * sources[labels[Math.floor(index / 3)]].colors[index]
  );
  const seamGains = levelSeams(graph, labels, colors);
  const filled = fillHiddenSurfels(
    surfels,
    graph,
    labels,
    colors.map((value, index) => value * seamGains[index])
  );
  const finalGains = gains.map((gain, index) => (gain ? gain * seamGains[index] : filled[index]));
  const baseColor = bakeLayers(
    atlas,
    texels,
    surfels,
    labels,
    finalGains,
    sources.map(({ photoIndex, mirrorPlane }) => ({
      image: photos[photoIndex].pixels,
      projection: mirrorPlane
        ? mirrorProjection(mirrorPlane, photos[photoIndex].projection)
        : photos[photoIndex].projection,
    }))
  );
  fillGutters(baseColor, texels);
  const { positions, indices, normals, uvs } = atlas;
  return { positions, indices, normals, uvs, baseColor, normalMap: null };
}
