import { computePitch } from './computePitch';

test.each([
  [0, 'upright', { x: 0, y: -9.81, z: 0 }],
  [90, 'flat with the screen up', { x: 0, y: 0, z: -9.81 }],
  [30, 'tilted down in portrait', { x: 0, y: -8.496, z: -4.905 }],
  [30, 'tilted down in landscape', { x: 8.496, y: 0, z: -4.905 }],
  [-30, 'tilted up', { x: 0, y: -8.496, z: 4.905 }],
])('returns %i degrees for a phone held %s', (expectedDegrees, _posture, gravity) =>
  expect(computePitch(gravity)).toBeCloseTo(expectedDegrees, 1)
);
