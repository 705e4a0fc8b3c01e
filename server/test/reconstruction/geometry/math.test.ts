import { describe, expect, it } from 'vitest';

import { labelComponents } from '../../../src/reconstruction/math/connectedComponents.js';
import {
  addResidual,
  createNormalEquations,
  solveNormalEquations,
} from '../../../src/reconstruction/math/leastSquares.js';
import { solveSymmetricSystem } from '../../../src/reconstruction/math/linearSystem.js';
import { createRotation, transformVector } from '../../../src/reconstruction/math/matrix.js';
import { computeQuantiles } from '../../../src/reconstruction/math/statistics.js';

describe('createRotation', () => {
  it('turns +Z to +X for a quarter turn about +Y', () => {
    const rotated = transformVector(createRotation([0, Math.PI / 2, 0]), [0, 0, 1]);

    expect(rotated).toEqual([expect.closeTo(1), expect.closeTo(0), expect.closeTo(0)]);
  });
});

describe('solveSymmetricSystem', () => {
  it('solves a system from its lower triangle', () => {
    const solution = solveSymmetricSystem(Float64Array.of(4, NaN, 2, 3), Float64Array.of(8, 8));

    expect([...solution]).toEqual([expect.closeTo(1), expect.closeTo(2)]);
  });
});

describe('solveNormalEquations', () => {
  it('splits a residual between two parameters in proportion to their prior variances', () => {
    const equations = createNormalEquations([0, 0], [1, 2]);
    addResidual(equations, { value: 5, weight: 1e6, cost: 0, jacobians: [[1], [-1]] }, [0, 1]);

    expect(solveNormalEquations(equations)).toEqual([expect.closeTo(-1), expect.closeTo(4)]);
  });

  it('sums two Jacobians that refer to the same parameter', () => {
    const equations = createNormalEquations([0], [1e3]);
    addResidual(equations, { value: 6, weight: 1, cost: 0, jacobians: [[1], [2]] }, [0, 0]);

    expect(solveNormalEquations(equations)).toEqual([expect.closeTo(-2)]);
  });
});

describe('labelComponents', () => {
  it('joins the two arms of a U', () => {
    const cells = Uint8Array.from(
      [
        [1, 0, 1],
        [1, 0, 1],
        [1, 1, 1],
      ].flat()
    );

    expect(labelComponents(cells, 3).sizes).toEqual([0, 7]);
  });

  it('separates cells that touch only at a corner', () => {
    expect([...labelComponents(Uint8Array.of(0, 1, 1, 0), 2).labels]).toEqual([0, 1, 2, 0]);
  });

  it('separates the last row of one slice from the first row of the next', () => {
    expect(labelComponents(Uint8Array.of(0, 0, 1, 1, 1, 1, 0, 0), 2).sizes).toEqual([0, 2, 2]);
  });

  it('joins cells in adjacent slices', () => {
    expect(labelComponents(Uint8Array.of(1, 0, 0, 0, 1, 0, 0, 0), 2).sizes).toEqual([0, 2]);
  });
});

describe('computeQuantiles', () => {
  it('sorts numerically', () => {
    expect(computeQuantiles([10, 9, 100], [0, 0.5, 1])).toEqual([9, 10, 100]);
  });
});
