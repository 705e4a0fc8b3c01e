import { describe, expect, it } from 'vitest';

import { locateBrick } from '../../../src/reconstruction/texture/hidden/brickPattern.js';
import { snapToBricks } from '../../../src/reconstruction/texture/hidden/snapToBricks.js';
import { HIDDEN } from '../../../src/reconstruction/texture/sources/sourceMap.js';
import { createSurface } from './sceneFactories.js';

describe('locateBrick', () => {
  it('staggers the joints of successive courses by half a brick', () => {
    const distances = [0.0048, 0.0144].map((y) => locateBrick([0.016, y, 0], 2).jointDistance);

    expect(distances).toEqual([expect.closeTo(0.0048, 6), expect.closeTo(0, 6)]);
  });
});

describe('snapToBricks', () => {
  const surface = createSurface();
  const heights = surface.positions.filter((_, index) => index % 3 === 1);
  const entries = Uint8Array.from(heights, (height) => Number(height > 0.051));

  function findBorderHeight(label: number) {
    const snapped = snapToBricks(surface, new Uint8Array(surface.count).fill(label), entries);
    return heights
      .filter((_, surfel) => snapped[surfel] === 1)
      .reduce((min, height) => Math.min(min, height));
  }

  it('moves a colour border on a hidden wall to the nearest course', () => {
    expect(findBorderHeight(HIDDEN)).toBeLessThan(0.0495);
  });

  it('leaves a colour border on a photographed wall', () => {
    expect(findBorderHeight(0)).toBeGreaterThan(0.051);
  });
});
