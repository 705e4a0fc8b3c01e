import { HIDDEN } from '../sources/selectSources.js';
import type { SurfelGraph } from '../surfels/surfelGraph.js';

/** Added to sRGB values before taking ratios, so that noise in dark areas has no effect. */
const DARK_OFFSET = 20;
/** A larger log ratio between channels means different bricks, not different light. */
const MAX_HUE_STEP = 0.35;
const MAX_BRIGHTNESS_STEP = 0.6;
/** Weak seam links average the steps along a seam instead of following each one. */
const SEAM_WEIGHT = 0.5;
/** A correction fades over about 1 / sqrt(DECAY) surfels. */
const DECAY = 0.004;
const OVERRELAXATION = 1.8;
const ITERATION_COUNT = 40;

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
      const step = [0, 1, 2].map((channel) =>
        Math.log(
          (colors[3 * neighbor + channel] + DARK_OFFSET) /
            (colors[3 * surfel + channel] + DARK_OFFSET)
        )
      );
      const isSameBrickColor =
        Math.max(...step) - Math.min(...step) < MAX_HUE_STEP &&
        Math.max(...step.map(Math.abs)) < MAX_BRIGHTNESS_STEP;
      weights[link] = isSameBrickColor ? SEAM_WEIGHT : 0;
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
      for (let channel = 0; channel < 3; channel++) {
        let sum = 0;
        let weightSum = DECAY;
        for (let link = offsets[surfel]; link < offsets[surfel + 1]; link++) {
          sum +=
            weights[link] * (logGains[3 * neighbors[link] + channel] + steps[3 * link + channel]);
          weightSum += weights[link];
        }
        logGains[3 * surfel + channel] +=
          OVERRELAXATION * (sum / weightSum - logGains[3 * surfel + channel]);
      }
    }
  }
  return logGains.map(Math.exp);
}
