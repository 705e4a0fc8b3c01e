import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { sumValues } from '../../../src/reconstruction/math/statistics.js';
import type { Vector2 } from '../../../src/reconstruction/math/vector.js';
import { createFloatRaster } from '../../../src/reconstruction/raster/raster.js';
import {
  aimCropCamera,
  applyHomography,
  createFullFrameCamera,
  getPhotoToRay,
} from '../../../src/reconstruction/views/cropCamera.js';
import { decodePhoto } from '../../../src/reconstruction/views/decodePhoto.js';
import { estimateFocalLength } from '../../../src/reconstruction/views/focalLength.js';
import { getOutline, keepBuildComponents } from '../../../src/reconstruction/views/mask.js';
import { warpCrop } from '../../../src/reconstruction/views/warpCrop.js';
import { createView } from './viewFactories.js';

function createImage(background: string) {
  return sharp({ create: { width: 40, height: 20, channels: 4, background } });
}

function createMask(...squares: { left: number; top: number; side: number }[]) {
  const mask = createFloatRaster(100, 100);
  for (const { left, top, side } of squares) {
    for (let row = top; row < top + side; row++)
      mask.data.fill(1, row * 100 + left, row * 100 + left + side);
  }
  return mask;
}

describe('decodePhoto', () => {
  it('applies the EXIF orientation', async () => {
    const image = await createImage('red').withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { pixels } = await decodePhoto({ angle: 'front', image });

    expect([pixels.width, pixels.height]).toEqual([20, 40]);
  });

  it.each([
    ['Display P3', createImage('#c83214').withIccProfile('p3').png(), [200, 50, 20]],
    ['16-bit', createImage('#c83214').toColorspace('rgb16').png(), [200, 50, 20]],
    ['greyscale', createImage('#646464').toColorspace('b-w').jpeg(), [100, 100, 100]],
    ['transparent', createImage('#00000000').png(), [255, 255, 255]],
  ])('converts a %s image to 3-channel sRGB', async (_, encoder, expected) => {
    const { pixels } = await decodePhoto({ angle: 'front', image: await encoder.toBuffer() });

    expect(pixels.data).toHaveLength(2400);
    expect([...pixels.data.subarray(0, 3)]).toEqual(
      expected.map((value) => expect.closeTo(value, -1))
    );
  });

  it('rejects a JPEG whose pixel data is truncated', async () => {
    const jpeg = await createImage('red').resize(800).jpeg().toBuffer();

    await expect(
      decodePhoto({ angle: 'back', image: jpeg.subarray(0, jpeg.length / 2) })
    ).rejects.toMatchObject({ code: 'reconstruction_failed', angle: 'back' });
  });

  it('names the angle of a file that is not an image', async () => {
    await expect(decodePhoto({ angle: 'left', image: Buffer.from('text') })).rejects.toMatchObject({
      code: 'reconstruction_failed',
      angle: 'left',
    });
  });
});

describe('keepBuildComponents', () => {
  const build = { left: 30, top: 30, side: 30 };

  it.each([
    ['removes a speck', { left: 80, top: 80, side: 3 }, 900],
    ['removes an object on the border', { left: 72, top: 30, side: 28 }, 900],
    ['keeps a large second part', { left: 70, top: 40, side: 20 }, 1300],
  ])('%s', (_, square, expectedArea) => {
    expect(sumValues(keepBuildComponents(createMask(build, square)).data)).toBe(expectedArea);
  });
});

describe('getOutline', () => {
  it('follows the outer pixel edges in crop coordinates', () => {
    const coordinates = getOutline(createMask({ left: 25, top: 25, side: 25 })).flat();

    expect([Math.min(...coordinates), Math.max(...coordinates)]).toEqual([-0.5, 0]);
  });
});

describe('aimCropCamera', () => {
  it('centres an outline in the corner of the photo and leaves the margin', () => {
    const size = { width: 1600, height: 1200 };
    const outline: Vector2[] = [
      [1100, 200],
      [1500, 200],
      [1500, 300],
      [1100, 300],
    ];

    const crop = aimCropCamera(size, outline, 26, 1.25);

    const us = outline.map(
      (point) => applyHomography(getPhotoToRay(size, crop), point)[0] / crop.tangent
    );
    expect([Math.min(...us), Math.max(...us)]).toEqual([expect.closeTo(-0.8), expect.closeTo(0.8)]);
  });
});

describe('warpCrop', () => {
  it('stays within 0..1 at a border pixel that differs from its neighbour', () => {
    const data = new Uint8Array(12).fill(255, 6);
    const photo = { width: 2, height: 2, channelCount: 3, data };

    const crop = warpCrop(photo, createFullFrameCamera(photo, 26), 8);

    expect([Math.min(...crop.data), Math.max(...crop.data)]).toEqual([0, 1]);
  });

  it('letterboxes a wide photo with grey', () => {
    const photo = { width: 16, height: 8, channelCount: 3, data: new Uint8Array(384).fill(255) };

    const crop = warpCrop(photo, createFullFrameCamera(photo, 26), 4);

    expect([0, 1, 2, 3].map((row) => Math.round(255 * crop.data[12 * row]))).toEqual([
      128, 255, 255, 128,
    ]);
  });
});

describe('estimateFocalLength', () => {
  it('follows the perspective of a zoomed photo', () => {
    expect(estimateFocalLength([createView({ focalLengthMm: 52 })])).toBeCloseTo(52);
  });

  it('stays near the main camera when the perspective is close to it', () => {
    expect(estimateFocalLength([createView({ focalLengthMm: 28 })])).toBeCloseTo(26.7, 1);
  });
});
