import { findMinimum } from '../math/statistics.js';
import type { BuildView } from '../views/view.js';
import { computeAngleCost } from './anglePrior.js';
import { createPosedView, type PosedView } from './posedView.js';
import { refinePoses } from './refinePoses.js';
import { createViewSurface, type ViewSurface } from './viewSurface.js';

const QUADRANTS = [0, 1, 2, 3];
/** Quadrants with a higher `computeAngleCost` are not tried. */
const MAX_ANGLE_COST = 18;
const SEARCH_ITERATION_COUNT = 6;
const FINAL_ITERATION_COUNT = 12;

/** Places `views`, front first, in one frame. They are added one at a time, each in its best quadrant. */
export function alignViews(views: BuildView[]): PosedView[] {
  const [front, ...others] = views.map(createViewSurface);
  const aligned = [createPosedView(front, 0)];
  for (const surface of others) aligned.push(chooseQuadrant(aligned, surface));
  return refinePoses(aligned, FINAL_ITERATION_COUNT).views;
}

function chooseQuadrant(aligned: PosedView[], surface: ViewSurface): PosedView {
  const getAngleCost = (view: PosedView): number =>
    computeAngleCost(surface.view.photo.angle, view.azimuth - aligned[0].azimuth);
  const candidates = QUADRANTS.map((quadrant) => createPosedView(surface, quadrant)).filter(
    (view) => getAngleCost(view) < MAX_ANGLE_COST
  );
  if (candidates.length === 1) return candidates[0];
  return findMinimum(
    candidates,
    (view) => getAngleCost(view) + refinePoses([...aligned, view], SEARCH_ITERATION_COUNT).cost
  );
}
