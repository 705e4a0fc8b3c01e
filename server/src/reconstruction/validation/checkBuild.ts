import { computeRamp } from '../math/scalar.js';
import { computeMean, computeWeightedMean, sumValues } from '../math/statistics.js';
import { measureBorderContact } from '../views/frameBorders.js';
import { getPhotoOutline, type View } from '../views/view.js';
import { checkLimits, type LimitCheck } from './checkLimits.js';
import { measureSharpness } from './measureSharpness.js';

const MAX_UNCERTAINTY = 0.38;
/** Below MAX_UNCERTAINTY: a first mask that took in a neighbouring object does not fail a photo alone. */
const MAX_AREA_CHANGE = 0.1;
/** Up to this `measureMaskSoftness`, a mask outlines a distinct object. */
const MAX_DISTINCT_MASK_SOFTNESS = 0.05;
const MIN_EXTENT = 0.25;
/** Limits of `measureBorderContact`. A centred build that touches the borders is tightly framed. */
const MAX_CENTERED_CONTACT = 0.45;
const MAX_OFF_CENTER_CONTACT = 0.12;
/** Centre offsets between which the limit falls from MAX_CENTERED_CONTACT to MAX_OFF_CENTER_CONTACT. */
const CENTER_OFFSET_RANGE = [0.1, 0.25] as const;
const MIN_BUILD_SHARPNESS = 0.45;

/** The build's bounding box in the photo. */
interface Framing {
  /** Its longer side over the shorter side of the photo. */
  extent: number;
  /** The larger of its centre's x and y offsets from the photo's centre, as fractions of the photo's sides. */
  centerOffset: number;
}

/** Rejects a photo unless `view`, the crop around the mask of `fullFrameView`, shows a usable build. */
export function checkBuild(fullFrameView: View, view: View): void {
  const { extent, centerOffset } = measureFraming(view);
  const presenceCheck: LimitCheck = {
    code: 'no_build_found',
    name: 'detection uncertainty',
    value: measureUncertainty(fullFrameView, view),
    max: MAX_UNCERTAINTY,
  };
  const extentCheck: LimitCheck = {
    code: 'build_too_small',
    name: "build's size relative to the photo",
    value: extent,
    min: MIN_EXTENT,
  };
  // A tiny build is uncertain too, because its bricks are not resolved, but its mask is distinct.
  const isDistinct = measureMaskSoftness(view) <= MAX_DISTINCT_MASK_SOFTNESS;
  checkLimits(view.photo.angle, [
    {
      code: 'build_out_of_frame',
      name: "fraction of the build's outline on the border",
      value: measureBorderContact(view),
      max: computeMaxContact(centerOffset),
    },
    ...(isDistinct ? [extentCheck, presenceCheck] : [presenceCheck, extentCheck]),
    {
      code: 'photo_too_blurry',
      name: 'build sharpness',
      value: measureSharpness(view.image, view.mask.data),
      min: MIN_BUILD_SHARPNESS,
    },
  ]);
}

function measureFraming(view: View): Framing {
  const { width, height } = view.photo.pixels;
  const outline = getPhotoOutline(view);
  const [horizontal, vertical] = [width, height].map((side, axis) => {
    const positions = outline.map((point) => point[axis]);
    const [min, max] = [Math.min(...positions), Math.max(...positions)];
    return { length: max - min, offset: Math.abs((min + max) / 2 / side - 0.5) };
  });
  return {
    extent: Math.max(horizontal.length, vertical.length) / Math.min(width, height),
    centerOffset: Math.max(horizontal.offset, vertical.offset),
  };
}

function computeMaxContact(centerOffset: number): number {
  const weight = computeRamp(centerOffset, ...CENTER_OFFSET_RANGE);
  return (1 - weight) * MAX_CENTERED_CONTACT + weight * MAX_OFF_CENTER_CONTACT;
}

/**
 * The view network has no presence output and segments any object. On one that is not made of bricks,
 * it cannot tell the true size, its mask is soft, and the mask changes with the crop.
 */
function measureUncertainty(fullFrameView: View, view: View): number {
  const getArea = ({ mask, crop }: View): number => sumValues(mask.data) * crop.tangent ** 2;
  const areaChange = Math.abs(Math.log(getArea(view) / getArea(fullFrameView)));
  const uncertainties = [fullFrameView, view].map(
    (prediction) => prediction.cameraErrors.logMetric + measureMaskSoftness(prediction)
  );
  return computeMean(uncertainties) + Math.min(areaChange, MAX_AREA_CHANGE);
}

/** Returns 0 for a mask whose probabilities are all 0 or 1. */
function measureMaskSoftness({ mask }: View): number {
  return 1 - computeWeightedMean(mask.data, mask.data);
}
