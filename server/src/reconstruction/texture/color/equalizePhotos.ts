import { solveSymmetricSystem } from '../../math/linearSystem.js';
import { readVector, type Vector3 } from '../../math/vector.js';
import { computeMedianVector } from '../computeMedianVector.js';
import type { Observation } from '../sources/observeSurfels.js';
import { measureLightStep } from './measureLightStep.js';

const MIN_SHARED_SCORE = 0.2;
/** The pull of each gain towards 1, in shared surfels. */
const PRIOR_WEIGHT = 20;

/** The median light step from photo `first` to photo `second` over `surfelCount` shared surfels. */
interface PhotoPair {
  first: number;
  second: number;
  step: Vector3;
  surfelCount: number;
}

function listLightSteps(first: Observation, second: Observation): Vector3[] {
  const steps: Vector3[] = [];
  first.scores.forEach((score, surfel) => {
    if (Math.min(score, second.scores[surfel]) < MIN_SHARED_SCORE) return;
    const step = measureLightStep(
      readVector(first.colors, surfel),
      readVector(second.colors, surfel)
    );
    if (step) steps.push(step);
  });
  return steps;
}

function comparePhotos(observations: Observation[]): PhotoPair[] {
  const pairs: PhotoPair[] = [];
  for (let second = 1; second < observations.length; second++) {
    for (let first = 0; first < second; first++) {
      const steps = listLightSteps(observations[first], observations[second]);
      if (steps.length === 0) continue;
      pairs.push({ first, second, step: computeMedianVector(steps), surfelCount: steps.length });
    }
  }
  return pairs;
}

function solveLogGains(pairs: PhotoPair[], photoCount: number, channel: number): Float64Array {
  const matrix = new Float64Array(photoCount * photoCount);
  const rightSide = new Float64Array(photoCount);
  for (let photo = 0; photo < photoCount; photo++)
    matrix[photo * photoCount + photo] = PRIOR_WEIGHT;
  for (const { first, second, step, surfelCount } of pairs) {
    matrix[first * photoCount + first] += surfelCount;
    matrix[second * photoCount + second] += surfelCount;
    matrix[first * photoCount + second] -= surfelCount;
    matrix[second * photoCount + first] -= surfelCount;
    rightSide[first] += surfelCount * step[channel];
    rightSide[second] -= surfelCount * step[channel];
  }
  return solveSymmetricSystem(matrix, rightSide);
}

/**
 * Returns per photo the red, green and blue gains that make the photos agree on the surfels that
 * they share. This removes differences of exposure and white balance and keeps their mean.
 */
export function equalizePhotos(observations: Observation[]): Vector3[] {
  const pairs = comparePhotos(observations);
  const [red, green, blue] = [0, 1, 2].map((channel) =>
    solveLogGains(pairs, observations.length, channel).map(Math.exp)
  );
  return observations.map((_, photo) => [red[photo], green[photo], blue[photo]]);
}
