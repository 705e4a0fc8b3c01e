import { groupSurfels } from '../surfels/groupSurfels.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { convertScoreToCost } from './selectPhotos.js';
import { HIDDEN, type SourceMap } from './sourceMap.js';

/** Below this score a photo is stretched into streaks, and a plain colour looks better. */
const MIN_PAINT_SCORE = 0.13;
/** The same limit on a fragmentary chart. */
const STRICT_PAINT_SCORE = 0.36;
/** Below this score a photo's pixels are stretched to four times their width. */
const GRAZING_SCORE = 0.25;
const MAX_VISIBLE_PER_HIDDEN_SURFEL = 2.5;
const MAX_GRAZING_FRACTION = 1 / 3;
/** A small part scores low because it is all outline, and has no other source of colour. */
const MIN_HIDDEN_SURFEL_COUNT = 110;

function isFragmentary(chartScores: number[]): boolean {
  const visibleScores = chartScores.filter((score) => score >= MIN_PAINT_SCORE);
  const hiddenCount = chartScores.length - visibleScores.length;
  const grazingCount = visibleScores.filter((score) => score < GRAZING_SCORE).length;
  return (
    hiddenCount >= MIN_HIDDEN_SURFEL_COUNT &&
    visibleScores.length < MAX_VISIBLE_PER_HIDDEN_SURFEL * hiddenCount &&
    grazingCount > MAX_GRAZING_FRACTION * visibleScores.length
  );
}

/**
 * Labels as hidden the regions that their source shows too obliquely; they keep their score and colour.
 * A face seen whole at a grazing angle is still recognisable, but fragments of one are only streaks.
 */
export function hideStreaks({ charts, graph, seamCosts }: Surface, map: SourceMap): SourceMap {
  const minScores = new Float32Array(charts.length).fill(MIN_PAINT_SCORE);
  for (const surfels of groupSurfels(charts.keys(), (surfel) => charts[surfel])) {
    if (!isFragmentary(surfels.map((surfel) => map.scores[surfel]))) continue;
    for (const surfel of surfels) minScores[surfel] = STRICT_PAINT_SCORE;
  }
  const costs = [map.scores, minScores].map((scores) => scores.map(convertScoreToCost));
  const isHidden = selectLabels(graph, costs, seamCosts);
  return { ...map, labels: map.labels.map((label, surfel) => (isHidden[surfel] ? HIDDEN : label)) };
}
