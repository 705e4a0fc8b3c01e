import { formatFailureCause } from './formatFailureCause';

test.each([
  ['photo_too_blurry', 'back', 'The back photo is blurry'],
  ['photo_too_blurry', null, 'The photos are blurry'],
  ['timeout', 'front', 'It took too long'],
  ['code_of_a_later_server', null, "We couldn't build the model"],
])('formats the code %s with the angle %s as "%s"', (code, angle, expectedText) => {
  expect(formatFailureCause({ code, angle, canRetry: true })).toBe(expectedText);
});
