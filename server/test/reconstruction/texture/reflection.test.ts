import { describe, expect, it } from 'vitest';

import type { Vector3 } from '../../../src/reconstruction/math/vector.js';
import {
  estimateReflections,
  REFLECTION_SIZE,
  removeReflection,
} from '../../../src/reconstruction/texture/color/reflection.js';
import { SurfelIndex } from '../../../src/reconstruction/texture/surfels/SurfelIndex.js';
import {
  addReflection,
  createCube,
  createPhoto,
  createSurface,
  matchValues,
} from './sceneFactories.js';

describe('estimateReflections', () => {
  const surface = createSurface();
  // The cosine of the viewing angle is 0.28 on the right wall and 0.11 on the top.
  const photo = createPhoto(createCube(), [0.16, 0.145, 0.365]);
  const reflections = estimateReflections(surface, photo, new Float32Array(surface.count).fill(1));

  function readReflection(point: Vector3, normal: Vector3) {
    const start = REFLECTION_SIZE * new SurfelIndex(surface, 0.01).findNearest(point, normal);
    return [...reflections.subarray(start, start + REFLECTION_SIZE)];
  }

  it('mirrors the green table in a wall at a grazing angle', () => {
    const [strength, ...light] = readReflection([0.05, 0.05, 0], [1, 0, 0]);

    expect(strength).toBeCloseTo(0.2);
    expect(light).toEqual(matchValues([0, strength * 255 ** 2, 0], 1));
  });

  it('finds no reflection on a wall that faces the camera', () => {
    expect(readReflection([0, 0.05, 0.05], [0, 0, 1])).toEqual([0, 0, 0, 0]);
  });

  it('finds no reflection on a top, which cannot mirror the table', () => {
    expect(readReflection([0, 0.1, 0], [0, 1, 0])).toEqual([0, 0, 0, 0]);
  });
});

describe('removeReflection', () => {
  const WOOD: Vector3 = [200, 140, 80];

  /** Removes a reflectance of 0.2. */
  function removeWood(color: Vector3) {
    const values = new Float32Array(color);
    removeReflection(
      values,
      new Float32Array([0.25, ...WOOD.map((value) => 0.25 * value ** 2)]),
      0
    );
    return [...values];
  }

  it('restores the colour of a glossy brick', () => {
    expect(removeWood(addReflection([180, 60, 50], WOOD, 0.2))).toEqual(
      matchValues([180, 60, 50], 0.1)
    );
  });

  it('does not turn a dark matt brown into its complementary colour', () => {
    const [red, green] = removeWood([70, 50, 35]);

    expect(red).toBeGreaterThan(green);
  });

  it('keeps a colour that lacks a channel of the reflection', () => {
    expect(removeWood([230, 190, 0])).toEqual([230, 190, 0]);
  });
});
