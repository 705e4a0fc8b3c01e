import { measureAgreement } from '../alignment/measureAgreement.js';
import { getLogMetricScale, getPriorDeviations, type PosedView } from '../alignment/posedView.js';
import type { ViewSurface } from '../alignment/viewSurface.js';
import { computeMean, sumValues } from '../math/statistics.js';
import { measureHistogramDistance, measureNearestColorDistance } from './compareColors.js';

/**
 * Cap on a back photo's mismatch in each of colour, shape and size, so that failing takes two of them:
 * the sides of one build can differ in colour, and the network can misjudge a shape or a size. Other
 * photos have no cap, because a misaligned one must be left out even if its colours match.
 */
const MAX_PARTIAL_BACK_MISMATCH = 0.6;

/** Each measure is divided by its scale. The ratios are from a logistic regression on photo pairs. */
const SCALES = {
  histogramDistance: 2.7,
  nearestColorDistance: 0.38,
  outsideFraction: 0.65,
  surfaceCost: 110,
  poseCorrection: 3.2,
  sizeDifference: 6.5,
};

/** Indices into a view's `parameters`. */
const TRANSLATION_AND_SCALE_INDICES = [3, 4, 5, 6];
/** Added to the network's expected error of the log true size, which is often too low. */
const LOG_SIZE_ERROR_OFFSET = 0.1;

/**
 * Returns how badly `view` fits the views that it was aligned with, in colours, shape and true size.
 * Photos of one build give about 0.3, and photos of different builds mostly more than 1.
 */
export function measureMismatch(view: PosedView, others: PosedView[]): number {
  const mismatches = [
    measureColorMismatch(
      view.surface,
      others.map(({ surface }) => surface)
    ),
    measureShapeMismatch(view, others),
    measureSizeDifference(view, others) / SCALES.sizeDifference,
  ];
  const cap = view.surface.view.photo.angle === 'back' ? MAX_PARTIAL_BACK_MISMATCH : Infinity;
  return sumValues(mismatches.map((mismatch) => Math.min(mismatch, cap)));
}

/** Returns the mismatch in colours with the most similar of `others`, or Infinity if there is none. */
export function measureColorMismatch(surface: ViewSurface, others: ViewSurface[]): number {
  const mismatches = others.map((other) => {
    const [a, b] = [surface, other].map(({ samples }) => samples.map(({ color }) => color));
    return (
      measureHistogramDistance(a, b) / SCALES.histogramDistance +
      measureNearestColorDistance(a, b) / SCALES.nearestColorDistance
    );
  });
  return Math.min(...mismatches);
}

function measureShapeMismatch(view: PosedView, others: PosedView[]): number {
  const agreements = [measureAgreement([view], others), measureAgreement(others, [view])];
  return (
    Math.max(...agreements.map(({ outsideFraction }) => outsideFraction)) / SCALES.outsideFraction +
    computeMean(agreements.map(({ cost }) => cost)) / SCALES.surfaceCost +
    measurePoseCorrection([view, ...others]) / SCALES.poseCorrection
  );
}

/**
 * Returns the root mean square of the views' translation and scale, in prior standard deviations.
 * Refinement can fit the silhouettes of two builds together, but only by moving or scaling one.
 */
function measurePoseCorrection(views: PosedView[]): number {
  const squaredErrors = views.flatMap(({ surface, parameters }) => {
    const deviations = getPriorDeviations(surface.view);
    return TRANSLATION_AND_SCALE_INDICES.map(
      (index) => (parameters[index] / deviations[index]) ** 2
    );
  });
  return Math.sqrt(computeMean(squaredErrors));
}

/** Returns the difference of the views' log true sizes, as a multiple of its expected error. */
function measureSizeDifference(view: PosedView, others: PosedView[]): number {
  const getError = ({ surface }: PosedView): number => surface.view.cameraErrors.logMetric;
  const difference = getLogMetricScale(view) - computeMean(others.map(getLogMetricScale));
  const expectedError = Math.hypot(getError(view), computeMean(others.map(getError)));
  return Math.abs(difference) / (expectedError + LOG_SIZE_ERROR_OFFSET);
}
