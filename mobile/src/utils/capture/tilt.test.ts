import { getTiltStatus, PITCH_RANGES } from './tilt';

test.each([
  ['front', 19, 'tooLow'],
  ['front', 30, 'good'],
  ['front', 41, 'tooHigh'],
  ['top', 30, 'tooLow'],
  ['top', 90, 'good'],
])('rates a %s photo at %i degrees as %s', (angle, pitchDegrees, expectedStatus) =>
  expect(getTiltStatus(pitchDegrees, PITCH_RANGES[angle])).toBe(expectedStatus)
);

test('stays good when the pitch drifts just outside the range', () => {
  expect(getTiltStatus(18, PITCH_RANGES.front, 'good')).toBe('good');
});
