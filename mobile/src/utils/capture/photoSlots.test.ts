import { listAnglesToFill, listSlotAngles } from './photoSlots';

test.each([
  [2, ['front', 'back']],
  [3, ['front', 'back', 'left']],
  [4, ['front', 'back', 'left', 'top']],
])('lists the first %i angles for an empty draft', (maxPhotoCount, expectedAngles) =>
  expect(listSlotAngles({}, maxPhotoCount)).toEqual(expectedAngles)
);

test('keeps filled slots beyond the limit after a downgrade', () => {
  expect(listSlotAngles({ left: {}, top: {} }, 2)).toEqual(['front', 'back', 'left', 'top']);
});

test('offers no left slot when a kept top photo reaches the limit', () => {
  expect(listSlotAngles({ top: {} }, 3)).toEqual(['front', 'back', 'top']);
});

test('fills the chosen slot first and then only empty slots', () => {
  expect(listAnglesToFill({ back: {}, left: {} }, 4, 'left')).toEqual(['left', 'front', 'top']);
});
