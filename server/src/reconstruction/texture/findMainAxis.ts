import type { Vector3 } from '../math/vector.js';

/** Returns the axis (0 for X, 1 for Y, 2 for Z) that is nearest to `normal`. */
export function findMainAxis(normal: Vector3): number {
  const magnitudes = normal.map(Math.abs);
  return magnitudes.indexOf(Math.max(...magnitudes));
}
