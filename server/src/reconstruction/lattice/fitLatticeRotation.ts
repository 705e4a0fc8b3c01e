import { addResidual, createNormalEquations, solveNormalEquations } from '../math/leastSquares.js';
import { createRotation, multiplyMatrices } from '../math/matrix.js';
import { convertToRadians } from '../math/scalar.js';
import { readVector, type Vector3 } from '../math/vector.js';
import type { RotationEstimate } from '../views/rotationEstimate.js';
import { compareLattice, type EdgeLine } from './compareLattice.js';

/** One iteration each. The first tolerances cover the network's typical rotation error. */
const TOLERANCES = [3, 2, 1.3, 0.8, 0.4, 0, 0].map(convertToRadians);

export interface LatticeFit {
  /** World rotation vector that corrects the estimate. */
  correction: Vector3;
  /** Lower when more lines follow the lattice. */
  cost: number;
}

/** Corrects one view's rotation so that `lines` point at the lattice's vanishing points. */
export function fitLatticeRotation(lines: EdgeLine[], estimate: RotationEstimate): LatticeFit {
  let fit: LatticeFit = { correction: [0, 0, 0], cost: Infinity };
  for (const tolerance of TOLERANCES) {
    const equations = createNormalEquations(fit.correction, estimate.deviations);
    const rotation = multiplyMatrices(createRotation(fit.correction), estimate.rotation);
    for (const residual of compareLattice(lines, rotation, tolerance))
      addResidual(equations, residual, [0]);
    fit = { correction: readVector(solveNormalEquations(equations), 0), cost: equations.cost };
  }
  return fit;
}
