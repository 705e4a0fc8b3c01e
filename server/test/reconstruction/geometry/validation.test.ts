import { describe, expect, it, vi } from 'vitest';

import { mapRaster } from '../../../src/reconstruction/raster/raster.js';
import { checkBorders } from '../../../src/reconstruction/validation/checkBorders.js';
import { checkBuild } from '../../../src/reconstruction/validation/checkBuild.js';
import { checkPhoto } from '../../../src/reconstruction/validation/checkPhoto.js';
import type { Photo } from '../../../src/reconstruction/views/decodePhoto.js';
import { findTouchedBorders } from '../../../src/reconstruction/views/frameBorders.js';
import { createView } from './viewFactories.js';

function createPhoto(getLevel: (x: number, y: number) => number): Photo {
  const data = new Uint8Array(320 * 320 * 3).map((_, index) =>
    getLevel(Math.floor(index / 3) % 320, Math.floor(index / 960))
  );
  return { angle: 'back', pixels: { width: 320, height: 320, channelCount: 3, data } };
}

function isInCenter(x: number, y: number) {
  return Math.abs(x - 160) < 40 && Math.abs(y - 160) < 40;
}

describe('checkPhoto', () => {
  it('accepts a well-lit build on a black cloth', async () => {
    const photo = createPhoto((x, y) => (isInCenter(x, y) ? 200 : 5));

    await expect(checkPhoto(photo)).resolves.toBeUndefined();
  });

  it('rejects with photo_too_dark when even the highlights are dark', async () => {
    const photo = createPhoto((x, y) => (isInCenter(x, y) ? 30 : 5));

    await expect(checkPhoto(photo)).rejects.toMatchObject({
      code: 'photo_too_dark',
      angle: 'back',
      message: 'The highlight level is 0.118; expected at least 0.18',
    });
  });

  it('rejects with photo_too_blurry when edges are smeared in one direction', async () => {
    const photo = createPhoto((x, y) => 100 + 60 * Math.sin(x / 10) + (y > 160 ? 80 : 0));

    await expect(checkPhoto(photo)).rejects.toMatchObject({ code: 'photo_too_blurry' });
  });
});

describe('checkBuild', () => {
  it('accepts a centred build that touches the frame', () => {
    const view = createView({ focalLengthMm: 85 });

    expect(findTouchedBorders(view)).not.toEqual([]);
    expect(() => checkBuild(view, view)).not.toThrow();
  });

  it.each<[string, string, Parameters<typeof createView>[0]]>([
    ['build_too_small', 'far away', { focalLengthMm: 12 }],
    ['build_out_of_frame', 'mostly beyond one border', { aimOffset: [0.8, 0, -0.37] }],
    ['build_out_of_frame', 'beyond every border', { focalLengthMm: 250 }],
  ])('throws %s when the build is %s', (code, _, options) => {
    const view = createView(options);

    expect(() => checkBuild(view, view)).toThrow(expect.objectContaining({ code, angle: 'front' }));
  });

  it('throws no_build_found when the network cannot tell the size of the object', () => {
    const view = createView();
    view.cameraErrors.logMetric = 0.5;

    expect(() => checkBuild(view, view)).toThrow(
      expect.objectContaining({ code: 'no_build_found' })
    );
  });

  it('throws build_out_of_frame when a cut-off build only just reaches the centre', () => {
    const view = createView({ focalLengthMm: 80, aimOffset: [0.32, 0, -0.15] });

    expect(() => checkBuild(view, view)).toThrow(
      expect.objectContaining({ code: 'build_out_of_frame' })
    );
  });

  it('accepts a build whose size is uncertain in only one of the two crops', () => {
    const view = createView();
    view.cameraErrors.logMetric = 0.5;

    expect(() => checkBuild(createView(), view)).not.toThrow();
  });

  it.each([
    ['build_too_small', 1],
    ['no_build_found', 0.8],
  ])(
    'throws %s for a tiny, uncertain object with a mask probability of %d',
    (code, probability) => {
      const view = createView({ focalLengthMm: 12 });
      view.cameraErrors.logMetric = 0.5;
      view.mask = mapRaster(view.mask, (value) => value * probability);

      expect(() => checkBuild(view, view)).toThrow(expect.objectContaining({ code }));
    }
  );
});

describe('checkBorders', () => {
  const centered = createView();
  const cutOff = createView({ aimOffset: [1.1, 0, -0.51] });

  it('rejects with build_out_of_frame when both crops show an object across a border', async () => {
    const predictCrop = vi.fn().mockResolvedValue(cutOff);

    await expect(checkBorders(cutOff.photo, predictCrop)).rejects.toMatchObject({
      code: 'build_out_of_frame',
      angle: 'front',
    });
  });

  it('resolves when only the padded crop has a mask on a border', async () => {
    const predictCrop = vi.fn().mockResolvedValueOnce(cutOff).mockResolvedValueOnce(centered);

    await expect(checkBorders(cutOff.photo, predictCrop)).resolves.toBeUndefined();
  });
});
