import { compareLattice } from '../lattice/compareLattice.js';
import {
  addResidual,
  createNormalEquations,
  solveNormalEquations,
  type NormalEquations,
  type Residual,
} from '../math/leastSquares.js';
import { convertToRadians } from '../math/scalar.js';
import { compareOutlines } from './compareOutlines.js';
import { compareSurfaces } from './compareSurfaces.js';
import { mirrorJacobian, mirrorView, type MirrorAxis } from './mirrorView.js';
import {
  createPosedView,
  getPriorDeviations,
  PARAMETER_COUNT,
  type PosedView,
} from './posedView.js';
import { SURFACE_DEVIATION } from './robustLoss.js';

/** Enough to rank alternatives, and enough to converge. */
export const SEARCH_ITERATION_COUNT = 6;
export const FINAL_ITERATION_COUNT = 12;

/** The first iteration tolerates this much extra misalignment, in world units and radians. */
const INITIAL_DISTANCE_TOLERANCE = 0.03;
const INITIAL_ANGLE_TOLERANCE = convertToRadians(10);
/** Factor on both tolerances per iteration. */
const TOLERANCE_DECAY = 0.6;

/** Weight of a comparison with a mirrored view: few builds are symmetric in every part. */
const MIRROR_WEIGHT = 0.7;

export interface Alignment {
  views: PosedView[];
  /** Robust cost before the last step. Lower is more consistent. */
  cost: number;
}

/**
 * Refines the parameters of all views together by robust Gauss-Newton iterations.
 * With `mirrorAxis`, the views must also agree with their mirror images.
 */
export function refinePoses(
  initialViews: PosedView[],
  iterationCount: number,
  mirrorAxis: MirrorAxis | null = null
): Alignment {
  let alignment: Alignment = { views: initialViews, cost: Infinity };
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const equations = buildNormalEquations(
      alignment.views,
      TOLERANCE_DECAY ** iteration,
      mirrorAxis
    );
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

function buildNormalEquations(
  views: PosedView[],
  toleranceFactor: number,
  mirrorAxis: MirrorAxis | null
): NormalEquations {
  const tolerance = SURFACE_DEVIATION + INITIAL_DISTANCE_TOLERANCE * toleranceFactor;
  const angleTolerance = INITIAL_ANGLE_TOLERANCE * toleranceFactor;
  const equations = createNormalEquations(
    views.flatMap((view) => view.parameters),
    views.flatMap((view) => getPriorDeviations(view.surface.view))
  );
  const mirroredViews =
    mirrorAxis === null ? [] : views.map((view) => mirrorView(view, mirrorAxis));
  views.forEach((source, sourceIndex) => {
    const sourceOffset = sourceIndex * PARAMETER_COUNT;
    for (const residual of compareLattice(source.surface.lines, source.rotation, angleTolerance)) {
      addResidual(equations, residual, [sourceOffset]);
    }
    const compareViews = (target: PosedView, targetIndex: number): Residual[] => [
      ...compareSurfaces(source, target, tolerance),
      ...(sourceIndex <= targetIndex ? compareOutlines(source, target, tolerance) : []),
    ];
    views.forEach((target, targetIndex) => {
      const residuals = target === source ? [] : compareViews(target, targetIndex);
      if (mirrorAxis !== null) {
        const mirrored = compareViews(mirroredViews[targetIndex], targetIndex);
        residuals.push(
          ...mirrored.map((residual) => convertMirroredResidual(residual, mirrorAxis))
        );
      }
      const offsets = [sourceOffset, targetIndex * PARAMETER_COUNT];
      for (const residual of residuals) addResidual(equations, residual, offsets);
    });
  });
  return equations;
}

function convertMirroredResidual(
  { value, weight, cost, jacobians }: Residual,
  axis: MirrorAxis
): Residual {
  return {
    value,
    weight: weight * MIRROR_WEIGHT,
    cost: cost * MIRROR_WEIGHT,
    jacobians: [jacobians[0], mirrorJacobian(jacobians[1], axis)],
  };
}
