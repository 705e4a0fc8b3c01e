import { computeQuantiles } from '../math/statistics.js';
import type { Vector3 } from '../math/vector.js';

/** Returns the median of each component of the non-empty `vectors`. */
export function computeMedianVector(vectors: Vector3[]): Vector3 {
  const [x, y, z] = [0, 1, 2].flatMap((component) => {
    const values = vectors.map((vector) => vector[component]);
    return computeQuantiles(values, [0.5]);
  });
  return [x, y, z];
}
