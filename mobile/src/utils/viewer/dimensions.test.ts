import { countStuds, getMaxCentimeters, parseCentimeters } from './dimensions';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  [' 12 cm ', 12],
  ['12,', 12],
  [',5', 0.5],
])('parses %j as %d centimetres', (text, expected) => {
  expect(parseCentimeters(text)).toBe(expected);
});

test.each(['', '.', '-3', '1.2.3', '1e3', '12 in', '1 2'])('rejects %j as a length', (text) => {
  expect(parseCentimeters(text)).toBeNull();
});

test.each([
  [25.6, 32],
  [3.3, 4],
  [0.3, 1],
])('counts %d cm as %d studs', (centimeters, expected) => {
  expect(countStuds(centimeters)).toBe(expected);
});

test('limits a short side so that the longest side stays within the maximum', () => {
  const dimensions = { widthCm: 30, heightCm: 10, depthCm: 5, isEstimated: true };

  expect(getMaxCentimeters(dimensions, 'height', 500)).toBe(166.6);
});
