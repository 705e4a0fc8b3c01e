import { listResizeSteps } from './resizeSteps';

test.each([
  [1600, 1200, []],
  [2048, 1536, []],
  [3024, 4032, ['1536x2048']],
  [8064, 6048, ['4032x3024', '2048x1536']],
])('reduces %ix%i to 2048 px through %j', (width, height, expectedSizes) => {
  const sizes = listResizeSteps({ width, height }, 2048);

  expect(sizes.map((size) => `${size.width}x${size.height}`)).toEqual(expectedSizes);
});
