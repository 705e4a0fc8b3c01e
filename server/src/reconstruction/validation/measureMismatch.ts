import { measureAgreement } from '../alignment/measureAgreement.js';
import { getLogMetricScale, type PosedView } from '../alignment/posedView.js';
import { computeMean } from '../math/statistics.js';
import { comparePalettes } from './comparePalettes.js';

/** The sides of one build can have different colours, so colour alone stays below every limit. */
const MAX_PALETTE_MISMATCH = 0.65;
/** The value of each measure that alone gives a mismatch of 1. */
const OUTSIDE_FRACTION_SCALE = 0.4;
const SURFACE_COST_SCALE = 60;
const LOG_SIZE_RATIO_SCALE = 2;

/**
 * Returns how badly `view` fits the views that it was aligned with, in colours, shape and true size.
 * Photos of one build give about 0.2, and photos of different builds mostly more than 1.
 */
export function measureMismatch(view: PosedView, others: PosedView[]): number {
  const paletteOverlap = Math.max(
    ...others.map(({ surface }) => comparePalettes(view.surface.palette, surface.palette))
  );
  const shapeMismatches = [measureAgreement([view], others), measureAgreement(others, [view])].map(
    ({ outsideFraction, cost }) =>
      outsideFraction / OUTSIDE_FRACTION_SCALE + cost / SURFACE_COST_SCALE
  );
  const logSizeRatio = getLogMetricScale(view) - computeMean(others.map(getLogMetricScale));
  return (
    Math.min(1 - paletteOverlap, MAX_PALETTE_MISMATCH) +
    computeMean(shapeMismatches) +
    Math.abs(logSizeRatio) / LOG_SIZE_RATIO_SCALE
  );
}
