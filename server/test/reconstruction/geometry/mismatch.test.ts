import { describe, expect, it } from 'vitest';

import { createPosedView } from '../../../src/reconstruction/alignment/posedView.js';
import { createViewSurface } from '../../../src/reconstruction/alignment/viewSurface.js';
import type { Vector3 } from '../../../src/reconstruction/math/vector.js';
import {
  measureHistogramDistance,
  measureNearestColorDistance,
} from '../../../src/reconstruction/validation/compareColors.js';
import { measureMismatch } from '../../../src/reconstruction/validation/measureMismatch.js';
import { type Box, createView, TRUCK } from './viewFactories.js';

const RED: Vector3 = [0.9, 0.1, 0.1];
const GREEN: Vector3 = [0.1, 0.9, 0.1];
const WHITE: Vector3 = [0.9, 0.9, 0.9];
const WALL: Box[] = [
  [
    [-0.5, 0, -0.05],
    [0.5, 1, 0.05],
  ],
];

describe('measureHistogramDistance', () => {
  it.each<[number, string, Vector3[]]>([
    [0, 'the same red in shade', [[0.45, 0.05, 0.05]]],
    [0.5, 'equal parts of red and green', [RED, GREEN]],
    [1, 'green', [GREEN]],
  ])('returns %d for red and %s', (expected, _, colors) => {
    expect(measureHistogramDistance([RED], colors)).toBeCloseTo(expected);
  });
});

describe('measureNearestColorDistance', () => {
  it('returns 0 for the same colours in different proportions', () => {
    expect(measureNearestColorDistance([RED, RED, GREEN], [RED, GREEN, GREEN])).toBe(0);
  });

  it('returns 0 for white in neutral and in warm light', () => {
    expect(measureNearestColorDistance([WHITE], [[0.9, 0.82, 0.72]])).toBe(0);
  });

  it('counts a colour that is missing from either list', () => {
    const distances = [
      measureNearestColorDistance([WHITE, RED], [WHITE, WHITE]),
      measureNearestColorDistance([WHITE, WHITE], [WHITE, RED]),
    ];

    expect(distances).toEqual([expect.closeTo(0.25), expect.closeTo(0.25)]);
  });
});

describe('measureMismatch', () => {
  const frontSurface = createViewSurface(createView({ color: RED }));

  /** `translationY` moves both views, so it does not change how they fit each other. */
  function measureBackMismatch({
    boxes = TRUCK,
    color = RED,
    sizeFactor = 1,
    sizeError = 0.04,
    translationY = 0,
  }) {
    const back = createView({ angle: 'back', boxes, color });
    back.camera.logMetric += Math.log(sizeFactor);
    back.cameraErrors.logMetric = sizeError;
    const parameters = [0, 0, 0, 0, translationY, 0, 0, 0, 0, 0];
    return measureMismatch(createPosedView(createViewSurface(back), 2, parameters), [
      createPosedView(frontSurface, 0, parameters),
    ]);
  }

  it('is below 0.1 for exact views of one build', () => {
    expect(measureBackMismatch({})).toBeLessThan(0.1);
  });

  it.each([
    ['colour', { color: GREEN }],
    ['shape', { boxes: WALL }],
    ['size', { sizeFactor: 3 }],
  ])('stays below 1 when only the %s differs', (_, differences) => {
    expect(measureBackMismatch(differences)).toBeLessThan(1);
  });

  it.each([
    ['colour and shape', { color: GREEN, boxes: WALL }],
    ['colour and size', { color: GREEN, sizeFactor: 3 }],
    ['shape and size', { boxes: WALL, sizeFactor: 3 }],
  ])('exceeds 1 when %s differ', (_, differences) => {
    expect(measureBackMismatch(differences)).toBeGreaterThan(1);
  });

  it('exceeds 1 for a left photo when only the shape differs', () => {
    const left = createPosedView(createViewSurface(createView({ angle: 'left', boxes: WALL })), 3);

    expect(measureMismatch(left, [createPosedView(frontSurface, 0)])).toBeGreaterThan(1);
  });

  it('discounts a size difference when the expected size error is high', () => {
    expect(measureBackMismatch({ sizeFactor: 1.5, sizeError: 0.3 })).toBeLessThan(
      measureBackMismatch({ sizeFactor: 1.5 }) / 2
    );
  });

  it("rises when refinement has moved the views from the network's estimates", () => {
    expect(measureBackMismatch({ translationY: 0.2 })).toBeGreaterThan(0.3);
  });
});
