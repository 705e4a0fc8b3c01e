import { sumValues } from '../../math/statistics.js';
import { normalizeVector, readVector, subtractVectors } from '../../math/vector.js';
import { NO_PALETTE_ENTRY } from '../color/findPalette.js';
import { HIDDEN } from '../sources/sourceMap.js';
import { extendValues } from '../surfels/extendValues.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { selectLabels } from '../surfels/selectLabels.js';
import { mapLinks, smoothValues } from '../surfels/surfelGraph.js';

/** Widens each vote, so that a thin rim does not decide the colour of the face beyond it. */
const VOTE_SMOOTHING_PASS_COUNT = 3;
/** A hidden face more likely has one of the build's main colours than an accent colour. */
const FREQUENCY_EXPONENT = 0.25;
/** Relative to a horizontal link. Bricks lie in courses, so colours mostly continue sideways. */
const VERTICAL_LINK_WEIGHT = 0.15;
/** Weak against the seam costs, so that borders come out short and straight or follow creases. */
const HIDDEN_VOTE_WEIGHT = 0.18;
/** For a surfel that a photo shows too obliquely to paint it. */
const GRAZING_VOTE_WEIGHT = 1;
const VISIBLE_VOTE_WEIGHT = 30;

function weighLinks({ graph, positions, seamCosts }: Surface): Float32Array {
  return mapLinks(graph, (surfel, neighbor, link) => {
    const direction = normalizeVector(
      subtractVectors(readVector(positions, surfel), readVector(positions, neighbor))
    );
    return seamCosts[link] * (1 - (1 - VERTICAL_LINK_WEIGHT) * Math.abs(direction[1]));
  });
}

/** Returns a palette entry for every surfel: a few clean areas that continue `knownEntries`. */
export function continueColors(
  surface: Surface,
  labels: Uint8Array,
  knownEntries: Uint8Array,
  entryCount: number
): Uint8Array {
  const { graph, count } = surface;
  const isKnown = knownEntries.map((entry) => Number(entry !== NO_PALETTE_ENTRY));
  const ownVotes = new Float32Array(count * entryCount);
  const knownCount = sumValues(isKnown);
  const entryVotes = Array.from({ length: entryCount }, (_, entry) => {
    const frequency = knownEntries.filter((known) => known === entry).length / knownCount;
    return frequency ** FREQUENCY_EXPONENT;
  });
  knownEntries.forEach((entry, surfel) => {
    if (isKnown[surfel]) ownVotes[surfel * entryCount + entry] = entryVotes[entry];
  });
  const linkWeights = weighLinks(surface);
  const votes = extendValues(
    graph,
    smoothValues(graph, ownVotes, VOTE_SMOOTHING_PASS_COUNT),
    isKnown,
    linkWeights
  );
  const voteWeights = new Float32Array(isKnown).map((known, surfel) => {
    if (!known) return HIDDEN_VOTE_WEIGHT;
    return labels[surfel] === HIDDEN ? GRAZING_VOTE_WEIGHT : VISIBLE_VOTE_WEIGHT;
  });
  const costs = Array.from({ length: entryCount }, (_, entry) =>
    voteWeights.map((weight, surfel) => -weight * votes[surfel * entryCount + entry])
  );
  return selectLabels(graph, costs, linkWeights);
}
