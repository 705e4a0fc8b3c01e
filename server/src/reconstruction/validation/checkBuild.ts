import { computeWeightedMean, sumValues } from '../math/statistics.js';
import { findTouchedBorders } from '../views/frameBorders.js';
import { getPhotoOutline, type View } from '../views/view.js';
import { checkLimits } from './checkLimits.js';
import { measureSharpness } from './measureSharpness.js';

const MAX_UNCERTAINTY = 0.3;

/** Below MAX_UNCERTAINTY: a first mask that took in a neighbouring object does not fail a photo alone. */
const MAX_AREA_CHANGE = 0.1;
/** The longer side of the build's bounding box over the shorter side of the photo. */
const MIN_EXTENT = 0.25;
/** Fraction of the outline on the photo's border, for a build that covers the photo's centre. */
const MAX_CENTERED_CONTACT_FRACTION = 0.4;
const MAX_OFF_CENTER_CONTACT_FRACTION = 0.12;
const MIN_BUILD_SHARPNESS = 0.45;

/** Rejects a photo unless `view`, the crop around the mask of `fullFrameView`, shows a usable build. */
export function checkBuild(fullFrameView: View, view: View): void {
  const { width, height } = view.photo.pixels;
  const outline = getPhotoOutline(view);
  const ranges = [width, height].map((side, axis) => {
    const offsets = outline.map((point) => point[axis] - side / 2);
    return { min: Math.min(...offsets), max: Math.max(...offsets) };
  });
  const extent = Math.max(...ranges.map(({ min, max }) => max - min)) / Math.min(width, height);
  const isCentered = ranges.every(({ min, max }) => min < 0 && max > 0);
  checkLimits(view.photo.angle, [
    {
      code: 'build_out_of_frame',
      name: "fraction of the build's outline on the border",
      value: sumValues(findTouchedBorders(view).map(({ contactFraction }) => contactFraction)),
      max: isCentered ? MAX_CENTERED_CONTACT_FRACTION : MAX_OFF_CENTER_CONTACT_FRACTION,
    },
    {
      code: 'no_build_found',
      name: 'detection uncertainty',
      value: measureUncertainty(fullFrameView, view),
      max: MAX_UNCERTAINTY,
    },
    {
      code: 'build_too_small',
      name: "build's size relative to the photo",
      value: extent,
      min: MIN_EXTENT,
    },
    {
      code: 'photo_too_blurry',
      name: 'build sharpness',
      value: measureSharpness(view.image, view.mask.data),
      min: MIN_BUILD_SHARPNESS,
    },
  ]);
}

/**
 * The view network has no presence output and segments any object. On one that is not made of bricks,
 * it cannot tell the true size, its mask is soft, and the mask changes with the crop.
 */
function measureUncertainty(fullFrameView: View, view: View): number {
  const getArea = ({ mask, crop }: View): number => sumValues(mask.data) * crop.tangent ** 2;
  const areaChange = Math.abs(Math.log(getArea(view) / getArea(fullFrameView)));
  const maskSoftness = 1 - computeWeightedMean(view.mask.data, view.mask.data);
  return view.cameraErrors.logMetric + maskSoftness + Math.min(areaChange, MAX_AREA_CHANGE);
}
