import { MathUtils, Vector3 } from 'three';

import { OrbitController } from './OrbitController';
import { applyPose, createOrbitCamera } from './orbitCamera';

const VIEWPORT = { width: 400, height: 800, topInset: 0, bottomInset: 0 };

function createOrbit(isMotionReduced = false) {
  const orbit = new OrbitController(isMotionReduced);
  orbit.fitScale = 200;
  orbit.viewCenter = { x: 200, y: 400 };
  return orbit;
}

function getAngles({ pose }) {
  return [pose.azimuth, pose.elevation].map((angle) => Math.round(MathUtils.radToDeg(angle)));
}

function advanceUntilIdle(orbit, stepSeconds = 1 / 60) {
  for (let frameCount = 0; orbit.advanceTime(stepSeconds); frameCount++) {
    expect(frameCount).toBeLessThan(1000);
  }
}

/** Returns points from the canvas centre, with y pointing down. */
function projectPoint(orbit, point) {
  const camera = createOrbitCamera(VIEWPORT, orbit.fitScale);
  applyPose(camera, orbit.pose);
  const { x, y } = point.clone().project(camera);
  return [Math.round(x * 200), Math.round(-y * 400)];
}

test('opens on a three-quarter view', () => {
  expect(getAngles(createOrbit())).toEqual([-35, 22]);
});

test('rotates through more than a full turn', () => {
  const orbit = createOrbit();

  orbit.rotateBy(-900, 0);

  expect(getAngles(orbit)).toEqual([415, 22]);
});

test.each([
  [2000, 90],
  [-2000, -10],
])('limits the elevation after a vertical drag of %d points to %d degrees', (deltaY, expected) => {
  const orbit = createOrbit();

  orbit.rotateBy(0, deltaY);

  expect(getAngles(orbit)).toEqual([-35, expected]);
});

test.each([
  [100, 5],
  [0.01, 0.6],
])('limits a pinch by a factor of %d to a zoom of %d', (factor, expected) => {
  const orbit = createOrbit();

  orbit.zoomBy(factor);

  expect(orbit.pose.zoom).toBe(expected);
});

test('moves the model as far as the fingers when panning at any zoom', () => {
  const orbit = createOrbit();
  orbit.zoomBy(3);

  orbit.panBy(60, -40);

  expect(projectPoint(orbit, new Vector3())).toEqual([60, -40]);
});

test('keeps the pinched part of the model under the fingers', () => {
  const orbit = createOrbit();
  orbit.panBy(60, -40);

  orbit.zoomBy(2, { x: 260, y: 360 });

  expect(projectPoint(orbit, new Vector3())).toEqual([60, -40]);
});

test('cannot pan the model out of sight', () => {
  const orbit = createOrbit();

  orbit.panBy(5000, 0);

  expect(orbit.pose.target.length()).toBeCloseTo(1);
});

test.each([20, 60, 120])('coasts by the same angle after a fling at %d frames a second', (rate) => {
  const orbit = createOrbit();

  orbit.startInertia(-1000, 0);
  advanceUntilIdle(orbit, 1 / rate);

  expect(getAngles(orbit)).toEqual([114, 22]);
});

test('stops coasting when touched', () => {
  const orbit = createOrbit();
  orbit.startInertia(-1000, 0);

  orbit.setTouched(true);

  expect(orbit.advanceTime(0.1)).toBe(false);
});

test('does not coast when motion is reduced', () => {
  const orbit = createOrbit(true);

  orbit.startInertia(-1000, 0);

  expect(orbit.advanceTime(0.1)).toBe(false);
});

test('turns 18 degrees a second on the turntable', () => {
  const orbit = createOrbit();
  orbit.setTurntable(true);

  orbit.advanceTime(1);

  expect(getAngles(orbit)).toEqual([-17, 22]);
});

test('suspends the turntable while touched', () => {
  const orbit = createOrbit();
  orbit.setTurntable(true);

  orbit.setTouched(true);

  expect(orbit.advanceTime(1)).toBe(false);
});

test('returns to the opening view on reset', () => {
  const orbit = createOrbit();
  const expectedPose = orbit.pose;
  orbit.rotateBy(300, 50);
  orbit.zoomBy(2, { x: 40, y: 40 });

  orbit.resetPose();
  advanceUntilIdle(orbit);

  expect(orbit.pose).toEqual(expectedPose);
});

test('does not unwind whole turns on reset', () => {
  const orbit = createOrbit();
  orbit.rotateBy(-1460, 0);

  orbit.resetPose();
  orbit.advanceTime(0);

  expect(getAngles(orbit)).toEqual([-25, 22]);
});
