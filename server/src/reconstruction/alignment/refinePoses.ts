import { compareLattice } from '../lattice/compareLattice.js';
import {
  addResidual,
  createNormalEquations,
  solveNormalEquations,
  type NormalEquations,
} from '../math/leastSquares.js';
import { convertToRadians } from '../math/scalar.js';
import { compareOutlines } from './compareOutlines.js';
import { compareSurfaces } from './compareSurfaces.js';
import {
  createPosedView,
  getPriorDeviations,
  PARAMETER_COUNT,
  type PosedView,
} from './posedView.js';
import { SURFACE_DEVIATION } from './robustLoss.js';

/** The first iteration tolerates this much extra misalignment, in world units and radians. */
const INITIAL_DISTANCE_TOLERANCE = 0.03;
const INITIAL_ANGLE_TOLERANCE = convertToRadians(10);
/** Factor on both tolerances per iteration. */
const TOLERANCE_DECAY = 0.6;

export interface Alignment {
  views: PosedView[];
  /** Robust cost before the last step. Lower is more consistent. */
  cost: number;
}

/** Refines the parameters of all views together by robust Gauss-Newton iterations. */
export function refinePoses(initialViews: PosedView[], iterationCount: number): Alignment {
  let alignment: Alignment = { views: initialViews, cost: Infinity };
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const equations = buildNormalEquations(alignment.views, TOLERANCE_DECAY ** iteration);
    const parameters = solveNormalEquations(equations);
    const views = alignment.views.map(({ surface, quadrant }, index) =>
      createPosedView(
        surface,
        quadrant,
        parameters.slice(index * PARAMETER_COUNT, (index + 1) * PARAMETER_COUNT)
      )
    );
    alignment = { views, cost: equations.cost };
  }
  return alignment;
}

function buildNormalEquations(views: PosedView[], toleranceFactor: number): NormalEquations {
  const tolerance = SURFACE_DEVIATION + INITIAL_DISTANCE_TOLERANCE * toleranceFactor;
  const angleTolerance = INITIAL_ANGLE_TOLERANCE * toleranceFactor;
  const equations = createNormalEquations(
    views.flatMap((view) => view.parameters),
    views.flatMap((view) => getPriorDeviations(view.surface.view))
  );
  views.forEach((source, sourceIndex) => {
    const sourceOffset = sourceIndex * PARAMETER_COUNT;
    for (const residual of compareLattice(source.surface.lines, source.rotation, angleTolerance)) {
      addResidual(equations, residual, [sourceOffset]);
    }
    views.forEach((target, targetIndex) => {
      if (sourceIndex === targetIndex) return;
      const residuals = compareSurfaces(source, target, tolerance);
      if (sourceIndex < targetIndex) residuals.push(...compareOutlines(source, target, tolerance));
      const offsets = [sourceOffset, targetIndex * PARAMETER_COUNT];
      for (const residual of residuals) addResidual(equations, residual, offsets);
    });
  });
  return equations;
}
