import { solveSymmetricSystem } from '../math/linearSystem.js';
import { compareOutlines } from './compareOutlines.js';
import { compareSurfaces } from './compareSurfaces.js';
import {
  createPosedView,
  getPriorDeviations,
  PARAMETER_COUNT,
  type PosedView,
} from './posedView.js';
import { SURFACE_DEVIATION, type Residual } from './residual.js';

/** The first iteration tolerates this much extra misalignment, in world units. */
const INITIAL_TOLERANCE = 0.03;
const TOLERANCE_DECAY = 0.6;

export interface Alignment {
  views: PosedView[];
  /** Robust cost before the last step. Lower is more consistent. */
  cost: number;
}

interface NormalEquations {
  /** Row-major; only the lower triangle is filled. */
  hessian: Float64Array;
  gradient: Float64Array;
  cost: number;
}

/** Refines the parameters of all views together by robust Gauss-Newton iterations. */
export function refinePoses(initialViews: PosedView[], iterationCount: number): Alignment {
  let alignment: Alignment = { views: initialViews, cost: Infinity };
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const tolerance = SURFACE_DEVIATION + INITIAL_TOLERANCE * TOLERANCE_DECAY ** iteration;
    const { hessian, gradient, cost } = buildNormalEquations(alignment.views, tolerance);
    const step = solveSymmetricSystem(hessian, gradient);
    const views = alignment.views.map(({ surface, quadrant, parameters }, viewIndex) =>
      createPosedView(
        surface,
        quadrant,
        parameters.map((value, index) => value - step[viewIndex * PARAMETER_COUNT + index])
      )
    );
    alignment = { views, cost };
  }
  return alignment;
}

function buildNormalEquations(views: PosedView[], tolerance: number): NormalEquations {
  const equations = createPriorEquations(views);
  views.forEach((source, sourceIndex) => {
    views.forEach((target, targetIndex) => {
      if (sourceIndex === targetIndex) return;
      const residuals = compareSurfaces(source, target, tolerance);
      if (sourceIndex < targetIndex) residuals.push(...compareOutlines(source, target, tolerance));
      for (const residual of residuals) addResidual(equations, residual, sourceIndex, targetIndex);
    });
  });
  return equations;
}

function createPriorEquations(views: PosedView[]): NormalEquations {
  const parameters = views.flatMap((view) => [...view.parameters]);
  const deviations = views.flatMap((view) => getPriorDeviations(view.surface.view));
  const size = parameters.length;
  const equations = {
    hessian: new Float64Array(size * size),
    gradient: new Float64Array(size),
    cost: 0,
  };
  parameters.forEach((value, index) => {
    const precision = deviations[index] ** -2;
    equations.hessian[index * size + index] = precision;
    equations.gradient[index] = precision * value;
    equations.cost += (precision * value ** 2) / 2;
  });
  return equations;
}

function addResidual(
  equations: NormalEquations,
  residual: Residual,
  sourceIndex: number,
  targetIndex: number
): void {
  const { hessian, gradient } = equations;
  const { value, weight, sourceJacobian, targetJacobian } = residual;
  equations.cost += residual.cost;
  if (weight === 0) return;
  const blocks = [
    { offset: sourceIndex * PARAMETER_COUNT, jacobian: sourceJacobian },
    { offset: targetIndex * PARAMETER_COUNT, jacobian: targetJacobian },
  ];
  for (const rows of blocks) {
    for (let row = 0; row < PARAMETER_COUNT; row++) {
      const weighted = weight * rows.jacobian[row];
      gradient[rows.offset + row] += weighted * value;
      for (const columns of blocks) {
        if (columns.offset > rows.offset) continue;
        const start = (rows.offset + row) * gradient.length + columns.offset;
        for (let column = 0; column < PARAMETER_COUNT; column++) {
          hessian[start + column] += weighted * columns.jacobian[column];
        }
      }
    }
  }
}
