import { describe, expect, it } from 'vitest';

import { scaleVector, type Vector3 } from '../../../src/reconstruction/math/vector.js';
import { balanceFaces } from '../../../src/reconstruction/texture/color/balanceFaces.js';
import { balanceLight } from '../../../src/reconstruction/texture/color/balanceLight.js';
import { equalizePhotos } from '../../../src/reconstruction/texture/color/equalizePhotos.js';
import {
  createColorClassifier,
  findPalette,
  NO_PALETTE_ENTRY,
} from '../../../src/reconstruction/texture/color/findPalette.js';
import { levelSeams } from '../../../src/reconstruction/texture/color/levelSeams.js';
import { measureLightStep } from '../../../src/reconstruction/texture/color/measureLightStep.js';
import { BLUE, createChain, matchValues, RED, YELLOW } from './sceneFactories.js';

function repeatVector(vector: Vector3, count: number) {
  return Array.from({ length: count }, (): Vector3 => [...vector]);
}

function applyGain(color: Vector3, gain: ArrayLike<number>) {
  return color.map((value, channel) => value * gain[channel]);
}

describe('measureLightStep', () => {
  it('returns null for two different brick colours', () => {
    expect(measureLightStep(RED, YELLOW)).toBeNull();
  });

  it('almost ignores a change in the weak channel of a saturated colour', () => {
    expect(measureLightStep([230, 190, 10], [230, 190, 40])).toEqual(matchValues([0, 0, 0], 0.04));
  });
});

describe('equalizePhotos', () => {
  const createObservation = (color: Vector3, score = 1) => ({
    angle: 'front' as const,
    scores: new Float32Array(2000).fill(score),
    colors: new Float32Array(repeatVector(color, 2000).flat()),
    reflections: new Float32Array(),
  });

  it('makes a warm and a cool photo of one surface agree', () => {
    const warm: Vector3 = [210, 190, 170];
    const cool: Vector3 = [160, 165, 175];

    const gains = equalizePhotos([createObservation(warm), createObservation(cool)]);

    expect(applyGain(warm, gains[0])).toEqual(matchValues(applyGain(cool, gains[1]), 6));
  });

  it('leaves photos that share no surfel unchanged', () => {
    const gains = equalizePhotos([
      createObservation(RED),
      createObservation(scaleVector(RED, 0.8), 0),
    ]);

    expect(gains).toEqual([
      [1, 1, 1],
      [1, 1, 1],
    ]);
  });
});

describe('levelSeams', () => {
  function levelChain(left: Vector3, right: Vector3) {
    const labels = new Uint8Array(20).fill(1, 10);
    const gains = levelSeams(
      createChain(20),
      labels,
      new Float32Array([...repeatVector(left, 10), ...repeatVector(right, 10)].flat())
    );
    return [applyGain(left, gains.subarray(27)), applyGain(right, gains.subarray(30))];
  }

  it('removes a brightness step between two photos of one brick colour', () => {
    const [left, right] = levelChain([200, 200, 200], [160, 160, 160]);

    expect(left).toEqual(matchValues(right, 6));
  });

  it('keeps a seam between two brick colours', () => {
    expect(levelChain(RED, BLUE)).toEqual([RED, BLUE]);
  });
});

describe('balanceLight', () => {
  it('brightens a dimly lit build', () => {
    expect(balanceLight(repeatVector([200, 20, 20], 10))).toEqual(
      matchValues([1.16, 1.16, 1.16], 0.001)
    );
  });

  it('keeps a black build black', () => {
    expect(applyGain([30, 30, 30], balanceLight(repeatVector([30, 30, 30], 10)))).toEqual(
      matchValues([38, 38, 38], 1)
    );
  });

  it('reduces the warm cast on white bricks', () => {
    const [red, , blue] = applyGain(
      [240, 225, 200],
      balanceLight(repeatVector([240, 225, 200], 10))
    );

    expect(red - blue).toBeCloseTo(8, 0);
  });

  it('does not take tan bricks for a cast', () => {
    expect(balanceLight(repeatVector([232, 205, 158], 10))).toEqual([1, 1, 1]);
  });

  it('whitens a white build under a warm lamp', () => {
    const [red, , blue] = applyGain(
      [240, 205, 170],
      balanceLight(repeatVector([240, 205, 170], 10))
    );

    expect(red - blue).toBeLessThan(20);
  });

  it("does not take a figure's skin for a cast when the build has grey bricks too", () => {
    const colors = [...repeatVector([240, 205, 170], 10), ...repeatVector([150, 150, 150], 5)];

    expect(balanceLight(colors)).toEqual([1, 1, 1]);
  });
});

describe('balanceFaces', () => {
  /** Returns the red gains of 300 well-lit top surfels and of the dim wall surfels after them. */
  function computeRedGains(wallCount: number) {
    const normals = [...repeatVector([0, 1, 0], 300), ...repeatVector([1, 0, 0], wallCount)];
    const colors = [...repeatVector(RED, 300), ...repeatVector(scaleVector(RED, 0.8), wallCount)];
    const gains = balanceFaces(
      new Float32Array(normals.flat()),
      new Uint8Array(colors.length),
      new Float32Array(colors.flat())
    );
    return [gains[0], gains[3 * 300]];
  }

  it('brightens dim walls and leaves well-lit tops', () => {
    expect(computeRedGains(300)).toEqual(matchValues([1, 1.25], 0.001));
  });

  it('gives a small area of wall the gain of the whole build', () => {
    expect(computeRedGains(20)).toEqual([1, 1]);
  });
});

describe('findPalette', () => {
  it('lists the brick colours by frequency, without rare ones', () => {
    expect(findPalette([...repeatVector(BLUE, 40), ...repeatVector(RED, 60), YELLOW])).toEqual([
      RED,
      BLUE,
    ]);
  });

  it('merges the lit and shaded faces of one colour', () => {
    expect(
      findPalette([...repeatVector(RED, 60), ...repeatVector(scaleVector(RED, 0.7), 40)])
    ).toEqual([RED]);
  });
});

describe('createColorClassifier', () => {
  const classifyColor = createColorClassifier([RED, BLUE]);

  it('matches a shaded colour to its palette entry', () => {
    expect(classifyColor(scaleVector(BLUE, 0.7))).toBe(1);
  });

  it('matches a foreign colour to no entry', () => {
    expect(classifyColor([150, 120, 90])).toBe(NO_PALETTE_ENTRY);
  });
});
