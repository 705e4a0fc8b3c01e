import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readVector } from '../../../src/reconstruction/math/vector.js';
import { renderModel } from '../../../src/reconstruction/rendering/renderModel.js';
import { renderThumbnails } from '../../../src/reconstruction/rendering/renderThumbnails.js';
import { selectViewpoint } from '../../../src/reconstruction/rendering/selectViewpoint.js';
import type { TexturedMesh } from '../../../src/reconstruction/texture/texturedMesh.js';
import { createCube, createTexturedMesh, matchValues, RED } from '../texture/sceneFactories.js';

describe('renderModel', () => {
  function renderCenterPixel(mesh: TexturedMesh) {
    return readVector(renderModel(mesh, { azimuthDegrees: 0, elevationDegrees: 0 }, 1).data, 0);
  }

  it('keeps the texture colour on a face turned to the camera', () => {
    expect(renderCenterPixel(createTexturedMesh())).toEqual(matchValues(RED, 8));
  });

  it('lights a normal map that tilts up more than one that tilts down', () => {
    const [upRed] = renderCenterPixel(createTexturedMesh(createCube(), [128, 218, 218]));
    const [downRed] = renderCenterPixel(createTexturedMesh(createCube(), [128, 37, 218]));

    expect(upRed - downRed).toBeGreaterThan(40);
  });
});

describe('selectViewpoint', () => {
  it.each([
    { side: 'left', x: -0.2, expectedAzimuth: -35 },
    { side: 'right', x: 0.2, expectedAzimuth: 35 },
  ])('turns to the $side when the photos show that side', ({ x, expectedAzimuth }) => {
    expect(selectViewpoint(createCube(), [[x, 0.2, 0.4]]).azimuthDegrees).toBe(expectedAzimuth);
  });
});

describe('renderThumbnails', () => {
  const renderCube = () => renderThumbnails(createTexturedMesh(), [[0, 0.2, 0.4]]);

  it('writes 800 and 400 px WebP images with alpha', async () => {
    const { thumbnail, smallThumbnail } = await renderCube();

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'webp',
      width: 800,
      height: 800,
      hasAlpha: true,
    });
    expect(await sharp(smallThumbnail).metadata()).toMatchObject({
      format: 'webp',
      width: 400,
      height: 400,
      hasAlpha: true,
    });
  });

  it('fills 96 % of the frame', async () => {
    const { thumbnail } = await renderCube();

    const { info } = await sharp(thumbnail).trim().toBuffer({ resolveWithObject: true });

    expect(Math.max(info.width, info.height) / 800).toBeCloseTo(0.96);
  });

  it('antialiases the outline without a dark fringe', async () => {
    const { thumbnail } = await renderCube();

    const pixels = await sharp(thumbnail).raw().toBuffer();

    const edgeReds = pixels.filter(
      (_, index) => index % 4 === 0 && Math.abs(pixels[index + 3] - 128) < 64
    );
    expect(edgeReds.length).toBeGreaterThan(500);
    expect(Math.min(...edgeReds)).toBeGreaterThan(150);
  });
});
