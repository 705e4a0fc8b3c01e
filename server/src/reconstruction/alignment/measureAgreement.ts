import { projectPoint } from '../math/projection.js';
import { computeMean, sumValues } from '../math/statistics.js';
import { compareSurfaces } from './compareSurfaces.js';
import type { PosedView } from './posedView.js';
import { SURFACE_DEVIATION } from './robustLoss.js';
import { getMaskDistance } from './viewSurface.js';

/** In crop coordinates: 2 % of the crop's side. */
const MAX_MASK_DISTANCE = 0.04;

export interface Agreement {
  /** Fraction of the sources' points that lie outside the targets' silhouettes. */
  outsideFraction: number;
  /** Mean cost of `compareSurfaces` per pair. Negative where surfaces and colours match. */
  cost: number;
}

/** Compares each of `sources` with each of `targets` but itself. */
export function measureAgreement(sources: PosedView[], targets: PosedView[]): Agreement {
  const pairs = sources.flatMap((source) =>
    targets.filter((target) => target !== source).map((target) => ({ source, target }))
  );
  const costs = pairs.map(({ source, target }) =>
    sumValues(compareSurfaces(source, target, SURFACE_DEVIATION).map(({ cost }) => cost))
  );
  return {
    outsideFraction: computeMean(
      pairs.map(({ source, target }) => measureOutsideFraction(source, target))
    ),
    cost: computeMean(costs),
  };
}

function measureOutsideFraction(source: PosedView, target: PosedView): number {
  const outsidePoints = source.points.filter((point) => {
    const [u, v] = projectPoint(target.projection, point);
    return (getMaskDistance(target.surface, u, v) ?? 0) > MAX_MASK_DISTANCE;
  });
  return outsidePoints.length / source.points.length;
}
