import { findMinimum } from '../../math/statistics.js';
import { normalizeVector, readVector, subtractVectors, writeVector } from '../../math/vector.js';
import { HIDDEN } from '../sources/selectSources.js';
import type { Surfels } from '../surfels/createSurfels.js';
import { extendValues } from '../surfels/extendValues.js';
import { mapLinks, smoothValues, type SurfelGraph } from '../surfels/surfelGraph.js';
import { findPalette, measureColorDistance } from './findPalette.js';

export function fillHiddenSurfels(
  surfels: Surfels,
  graph: SurfelGraph,
  labels: Uint8Array,
  colors: Float32Array
): Float32Array {
  const isSeen = labels.map((label) => Number(label !== HIDDEN));
  const seenSurfels = [...labels.keys()].filter((surfel) => isSeen[surfel]);
  const palette = findPalette(seenSurfels.map((surfel) => readVector(colors, surfel)));
  const entries = [...palette.keys()];
  const votes = new Float32Array(surfels.count * palette.length);
  for (const surfel of seenSurfels) {
    const color = readVector(colors, surfel);
    votes[
      surfel * palette.length +
        findMinimum(entries, (entry) => measureColorDistance(color, palette[entry]))
    ] = 1;
  }
  const linkWeights = mapLinks(graph, (surfel, neighbor) => {
    const direction = normalizeVector(
      subtractVectors(
        readVector(surfels.positions, surfel),
        readVector(surfels.positions, neighbor)
      )
    );
    return 1.05 - Math.abs(direction[1]);
  });
  const extended = extendValues(graph, smoothValues(graph, votes, 8), isSeen, linkWeights);
  const filled = new Float32Array(colors.length);
  for (let surfel = 0; surfel < surfels.count; surfel++) {
    writeVector(
      filled,
      surfel,
      palette[findMinimum(entries, (entry) => -extended[surfel * palette.length + entry])]
    );
  }
  return filled;
}
