import { BoxGeometry } from 'three';

import { computeShadowPixels, SHADOW_RESOLUTION } from './contactShadow';

const CENTER_INDEX = SHADOW_RESOLUTION / 2;

function getAlpha(pixels, columnIndex, rowIndex) {
  return pixels[(rowIndex * SHADOW_RESOLUTION + columnIndex) * 4 + 3];
}

test('is darker under a part on the floor than under a raised part', () => {
  const standing = computeShadowPixels(new BoxGeometry().translate(0, 0.5, 0), 1);
  const raised = computeShadowPixels(new BoxGeometry().translate(0, 1.1, 0), 1);

  expect(getAlpha(standing, CENTER_INDEX, CENTER_INDEX)).toBe(191);
  expect(getAlpha(raised, CENTER_INDEX, CENTER_INDEX)).toBe(64);
});

test('fades out before the edge of its square', () => {
  const pixels = computeShadowPixels(new BoxGeometry().translate(0, 0.5, 0), 1);

  expect(getAlpha(pixels, 0, CENTER_INDEX)).toBe(0);
});

test('lies under an off-centre part and not under its mirror images', () => {
  const pixels = computeShadowPixels(new BoxGeometry(0.2, 1, 0.2).translate(0.4, 0.5, -0.4), 1);

  expect(getAlpha(pixels, 70, 25)).toBeGreaterThan(128);
  expect([getAlpha(pixels, 25, 25), getAlpha(pixels, 70, 70), getAlpha(pixels, 25, 70)]).toEqual([
    0, 0, 0,
  ]);
});
