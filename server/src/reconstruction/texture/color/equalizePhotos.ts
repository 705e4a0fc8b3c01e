import { solveSymmetricSystem } from '../../math/linearSystem.js';
import { computeQuantiles } from '../../math/statistics.js';
import type { Vector3 } from '../../math/vector.js';
import type { TextureSource } from '../sources/textureSource.js';

const MIN_SCORE = 0.2;
/** Ratios of darker or brighter sRGB values measure noise or clipping. */
const MIN_VALUE = 25;
const MAX_VALUE = 250;
/** The pull of each gain towards 1, in shared surfels. */
const PRIOR_WEIGHT = 40;

function listLogRatios(first: TextureSource, second: TextureSource, channel: number): number[] {
  const logRatios: number[] = [];
  first.scores.forEach((score, surfel) => {
    if (score < MIN_SCORE || second.scores[surfel] < MIN_SCORE) return;
    const firstValue = first.colors[3 * surfel + channel];
    const secondValue = second.colors[3 * surfel + channel];
    if (
      Math.min(firstValue, secondValue) > MIN_VALUE &&
      Math.max(firstValue, secondValue) < MAX_VALUE
    ) {
      logRatios.push(Math.log(secondValue / firstValue));
    }
  });
  return logRatios;
}

function solveLogGains(sources: TextureSource[], channel: number): Float64Array {
  const count = sources.length;
  const matrix = new Float64Array(count * count);
  const rightSide = new Float64Array(count);
  for (let first = 0; first < count; first++) {
    matrix[first * count + first] += PRIOR_WEIGHT;
    for (let second = first + 1; second < count; second++) {
      const logRatios = listLogRatios(sources[first], sources[second], channel);
      const weight = logRatios.length;
      if (weight === 0) continue;
      const [median] = computeQuantiles(logRatios, [0.5]);
      matrix[first * count + first] += weight;
      matrix[second * count + second] += weight;
      matrix[first * count + second] -= weight;
      matrix[second * count + first] -= weight;
      rightSide[first] += weight * median;
      rightSide[second] -= weight * median;
    }
  }
  return solveSymmetricSystem(matrix, rightSide);
}

/**
 * Returns per source the red, green and blue factors that make the sources agree on the surfels that
 * they share. This removes differences of exposure and white balance and keeps their mean.
 */
export function equalizePhotos(sources: TextureSource[]): Vector3[] {
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    solveLogGains(sources, channel).map(Math.exp)
  );
  return sources.map((_, index) => [red[index], green[index], blue[index]]);
}
