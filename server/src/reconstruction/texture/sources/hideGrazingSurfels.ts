import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { convertScoresToCosts } from './selectPhotos.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

/** Below this score a photo is stretched into streaks, and a plain colour looks better. */
const MIN_PAINT_SCORE = 0.13;

/** Labels as hidden the regions that their source shows too obliquely; they keep their score and colour. */
export function hideGrazingSurfels(
  { count, graph, seamCosts }: Surface,
  map: SourceMap
): SourceMap {
  const costs = [
    convertScoresToCosts(map.scores),
    convertScoresToCosts(new Float32Array(count).fill(MIN_PAINT_SCORE)),
  ];
  const isHidden = selectLabels(graph, costs, seamCosts);
  return { ...map, labels: map.labels.map((label, surfel) => (isHidden[surfel] ? HIDDEN : label)) };
}
