import { describe, expect, it } from 'vitest';

import { projectPoint } from '../../../src/reconstruction/math/projection.js';
import { readVector } from '../../../src/reconstruction/math/vector.js';
import { NO_TRIANGLE } from '../../../src/reconstruction/rendering/rasterizeMesh.js';
import { fillGutters } from '../../../src/reconstruction/texture/baking/extendPixels.js';
import { measureGrooves } from '../../../src/reconstruction/texture/baking/measureGrooves.js';
import { prefilterPhoto } from '../../../src/reconstruction/texture/baking/prefilterPhoto.js';
import { removeBackground } from '../../../src/reconstruction/texture/baking/removeBackground.js';
import {
  BLUE,
  createCube,
  createImage,
  createPhoto,
  matchValues,
  RED,
  YELLOW,
} from './sceneFactories.js';

describe('fillGutters', () => {
  it('copies the nearest chart texel into each gutter texel', () => {
    const image = createImage(4, () => [0, 0, 0]);
    const triangles = new Int32Array(16).fill(NO_TRIANGLE, 1, 15);
    image.data.set(RED, 0);
    image.data.set(BLUE, 3 * 15);

    fillGutters(image, { triangles });

    expect([5, 10].map((texel) => readVector(image.data, texel))).toEqual([RED, BLUE]);
  });
});

describe('measureGrooves', () => {
  it('finds a groove along a dark line', async () => {
    const depths = await measureGrooves(
      createImage(8, (x) => (x === 4 ? [40, 40, 0] : YELLOW)),
      8
    );

    expect([...depths.subarray(34, 39)]).toEqual(matchValues([0, 0, 0.15, 0, 0], 0.001));
  });

  it('finds no groove at a border between two colours', async () => {
    const depths = await measureGrooves(
      createImage(8, (_, y) => (y < 4 ? BLUE : YELLOW)),
      8
    );

    expect(Math.max(...depths)).toBe(0);
  });
});

describe('prefilterPhoto', () => {
  // 1,280 pixels per metre at the origin.
  const photo = createPhoto(createCube(), [0, 0.05, 0.4]);

  it('keeps a photo that is no finer than the texture', async () => {
    expect((await prefilterPhoto(photo, 1280)).pixels).toBe(photo.pixels);
  });

  it('downscales a much finer photo together with its projection', async () => {
    const { pixels, projection } = await prefilterPhoto(photo, 320);

    expect(pixels.width).toBe(90);
    expect(projectPoint(projection, [0, 0.05, 0])).toEqual(matchValues([45, 45, 0.4], 1e-6));
  });
});

describe('removeBackground', () => {
  // The red cube spans the central 64 of 256 pixels.
  const photo = createPhoto(createCube(), [0, 0.05, 0.85]);

  it('crops the photo to 40 pixels around the build together with its projection', () => {
    const { pixels, projection } = removeBackground(photo, photo.crop);

    expect([pixels.width, pixels.height]).toEqual([144, 144]);
    expect(projectPoint(projection, [0, 0.05, 0])).toEqual(matchValues([72, 72, 0.85], 1e-6));
  });

  it("replaces the table beside the build with the build's colour", () => {
    const { pixels } = removeBackground(photo, photo.crop);

    expect(readVector(pixels.data, 72 * 144 + 10)).toEqual(RED);
  });
});
