import { getContrastingTheme } from './viewerBackgrounds';

test.each([
  ['#000000', '#FFFFFF'],
  ['#2563EB', '#FFFFFF'],
  ['#757575', '#FFFFFF'],
  ['#767676', '#000000'],
  ['#E9DCC3', '#000000'],
])('text on the viewer background %s is %s', (backgroundColor, expected) => {
  expect(getContrastingTheme(backgroundColor).colors.text).toBe(expected);
});
