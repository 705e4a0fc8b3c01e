import { readVector, writeVector } from '../../math/vector.js';
import { copyReflection, REFLECTION_SIZE } from '../color/reflection.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import type { Observation } from './observeSurfels.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

/** Below this score a photo is no evidence of a surfel's colour. */
export const MIN_SCORE = 0.025;
/** From above, studs are faint circles. An oblique photo shows their sides, as a viewer sees them. */
const TOP_PHOTO_FACTOR = 0.55;
/** The cost of a score of 0. */
const MAX_COST = 14;

/** Returns the labelling cost of `factor` times each of `scores`. */
export function convertScoresToCosts(scores: Float32Array, factor = 1): Float32Array {
  const costs = new Float32Array(scores.length);
  for (let surfel = 0; surfel < costs.length; surfel++) {
    costs[surfel] = Math.min(-Math.log(factor * scores[surfel]), MAX_COST);
  }
  return costs;
}

/** Gives each region the one photo that shows it best. Averaging photos would double every edge. */
export function selectPhotos(
  { graph, count, seamCosts }: Surface,
  observations: Observation[]
): SourceMap {
  const costs = observations.map(({ angle, scores }) =>
    convertScoresToCosts(scores, angle === 'top' ? TOP_PHOTO_FACTOR : 1)
  );
  const hiddenCosts = convertScoresToCosts(new Float32Array(count).fill(MIN_SCORE));
  const labels = selectLabels(graph, [...costs, hiddenCosts], seamCosts).map((label, surfel) =>
    label < observations.length && observations[label].scores[surfel] > 0 ? label : HIDDEN
  );
  const scores = new Float32Array(count);
  const colors = new Float32Array(3 * count);
  const reflections = new Float32Array(REFLECTION_SIZE * count);
  labels.forEach((label, surfel) => {
    if (label === HIDDEN) return;
    scores[surfel] = observations[label].scores[surfel];
    writeVector(colors, surfel, readVector(observations[label].colors, surfel));
    copyReflection(observations[label].reflections, surfel, reflections, surfel);
  });
  return {
    sources: observations.map((_, photoIndex) => ({ photoIndex, mirrorPlane: null })),
    labels,
    scores,
    colors,
    reflections,
    displacements: new Float32Array(3 * count),
  };
}
