import { describe, expect, it } from 'vitest';

import { alignViews } from '../../../src/reconstruction/alignment/alignViews.js';
import { convertViewToFrame, type Frame } from '../../../src/reconstruction/alignment/frame.js';
import { createPosedView } from '../../../src/reconstruction/alignment/posedView.js';
import { createViewSurface } from '../../../src/reconstruction/alignment/viewSurface.js';
import { labelComponents } from '../../../src/reconstruction/math/connectedComponents.js';
import { IDENTITY_MATRIX } from '../../../src/reconstruction/math/matrix.js';
import type { Vector3 } from '../../../src/reconstruction/math/vector.js';
import type { NetworkRunner } from '../../../src/reconstruction/networks/networkRunner.js';
import { fillCavities } from '../../../src/reconstruction/shape/fillCavities.js';
import { fitGrid } from '../../../src/reconstruction/shape/fitGrid.js';
import { fuseDepthDetail } from '../../../src/reconstruction/shape/fuseDepthDetail.js';
import { predictShape } from '../../../src/reconstruction/shape/predictShape.js';
import { removeFragments } from '../../../src/reconstruction/shape/removeFragments.js';
import { restoreSilhouettes } from '../../../src/reconstruction/shape/restoreSilhouettes.js';
import { selectVoxels, type Volume } from '../../../src/reconstruction/shape/volume.js';
import { type Box, createView } from './viewFactories.js';
import { createRoundedBox, createSphere, createVolume, isSolid } from './volumeFactories.js';

const SIDE = 64;
/** One voxel is 1 / 32 world units, and the world origin is at voxel (31.5, 15.5, 31.5). */
const GRID: Frame = { origin: [0, 0.5, 0], axes: IDENTITY_MATRIX, unit: 1 };
const SLAB: Box = [
  [-0.5, 0, -0.5],
  [0.5, 0.25, 0.5],
];
const SLAB_SOLID = createRoundedBox([31.5, 19.5, 31.5], [16, 4, 16]);

function createGridView(boxes: Box[]) {
  return convertViewToFrame(createPosedView(createViewSurface(createView({ boxes })), 0), GRID);
}

describe('fitGrid', () => {
  it('centres a cube of 1.1 times the longest side above the table', () => {
    const { views } = alignViews([createView({ angle: 'front' }), createView({ angle: 'back' })]);

    const { origin, unit } = fitGrid(views);

    expect([...origin, unit]).toEqual([0, 0.5, 0, 0.55].map((value) => expect.closeTo(value, 1.7)));
  });
});

describe('predictShape', () => {
  it('keeps a part that three real views show and the mirrored views remove', async () => {
    const view = createGridView([SLAB]);
    const runNetwork: NetworkRunner = async (_, { maps }) => ({
      occupancy_logit: Float32Array.of(maps.dimensions[0] === 3 ? 3 : -8),
    });

    const { logits } = await predictShape(runNetwork, [view, view, view], [view]);

    expect(logits[0]).toBeCloseTo(1.8);
  });
});

describe('restoreSilhouettes', () => {
  const mastVoxel: Vector3 = [31.5, 42, 31.5];
  const mast = createRoundedBox([31.5, 35, 31.5], [1, 12, 1]);
  const volume = createVolume([SLAB_SOLID, (point) => mast(point) - 1.5], SIDE);

  it('restores an uncertain mast that the mask shows', () => {
    const view = createGridView([
      SLAB,
      [
        [-0.04, 0.25, -0.04],
        [0.04, 1, 0.04],
      ],
    ]);

    expect(isSolid(restoreSilhouettes(volume, [view]), mastVoxel)).toBe(true);
  });

  it('leaves it empty when the mask does not show it', () => {
    expect(isSolid(restoreSilhouettes(volume, [createGridView([SLAB])]), mastVoxel)).toBe(false);
  });
});

describe('fuseDepthDetail', () => {
  it('raises a plate that only the depth map shows, and nothing around it', () => {
    const view = createGridView([
      SLAB,
      [
        [-0.08, 0.25, -0.08],
        [0.08, 0.33, 0.08],
      ],
    ]);
    const uncertainSlab = createVolume([(point) => SLAB_SOLID(point) / 2], SIDE);

    const fused = fuseDepthDetail(uncertainSlab, [view]);

    expect([isSolid(fused, [31.5, 24.2, 31.5]), isSolid(fused, [42, 24.2, 31.5])]).toEqual([
      true,
      false,
    ]);
  });
});

describe('removeFragments', () => {
  const body = createRoundedBox([14, 14, 24], [10.5, 10.5, 10.5]);

  function countParts(volume: Volume) {
    return labelComponents(selectVoxels(volume, 'solid'), volume.side).sizes.length - 1;
  }

  it.each<[string, Vector3, number, boolean, number]>([
    ['removes a small part that floats far away', [40, 40, 24], 2.5, false, 1],
    ['joins a small part that floats nearby', [31, 20, 24], 2.5, true, 1],
    ['keeps a small part that stands on the table', [42, 6, 24], 2.5, true, 2],
    ['joins a large part that floats far away', [39, 39, 24], 6, true, 1],
    ['keeps a large part that stands on the table detached', [41, 10, 24], 6, true, 2],
  ])('%s', (_, center, radius, isKept, partCount) => {
    const volume = removeFragments(createVolume([body, createSphere(center, radius)]));

    expect([isSolid(volume, center), countParts(volume)]).toEqual([isKept, partCount]);
  });

  it('keeps a large floating part that no bridge can reach', () => {
    const volume = removeFragments(createVolume([body, createSphere([55, 55, 24], 6)], SIDE));

    expect(countParts(volume)).toBe(2);
  });
});

describe('fillCavities', () => {
  const ball = createSphere([24, 24, 24], 12);

  it.each<[string, Vector3, boolean]>([
    ['fills an enclosed cavity', [24, 24, 24], true],
    ['leaves a recess that is open to the outside', [33, 24, 24], false],
  ])('%s', (_, center, expected) => {
    const hollow = createSphere(center, 5);

    const volume = fillCavities(createVolume([(point) => Math.min(ball(point), -hollow(point))]));

    expect(isSolid(volume, center)).toBe(expected);
  });
});
