import { readVector, writeVector } from '../../math/vector.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import type { Observation } from './observeSurfels.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

/** Below this score a photo does not even hint at a surfel's colour. */
export const MIN_SCORE = 0.025;
/** From above, studs are faint circles. An oblique photo shows their sides, as a viewer sees them. */
const TOP_PHOTO_FACTOR = 0.55;
/** The cost of a score of 0. */
const MAX_COST = 14;

export function convertScoreToCost(score: number): number {
  return Math.min(-Math.log(score), MAX_COST);
}

/** Gives each region the one photo that shows it best. Averaging photos would double every edge. */
export function selectPhotos(
  { graph, count, seamCosts }: Surface,
  observations: Observation[]
): SourceMap {
  const costs = observations.map(({ angle, scores }) => {
    const factor = angle === 'top' ? TOP_PHOTO_FACTOR : 1;
    return scores.map((score) => convertScoreToCost(factor * score));
  });
  const hiddenCosts = new Float32Array(count).fill(convertScoreToCost(MIN_SCORE));
  const labels = selectLabels(graph, [...costs, hiddenCosts], seamCosts).map((label, surfel) =>
    label < observations.length && observations[label].scores[surfel] > 0 ? label : HIDDEN
  );
  const scores = new Float32Array(count);
  const colors = new Float32Array(3 * count);
  labels.forEach((label, surfel) => {
    if (label === HIDDEN) return;
    scores[surfel] = observations[label].scores[surfel];
    writeVector(colors, surfel, readVector(observations[label].colors, surfel));
  });
  return {
    sources: observations.map((_, photoIndex) => ({ photoIndex, mirrorPlane: null })),
    labels,
    scores,
    colors,
    displacements: new Float32Array(3 * count),
  };
}
