import type { SurfelGraph } from './surfelGraph.js';

const RELAXATION_PASS_COUNT = 6;

/** Returns the unknown surfels that are connected to a known one, nearest first. */
function listByDistance({ offsets, neighbors }: SurfelGraph, isKnown: Uint8Array): number[] {
  const isQueued = isKnown.slice();
  const queue = [...isKnown.keys()].filter((surfel) => isKnown[surfel]);
  const knownCount = queue.length;
  for (const surfel of queue) {
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      if (!isQueued[neighbors[link]]) queue.push(neighbors[link]);
      isQueued[neighbors[link]] = 1;
    }
  }
  return queue.slice(knownCount);
}

/**
 * Diffuses the interleaved `values` of the known surfels over the others, more strongly along links
 * of a higher weight. A surfel that is not connected to a known one keeps its values.
 */
export function extendValues(
  graph: SurfelGraph,
  values: Float32Array,
  isKnown: Uint8Array,
  linkWeights: Float32Array
): Float32Array {
  const { offsets, neighbors } = graph;
  const channelCount = values.length / isKnown.length;
  const extended = values.slice();
  const hasValue = isKnown.slice();
  const unknownSurfels = listByDistance(graph, isKnown);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    for (const surfel of unknownSurfels) {
      for (let channel = 0; channel < channelCount; channel++) {
        let sum = 0;
        let weightSum = 0;
        for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
          const weight = hasValue[neighbors[link]] * linkWeights[link];
          sum += weight * extended[neighbors[link] * channelCount + channel];
          weightSum += weight;
        }
        extended[surfel * channelCount + channel] = sum / weightSum;
      }
      hasValue[surfel] = 1;
    }
  }
  return extended;
}
