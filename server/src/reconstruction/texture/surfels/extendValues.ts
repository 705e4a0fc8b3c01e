import type { SurfelGraph } from './surfelGraph.js';

const RELAXATION_PASS_COUNT = 4;

/**
 * Returns the unknown surfels that are connected to a known one, nearest first. A link's length is
 * inversely proportional to its weight. This is Dijkstra's algorithm with a bucket per distance.
 */
function listByDistance(
  { offsets, neighbors }: SurfelGraph,
  isKnown: Uint8Array,
  linkWeights: Float32Array
): number[] {
  const maxWeight = linkWeights.reduce((max, weight) => Math.max(max, weight), 0);
  const distances = new Float32Array(isKnown).map((known) => (known ? 0 : Infinity));
  const buckets = [[...isKnown.keys()].filter((surfel) => isKnown[surfel])];
  const unknownSurfels: number[] = [];
  for (let distance = 0; distance < buckets.length; distance++) {
    for (const surfel of buckets[distance] ?? []) {
      if (distances[surfel] < distance) continue;
      if (distance > 0) unknownSurfels.push(surfel);
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        const neighborDistance = distance + Math.round(maxWeight / linkWeights[link]);
        if (neighborDistance >= distances[neighbors[link]]) continue;
        distances[neighbors[link]] = neighborDistance;
        (buckets[neighborDistance] ??= []).push(neighbors[link]);
      }
    }
  }
  return unknownSurfels;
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
  const unknownSurfels = listByDistance(graph, isKnown, linkWeights);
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
