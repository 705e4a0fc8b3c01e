import { MathUtils, Vector3 } from 'three';

import { applyPose, createOrbitCamera, getFitScale } from './orbitCamera';
import { HOME_POSE } from './orbitPose';

const VIEWPORT = { width: 320, height: 568, topInset: 90, bottomInset: 90 };

/** Returns the greatest distance of a box corner from the canvas centre over a full turn. */
function measureExtent(size) {
  const corner = new Vector3(...size).normalize();
  const camera = createOrbitCamera(VIEWPORT, getFitScale(VIEWPORT, Math.hypot(corner.x, corner.z)));
  const extent = { x: 0, y: 0 };
  for (let degrees = 0; degrees < 360; degrees += 5) {
    applyPose(camera, { ...HOME_POSE, azimuth: MathUtils.degToRad(degrees) });
    for (const y of [corner.y, -corner.y]) {
      const point = corner.clone().setY(y).project(camera);
      extent.x = Math.max(extent.x, Math.abs(point.x) * 160);
      extent.y = Math.max(extent.y, Math.abs(point.y) * 284);
    }
  }
  return extent;
}

test('centres the model between the insets', () => {
  const camera = createOrbitCamera(
    { width: 400, height: 800, topInset: 100, bottomInset: 300 },
    200
  );

  applyPose(camera, { ...HOME_POSE, zoom: 2 });

  expect(400 * (1 - new Vector3().project(camera).y)).toBeCloseTo(300);
});

describe.each([
  ['a cube', [1, 1, 1]],
  ['a tower', [1, 8, 1]],
  ['a train', [12, 2, 1]],
])('%s', (_name, size) => {
  test('stays inside the canvas and clear of the controls through a full turn', () => {
    const extent = measureExtent(size);

    expect(extent.x).toBeLessThanOrEqual(160);
    expect(extent.y).toBeLessThanOrEqual(194);
  });

  test('fills the free space in one direction', () => {
    const extent = measureExtent(size);

    expect(Math.max(extent.x / 160, extent.y / 194)).toBeGreaterThan(0.85);
  });
});
