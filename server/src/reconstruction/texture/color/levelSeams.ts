import { readVector } from '../../math/vector.js';
import { HIDDEN } from '../sources/sourceMap.js';
import type { SurfelGraph } from '../surfels/surfelGraph.js';
import { measureLightStep } from './measureLightStep.js';

/** Weak seam links average the steps along a seam instead of following each one. */
const SEAM_WEIGHT = 0.5;
/** A correction fades over about 1 / sqrt(DECAY) surfels. */
const DECAY = 0.008;
const OVERRELAXATION = 1.75;
const ITERATION_COUNT = 22;

interface LinkTargets {
  weights: Float32Array;
  /** Per link and channel, the expected log gain of the surfel less that of its neighbour. */
  steps: Float32Array;
}

function measureSeams(
  { offsets, neighbors }: SurfelGraph,
  labels: Uint8Array,
  colors: Float32Array
): LinkTargets {
  const weights = new Float32Array(neighbors.length);
  const steps = new Float32Array(3 * neighbors.length);
  labels.forEach((label, surfel) => {
    for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
      const neighbor = neighbors[link];
      if (label === HIDDEN || labels[neighbor] === HIDDEN) continue;
      if (label === labels[neighbor]) {
        weights[link] = 1;
        continue;
      }
      const step = measureLightStep(readVector(colors, surfel), readVector(colors, neighbor));
      if (!step) continue;
      weights[link] = SEAM_WEIGHT;
      steps.set(step, 3 * link);
    }
  });
  return { weights, steps };
}

/**
 * Returns per surfel the red, green and blue factors that remove the colour steps at the seams
 * between sources and vary smoothly within each source's region.
 */
export function levelSeams(
  graph: SurfelGraph,
  labels: Uint8Array,
  colors: Float32Array
): Float32Array {
  const { offsets, neighbors } = graph;
  const { weights, steps } = measureSeams(graph, labels, colors);
  const logGains = new Float32Array(colors.length);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    for (let surfel = 0; surfel < labels.length; surfel++) {
      if (labels[surfel] === HIDDEN) continue;
      let red = 0;
      let green = 0;
      let blue = 0;
      let weightSum = DECAY;
      for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
        const weight = weights[link];
        const neighbor = 3 * neighbors[link];
        red += weight * (logGains[neighbor] + steps[3 * link]);
        green += weight * (logGains[neighbor + 1] + steps[3 * link + 1]);
        blue += weight * (logGains[neighbor + 2] + steps[3 * link + 2]);
        weightSum += weight;
      }
      const index = 3 * surfel;
      logGains[index] += OVERRELAXATION * (red / weightSum - logGains[index]);
      logGains[index + 1] += OVERRELAXATION * (green / weightSum - logGains[index + 1]);
      logGains[index + 2] += OVERRELAXATION * (blue / weightSum - logGains[index + 2]);
    }
  }
  return logGains.map(Math.exp);
}
