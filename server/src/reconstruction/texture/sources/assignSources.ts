import type { Surface } from '../surfels/sampleSurface.js';
import { findSymmetries } from './findSymmetries.js';
import { mirrorSources } from './mirrorSources.js';
import type { Observation } from './observeSurfels.js';
import { selectPhotos } from './selectPhotos.js';
import type { SourceMap } from './sourceMap.js';

/** Gives each surfel a photo that shows it, else one that shows its mirror image, else none. */
export function assignSources(surface: Surface, observations: Observation[]): SourceMap {
  let map = selectPhotos(surface, observations);
  for (const symmetry of findSymmetries(surface)) map = mirrorSources(surface, map, symmetry);
  return map;
}
