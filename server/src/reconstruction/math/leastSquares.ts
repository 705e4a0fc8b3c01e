import { solveSymmetricSystem } from './linearSystem.js';

/** A constraint, linearised at the current parameters. */
export interface Residual {
  value: number;
  /** Inverse variance, lowered for outliers. */
  weight: number;
  /** Contribution to the robust cost that ranks alternative solutions. */
  cost: number;
  /** Derivatives of `value` by each block of consecutive parameters that it depends on. */
  jacobians: (readonly number[])[];
}

/** The normal equations of one Gauss-Newton iteration. */
export interface NormalEquations {
  parameters: readonly number[];
  /** Row-major; only the lower triangle is filled. */
  hessian: Float64Array;
  gradient: Float64Array;
  cost: number;
}

/** Starts with a zero-mean Gaussian prior on each parameter. */
export function createNormalEquations(
  parameters: readonly number[],
  priorDeviations: readonly number[]
): NormalEquations {
  const size = parameters.length;
  const hessian = new Float64Array(size * size);
  const gradient = new Float64Array(size);
  let cost = 0;
  parameters.forEach((value, index) => {
    const precision = priorDeviations[index] ** -2;
    hessian[index * size + index] = precision;
    gradient[index] = precision * value;
    cost += (precision * value ** 2) / 2;
  });
  return { parameters, hessian, gradient, cost };
}

/** `blockOffsets` holds the index of the first parameter of each of the residual's Jacobians. */
export function addResidual(
  equations: NormalEquations,
  { value, weight, cost, jacobians }: Residual,
  blockOffsets: number[]
): void {
  const { hessian, gradient } = equations;
  equations.cost += cost;
  if (weight === 0) return;
  for (let rowBlock = 0; rowBlock < jacobians.length; rowBlock++) {
    for (let index = 0; index < jacobians[rowBlock].length; index++) {
      const row = blockOffsets[rowBlock] + index;
      const weighted = weight * jacobians[rowBlock][index];
      gradient[row] += weighted * value;
      for (let columnBlock = 0; columnBlock < jacobians.length; columnBlock++) {
        const jacobian = jacobians[columnBlock];
        const start = row * gradient.length + blockOffsets[columnBlock];
        const columnCount = Math.min(jacobian.length, row + 1 - blockOffsets[columnBlock]);
        for (let column = 0; column < columnCount; column++)
          hessian[start + column] += weighted * jacobian[column];
      }
    }
  }
}

/** Returns the parameters after one Gauss-Newton step. */
export function solveNormalEquations({ parameters, hessian, gradient }: NormalEquations): number[] {
  const step = solveSymmetricSystem(hessian, gradient);
  return parameters.map((value, index) => value - step[index]);
}
