import { checkLimits } from '../validation/checkLimits.js';
import { measureColorMismatch, measureMismatch } from '../validation/measureMismatch.js';
import type { BuildView } from '../views/view.js';
import { computeAngleCost } from './anglePrior.js';
import { createPosedView, type PosedView } from './posedView.js';
import { refinePoses, SEARCH_ITERATION_COUNT } from './refinePoses.js';
import { refineWithSymmetry, type AlignedViews } from './refineWithSymmetry.js';
import { createViewSurface, type ViewSurface } from './viewSurface.js';

const QUADRANTS = [0, 1, 2, 3];
/** Quadrants with a higher `computeAngleCost` are not tried. */
const MAX_ANGLE_COST = 18;
/** Limit of `measureMismatch`. */
const MAX_MISMATCH = 1;
/** On a nearly square build the costs of the quadrants differ by up to this much through noise alone. */
const MIN_COST_MARGIN = 20;

/**
 * Places `views` (front, back, then any others) in one frame. Throws `different_builds` if the back
 * does not fit the front; any other view that does not fit is left out.
 */
export function alignViews(views: BuildView[]): AlignedViews {
  const [front, back, ...others] = views.map(createViewSurface);
  let aligned = addView([createPosedView(front, 0)], back).views;
  // The other photos tell which of the two shows another build. Without any, the error names the back.
  const isFrontOutlier = measureColorMismatch(front, others) > measureColorMismatch(back, others);
  checkLimits(isFrontOutlier ? 'front' : 'back', [
    {
      code: 'different_builds',
      name: 'mismatch of the front and back photos',
      value: measureLastMismatch(aligned),
      max: MAX_MISMATCH,
    },
  ]);
  for (const surface of others) {
    const extended = addView(aligned, surface);

    if (!extended.isAmbiguous && measureLastMismatch(extended.views) <= MAX_MISMATCH) {
      aligned = extended.views;
    }
  }
  return refineWithSymmetry(aligned.map(resetPose));
}

interface Extension {
  views: PosedView[];
  /** The best quadrant is not the one that the photo's angle suggests, and it is best only narrowly. */
  isAmbiguous: boolean;
}

/** Returns `aligned` and the new view, refined together with the new view in its best quadrant. */
function addView(aligned: PosedView[], surface: ViewSurface): Extension {
  const candidates = QUADRANTS.flatMap((quadrant) => {
    const view = createPosedView(surface, quadrant);
    const angleCost = computeAngleCost(surface.view.photo.angle, view.azimuth - aligned[0].azimuth);
    if (angleCost >= MAX_ANGLE_COST) return [];
    const { views, cost } = refinePoses([...aligned.map(resetPose), view], SEARCH_ITERATION_COUNT);
    return { views, angleCost, cost: cost + angleCost };
  });
  const [best, second] = candidates.sort((a, b) => a.cost - b.cost);
  const isUnexpected = candidates.some(({ angleCost }) => angleCost < best.angleCost);
  return {
    views: best.views,
    isAmbiguous: isUnexpected && second.cost - best.cost < MIN_COST_MARGIN,
  };
}

/** Each refinement starts from the network's estimates: a fit of fewer views can be a local minimum. */
function resetPose({ surface, quadrant }: PosedView): PosedView {
  return createPosedView(surface, quadrant);
}

function measureLastMismatch(views: PosedView[]): number {
  return measureMismatch(views[views.length - 1], views.slice(0, -1));
}
