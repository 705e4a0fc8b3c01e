import { ReconstructionError, type ReconstructionErrorCode } from '../ReconstructionError.js';
import type { PhotoAngle } from '../types.js';

export interface LimitCheck {
  code: ReconstructionErrorCode;
  /** What `value` measures, for the error message. */
  name: string;
  value: number;
  min?: number;
  max?: number;
}

/** Throws a `ReconstructionError` for the first check whose value is beyond its limit. NaN passes. */
export function checkLimits(angle: PhotoAngle, checks: LimitCheck[]): void {
  for (const { code, name, value, min = -Infinity, max = Infinity } of checks) {
    if (value < min || value > max) {
      const limit = value < min ? `at least ${min.toFixed(2)}` : `at most ${max.toFixed(2)}`;
      throw new ReconstructionError(
        code,
        angle,
        `The ${name} is ${value.toFixed(3)}; expected ${limit}`
      );
    }
  }
}
