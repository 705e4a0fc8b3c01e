import { dotVectors, readVector } from '../../math/vector.js';
import { computeRamp } from '../computeRamp.js';
import type { Surfels } from '../surfels/createSurfels.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { mapLinks, type SurfelGraph } from '../surfels/surfelGraph.js';
import type { TextureSource } from './textureSource.js';

/** The label of a surfel that no source shows well enough. */
export const HIDDEN = 255;

/** Below this score a photo is stretched into streaks, and a plain colour looks better. */
const MIN_SCORE = 0.17;
const MIRROR_FACTOR = 0.55;
const UNSEEN_COST = 6;
const FLAT_SEAM_COST = 1.6;
const CREASE_SEAM_COST = 0.4;

export function selectSources(
  surfels: Surfels,
  graph: SurfelGraph,
  sources: TextureSource[]
): Uint8Array {
  const costs = sources.map(({ scores, mirrorPlane }) =>
    scores.map((score) =>
      Math.min(-Math.log(score * (mirrorPlane ? MIRROR_FACTOR : 1)), UNSEEN_COST)
    )
  );
  costs.push(new Float32Array(surfels.count).fill(-Math.log(MIN_SCORE)));
  const seamCosts = mapLinks(graph, (surfel, neighbor) => {
    const cosine = dotVectors(
      readVector(surfels.normals, surfel),
      readVector(surfels.normals, neighbor)
    );
    return CREASE_SEAM_COST + (FLAT_SEAM_COST - CREASE_SEAM_COST) * computeRamp(cosine, 0.85, 1);
  });
  return selectLabels(graph, costs, seamCosts).map((label) =>
    label < sources.length ? label : HIDDEN
  );
}
