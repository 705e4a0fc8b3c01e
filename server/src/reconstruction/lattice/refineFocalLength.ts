import { findMinimum, sumValues } from '../math/statistics.js';
import { changeFocalLength } from '../views/cropCamera.js';
import { estimateRotation } from '../views/rotationEstimate.js';
import type { BuildView } from '../views/view.js';
import { createEdgeLines } from './compareLattice.js';
import { fitLatticeRotation } from './fitLatticeRotation.js';

/** Prior standard deviation of log(focal length / initial estimate). */
const LOG_RATIO_DEVIATION = 0.08;
/** The values of that logarithm that are tried: -0.24 to 0.24. */
const LOG_RATIOS = Array.from({ length: 25 }, (_, index) => (index - 12) * 0.02);

/** Returns the focal length near `initialMm` at which the edges best fit three perpendicular axes. */
export function refineFocalLength(views: BuildView[], initialMm: number): number {
  const bestLogRatio = findMinimum(LOG_RATIOS, (logRatio) => {
    const costs = views.map((view) => {
      const crop = changeFocalLength(view.crop, initialMm * Math.exp(logRatio));
      const lines = createEdgeLines(view.segments, view.photo.pixels, crop);
      return fitLatticeRotation(lines, estimateRotation(view, 0)).cost;
    });
    return sumValues(costs) + (logRatio / LOG_RATIO_DEVIATION) ** 2 / 2;
  });
  return initialMm * Math.exp(bestLogRatio);
}
