import { clampValue } from '../math/scalar.js';

/** Returns 0 at `zeroAt`, 1 at `oneAt`, and is linear between and constant beyond them. */
export function computeRamp(value: number, zeroAt: number, oneAt: number): number {
  return clampValue((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}
