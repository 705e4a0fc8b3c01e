import { describe, expect, it } from 'vitest';

import { readVector, type Vector3 } from '../../../src/reconstruction/math/vector.js';
import { NO_PALETTE_ENTRY } from '../../../src/reconstruction/texture/color/findPalette.js';
import { measureJointDistance } from '../../../src/reconstruction/texture/hidden/brickPattern.js';
import { continueColors } from '../../../src/reconstruction/texture/hidden/continueColors.js';
import { diffuseShades } from '../../../src/reconstruction/texture/hidden/diffuseShades.js';
import { findHiddenRegions } from '../../../src/reconstruction/texture/hidden/findHiddenRegions.js';
import { HIDDEN } from '../../../src/reconstruction/texture/sources/sourceMap.js';
import { createChain, createSurface, listFaceSurfels } from './sceneFactories.js';

const surface = createSurface();
const frontSurfels = listFaceSurfels(surface, [0, 0, 1]);
const getPoint = (surfel: number) => readVector(surface.positions, surfel);

function createLabels(hiddenSurfels: number[]) {
  const labels = new Uint8Array(surface.count);
  for (const surfel of hiddenSurfels) labels[surfel] = HIDDEN;
  return labels;
}

describe('measureJointDistance', () => {
  it('staggers the joints of successive courses by half a brick', () => {
    const distances = [0.0048, 0.0144].map((y) => measureJointDistance([0.016, y, 0], 2));

    expect(distances).toEqual([expect.closeTo(0.0048, 6), expect.closeTo(0, 6)]);
  });
});

describe('findHiddenRegions', () => {
  it('splits a hidden wall of 0.1 m into a chain of 11 courses', () => {
    expect(findHiddenRegions(surface, createLabels(frontSurfels)).graph).toEqual(createChain(11));
  });

  it('keeps a hidden top whole', () => {
    expect(
      findHiddenRegions(surface, createLabels(listFaceSurfels(surface, [0, 1, 0]))).count
    ).toBe(1);
  });

  it('splits each course at a visible column', () => {
    const hiddenSurfels = frontSurfels.filter((surfel) => Math.abs(getPoint(surfel)[0]) > 0.01);

    expect(findHiddenRegions(surface, createLabels(hiddenSurfels)).count).toBe(22);
  });
});

describe('continueColors', () => {
  function listHiddenEntries(
    hiddenSurfels: number[],
    getVisibleEntry: (point: Vector3) => number,
    grazingEntry = NO_PALETTE_ENTRY
  ) {
    const labels = createLabels(hiddenSurfels);
    const knownEntries = labels.map((label, surfel) =>
      label === HIDDEN ? grazingEntry : getVisibleEntry(getPoint(surfel))
    );
    const entries = continueColors(surface, labels, knownEntries, 2);
    return [...new Set(hiddenSurfels.map((surfel) => entries[surfel]))];
  }

  it('does not continue an accent colour onto the hidden wall beside it', () => {
    expect(listHiddenEntries(frontSurfels, ([x, , z]) => Number(x > 0 && z > 0.03))).toEqual([0]);
  });

  it('gives a small hidden area the accent colour around it', () => {
    const isNearCenter = ([x, y]: Vector3, radius: number) => Math.hypot(x, y - 0.05) < radius;
    const hiddenSurfels = frontSurfels.filter((surfel) => isNearCenter(getPoint(surfel), 0.01));

    expect(listHiddenEntries(hiddenSurfels, (point) => Number(isNearCenter(point, 0.02)))).toEqual([
      1,
    ]);
  });

  it('gives a hidden wall the colour that a photo shows at a grazing angle', () => {
    expect(listHiddenEntries(frontSurfels, () => 0, 1)).toEqual([1]);
  });
});

describe('diffuseShades', () => {
  /** Returns the shades of a chain of hidden surfels of entry 0 after a visible one in a shadow. */
  function diffuseChain(visibleEntry: number) {
    const shades = new Float32Array(30).fill(1).fill(0.5, 0, 1);
    const entries = new Uint8Array(30).fill(visibleEntry, 0, 1);
    diffuseShades(createChain(30), new Uint8Array(30).fill(HIDDEN, 1), entries, shades);
    return shades;
  }

  it('fades from the shade of a photo to the palette colour', () => {
    const shades = diffuseChain(0);

    expect(shades[1]).toBeLessThan(0.625);
    expect(shades[20]).toBeCloseTo(1);
  });

  it('takes no shade from another brick colour', () => {
    expect(diffuseChain(1)[1]).toBe(1);
  });
});
