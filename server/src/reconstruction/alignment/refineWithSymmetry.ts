import { findMinimum } from '../math/statistics.js';
import { measureAgreement } from './measureAgreement.js';
import { mirrorView, type MirrorAxis } from './mirrorView.js';
import type { PosedView } from './posedView.js';
import { FINAL_ITERATION_COUNT, refinePoses, SEARCH_ITERATION_COUNT } from './refinePoses.js';

const MIRROR_AXES: MirrorAxis[] = [0, 2];
/** How much worse than with each other the views of a symmetric build may agree with their mirror images. */
const MAX_OUTSIDE_FRACTION_INCREASE = 0.009;
const MAX_COST_INCREASE = 5;
/** Views that are poorly aligned with each other are no evidence of symmetry. */
const MAX_OUTSIDE_FRACTION = 0.035;

export interface AlignedViews {
  /** Front first. */
  views: PosedView[];
  /** The mirror image of each view if the build is symmetric; otherwise empty. */
  mirroredViews: PosedView[];
}

/**
 * The final refinement. Most vehicles and figures have a symmetry plane along the lattice, and then
 * each photo also serves as a photo from the other side of that plane.
 */
export function refineWithSymmetry(initialViews: PosedView[]): AlignedViews {
  const frontAndBack = initialViews.slice(0, 2);
  const axis = findMinimum(
    MIRROR_AXES,
    (candidate) => refinePoses(frontAndBack, SEARCH_ITERATION_COUNT, candidate).cost
  );
  const freeViews = refinePoses(initialViews, FINAL_ITERATION_COUNT).views;
  const { views } = refinePoses(initialViews, FINAL_ITERATION_COUNT, axis);
  const mirroredViews = views.map((view) => mirrorView(view, axis));

  const free = measureAgreement(freeViews, freeViews);
  const mirrored = measureAgreement(views, mirroredViews);
  const isSymmetric =
    mirrored.outsideFraction <= MAX_OUTSIDE_FRACTION &&
    mirrored.outsideFraction <= free.outsideFraction + MAX_OUTSIDE_FRACTION_INCREASE &&
    mirrored.cost <= free.cost + MAX_COST_INCREASE;
  return isSymmetric ? { views, mirroredViews } : { views: freeViews, mirroredViews: [] };
}
