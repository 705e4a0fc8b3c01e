import { describe, expect, it } from 'vitest';

import { mirrorView } from '../../../src/reconstruction/alignment/mirrorView.js';
import {
  createPosedView,
  unprojectPixel,
  type PosedView,
} from '../../../src/reconstruction/alignment/posedView.js';
import { createViewSurface } from '../../../src/reconstruction/alignment/viewSurface.js';
import { computeQuantiles } from '../../../src/reconstruction/math/statistics.js';
import { writeVector, type Vector3 } from '../../../src/reconstruction/math/vector.js';
import { mapRaster, sampleCropMap } from '../../../src/reconstruction/raster/raster.js';
import { correlateColors } from '../../../src/reconstruction/stereo/correlateColors.js';
import { refineDepths } from '../../../src/reconstruction/stereo/refineDepths.js';
import { getPixelCoordinates, listMaskPixels } from '../../../src/reconstruction/views/mask.js';
import { createView } from './viewFactories.js';

const DEPTH_BIAS = 0.06;
/** A tolerance of half the step between two depth offsets. */
const DEPTH_DIGITS = 1.75;

/** A pattern that is symmetric in X, like the truck. */
function getPatternColor([x, y, z]: Vector3): Vector3 {
  const phases = [83 * Math.abs(x) + 29 * y, 71 * z + 47 * y, 37 * Math.abs(x) + 53 * z];
  const [red, green, blue] = phases.map((phase) => 0.5 + 0.4 * Math.sin(phase));
  return [red, green, blue];
}

function createPaintedView(azimuthDegrees: number, depthBias = 0, getColor = getPatternColor) {
  const view = createView({ azimuthDegrees });
  const exactView = createPosedView(createViewSurface(view), 0);
  for (const pixel of listMaskPixels(view.mask)) {
    const coordinates = getPixelCoordinates(pixel, view.mask.width);
    const depth = sampleCropMap(exactView.surface.maps.depth, ...coordinates);
    writeVector(view.image.data, pixel, getColor(unprojectPixel(exactView, coordinates, depth)));
  }
  const depth = mapRaster(view.depth, (value) => value + depthBias);
  const depthError = mapRaster(view.depthError, () => DEPTH_BIAS);
  return createPosedView(createViewSurface({ ...view, depth, depthError }), 0);
}

function measureMedianChange(before: PosedView, after: PosedView) {
  const changes = listMaskPixels(before.surface.view.mapMask).map(
    (pixel) => after.surface.view.depth.data[pixel] - before.surface.view.depth.data[pixel]
  );
  return computeQuantiles(changes, [0.5])[0];
}

describe('refineDepths', () => {
  const biasedView = createPaintedView(20, DEPTH_BIAS);

  it('removes a depth bias that a second photo reveals', () => {
    const { views } = refineDepths({
      views: [biasedView, createPaintedView(-25)],
      mirroredViews: [],
    });

    expect(measureMedianChange(biasedView, views[0])).toBeCloseTo(-DEPTH_BIAS, DEPTH_DIGITS);
  });

  it('keeps a correct depth map when the other one is biased', () => {
    const exactView = createPaintedView(-25);

    const { views } = refineDepths({ views: [exactView, biasedView], mirroredViews: [] });

    expect(measureMedianChange(exactView, views[0])).toBeCloseTo(0, DEPTH_DIGITS);
  });

  it("corrects a view and its mirror image from the build's symmetry alone", () => {
    const { views, mirroredViews } = refineDepths({
      views: [biasedView],
      mirroredViews: [mirrorView(biasedView, 0)],
    });

    expect(
      [views[0], mirroredViews[0]].map((view) => measureMedianChange(biasedView, view))
    ).toEqual([
      expect.closeTo(-DEPTH_BIAS, DEPTH_DIGITS),
      expect.closeTo(-DEPTH_BIAS, DEPTH_DIGITS),
    ]);
  });

  it('ignores a photo from almost the same direction', () => {
    const { views } = refineDepths({
      views: [biasedView, createPaintedView(15)],
      mirroredViews: [],
    });

    expect(measureMedianChange(biasedView, views[0])).toBeCloseTo(0, 4);
  });

  it('keeps the predicted depth of a build of one uniform colour', () => {
    const plainViews = [20, -25].map((azimuthDegrees) =>
      createPaintedView(azimuthDegrees, DEPTH_BIAS, () => [1, 1, 1])
    );

    const { views } = refineDepths({ views: plainViews, mirroredViews: [] });

    expect(measureMedianChange(plainViews[0], views[0])).toBeCloseTo(0, 4);
  });
});

describe('correlateColors', () => {
  const redThenBlue = Float32Array.of(200, 0, 0, 0, 0, 200);

  it.each([
    ['the same colours in brighter light', [240, 40, 40, 40, 40, 240], 1],
    ['the same colours in reverse order', [0, 0, 200, 200, 0, 0], -1],
    ['a uniform colour', [200, 0, 0, 200, 0, 0], 0],
  ])('scores %s', (_, colors, expected) => {
    expect(correlateColors(redThenBlue, Float32Array.from(colors))).toBeCloseTo(expected, 2);
  });
});
