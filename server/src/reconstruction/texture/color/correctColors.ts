import { writeVector } from '../../math/vector.js';
import type { Observation } from '../sources/observeSurfels.js';
import { HIDDEN, type SourceMap } from '../sources/sourceMap.js';
import type { Surface } from '../surfels/sampleSurface.js';
import { balanceFaces } from './balanceFaces.js';
import { equalizePhotos } from './equalizePhotos.js';
import { levelSeams } from './levelSeams.js';

/** Red, green and blue per surfel; 0 for a hidden one. */
export interface ColorCorrection {
  gains: Float32Array;
  /** The source map's colours times `gains`. */
  colors: Float32Array;
}

function multiplyValues(first: Float32Array, second: Float32Array): Float32Array {
  const products = new Float32Array(first.length);
  for (let index = 0; index < products.length; index++)
    products[index] = first[index] * second[index];
  return products;
}

/** Corrects the light between photos, then along seams, then on the tops and the walls. */
export function correctColors(
  { graph, normals }: Surface,
  { sources, labels, colors }: SourceMap,
  observations: Observation[]
): ColorCorrection {
  const photoGains = equalizePhotos(observations);
  const equalizingGains = new Float32Array(colors.length);
  labels.forEach((label, surfel) => {
    if (label !== HIDDEN)
      writeVector(equalizingGains, surfel, photoGains[sources[label].photoIndex]);
  });
  const seamGains = levelSeams(graph, labels, multiplyValues(colors, equalizingGains));
  const levelingGains = multiplyValues(equalizingGains, seamGains);
  const faceGains = balanceFaces(normals, labels, multiplyValues(colors, levelingGains));
  const gains = multiplyValues(levelingGains, faceGains);
  return { gains, colors: multiplyValues(colors, gains) };
}
