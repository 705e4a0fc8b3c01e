import { readVector, type Vector3 } from '../../math/vector.js';
import { HIDDEN } from '../sources/sourceMap.js';
import { balanceLight } from './balanceLight.js';

const SAMPLE_COUNT = 3000;
/** Tops or walls with fewer samples get the gains of the whole build. */
const MIN_SAMPLE_COUNT = 150;

function computeTopFraction(normals: Float32Array, surfel: number): number {
  const upward = Math.max(normals[3 * surfel + 1], 0);
  return upward * upward;
}

/**
 * Returns per surfel the red, green and blue gains of `balanceLight`. Tops and walls get their own,
 * because the lamp lights the tops, and the walls get a dimmer light in the table's colour.
 */
export function balanceFaces(
  normals: Float32Array,
  labels: Uint8Array,
  colors: Float32Array
): Float32Array {
  const visibleSurfels = [...labels.keys()].filter((surfel) => labels[surfel] !== HIDDEN);
  const stride = Math.ceil(visibleSurfels.length / SAMPLE_COUNT);
  const topColors: Vector3[] = [];
  const wallColors: Vector3[] = [];
  for (let index = 0; index < visibleSurfels.length; index += stride) {
    const surfel = visibleSurfels[index];
    const samples = computeTopFraction(normals, surfel) > 0.5 ? topColors : wallColors;
    samples.push(readVector(colors, surfel));
  }
  const [topGain, wallGain] = [topColors, wallColors].map((samples) =>
    balanceLight(samples.length < MIN_SAMPLE_COUNT ? [...topColors, ...wallColors] : samples)
  );
  const gains = new Float32Array(colors.length);
  for (let surfel = 0; surfel < labels.length; surfel++) {
    const fraction = computeTopFraction(normals, surfel);
    for (let channel = 0; channel < 3; channel++) {
      gains[3 * surfel + channel] =
        fraction * topGain[channel] + (1 - fraction) * wallGain[channel];
    }
  }
  return gains;
}
