import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createEdgeLines } from '../../../src/reconstruction/lattice/compareLattice.js';
import { detectEdges } from '../../../src/reconstruction/lattice/detectEdges.js';
import {
  detectSegments,
  type Segment,
} from '../../../src/reconstruction/lattice/detectSegments.js';
import { fitLatticeRotation } from '../../../src/reconstruction/lattice/fitLatticeRotation.js';
import { refineFocalLength } from '../../../src/reconstruction/lattice/refineFocalLength.js';
import { convertToDegrees } from '../../../src/reconstruction/math/scalar.js';
import { createFloatRaster, mapRaster } from '../../../src/reconstruction/raster/raster.js';
import { estimateRotation } from '../../../src/reconstruction/views/rotationEstimate.js';
import type { BuildView } from '../../../src/reconstruction/views/view.js';
import { createView } from './viewFactories.js';

async function detectShapeSegments(shape: string) {
  const svg = `<svg width="100" height="100"><rect width="100" height="100" fill="white"/>${shape}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).extractChannel(0).raw().toBuffer();
  const image = mapRaster(createFloatRaster(100, 100), (_, pixel) => bytes[pixel] / 255);
  return detectSegments(detectEdges(image), 100);
}

describe('detectSegments', () => {
  it('finds the direction of each side of a tilted square to half a degree', async () => {
    const segments = await detectShapeSegments(
      '<rect x="25" y="25" width="50" height="50" transform="rotate(17 50 50)"/>'
    );

    const directions = segments.map(
      ([start, end]) =>
        (convertToDegrees(Math.atan2(end[1] - start[1], end[0] - start[0])) + 180) % 90
    );
    expect(directions).toEqual(new Array(4).fill(expect.closeTo(17, 0)));
  });

  it('finds no segment on a stud', async () => {
    expect(await detectShapeSegments('<circle cx="50" cy="50" r="9"/>')).toEqual([]);
  });
});

describe('fitLatticeRotation', () => {
  function fitCorrectionDegrees(view: BuildView, segments: Segment[]) {
    const lines = createEdgeLines(segments, view.photo.pixels, view.crop);
    return fitLatticeRotation(lines, estimateRotation(view, 0)).correction.map(convertToDegrees);
  }

  it('removes a yaw error of 3 degrees despite a line off the lattice', () => {
    const view = createView({ yawErrorDegrees: 3 });

    const correction = fitCorrectionDegrees(view, [
      ...view.segments,
      [
        [300, 700],
        [600, 300],
      ],
    ]);

    expect(correction).toEqual([expect.closeTo(0, 0), expect.closeTo(-3, 0), expect.closeTo(0, 0)]);
  });

  it('keeps the estimate when there is no straight edge', () => {
    expect(fitCorrectionDegrees(createView(), [])).toEqual([0, 0, 0]);
  });
});

describe('refineFocalLength', () => {
  it('finds the true focal length from an estimate that is 10 % low', () => {
    const views = [
      createView({ focalLengthMm: 40 }),
      createView({ angle: 'left', focalLengthMm: 40 }),
    ];

    expect(refineFocalLength(views, 36)).toBeCloseTo(40, 0);
  });
});
