import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { setPreviewControls } from '../../../dev/previewControls';
import { pressControl } from '../../../test/interactions';
import { createPaidAccount, renderCapture } from '../../../test/renderCapture';

jest.useFakeTimers();

test("shows this month's quota on a paid plan", async () => {
  await renderCapture({ account: createPaidAccount('builder') });

  expect(screen.getByText('2 of 8 left this month')).toBeOnTheScreen();
});

test('shows a Master at zero quota the reset date and no offer', async () => {
  await renderCapture({ account: createPaidAccount('master', 0) });

  expect(screen.getByText('0 left')).toBeOnTheScreen();
  expect(screen.getByText('until 1 Feb')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
});

test('shows the tips once, before the first photo', async () => {
  const { getRoute } = await renderCapture({ hasSeenTips: false });

  await pressControl('Front photo, empty');
  await pressControl('Skip');
  await pressControl('Take photo');

  expect(getRoute()).toMatchObject({ name: 'Camera', params: { angle: 'front' } });
});

test('does not open the camera when the Android back button closes the tips', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { getRoute } = await renderCapture({ hasSeenTips: false });
  await pressControl('Take photos');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(getRoute().name).toBe('Tabs');
});

test('shows the slot as busy while the picker downloads a cloud photo', async () => {
  const { services } = await renderCapture();
  services.photos.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressControl('Front photo, empty');

  await pressControl('Choose from gallery');

  expect(screen.getByRole('button', { name: 'Front photo, Preparing' })).toBeDisabled();
});

test('enables the slot again when the picker is cancelled', async () => {
  await renderCapture();
  await pressControl('Front photo, empty');

  await pressControl('Choose from gallery');

  expect(screen.getByRole('button', { name: 'Front photo, empty' })).toBeEnabled();
});

test('refuses the same photo at the second slot and names the first', async () => {
  const { services } = await renderCapture();
  services.photos.pickPhotos.mockResolvedValue([{ uri: 'same' }, { uri: 'same' }]);

  await pressControl('Front photo, empty');
  await pressControl('Choose from gallery');

  expect(screen.getByRole('button', { name: 'Front photo, added' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back photo, Already used' })).toBeOnTheScreen();
  expect(screen.getByText(/already in the Front slot/)).toBeOnTheScreen();
});

test('offers the gallery and Settings at a slot when the camera is denied', async () => {
  setPreviewControls({ isCameraAllowed: false });
  await renderCapture();

  await pressControl('Front photo, empty');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose from gallery' })).toBeOnTheScreen();
});

test('swaps the photos of two slots', async () => {
  const { getDraft } = await renderCapture({ filledAngles: ['front', 'back'] });

  await pressControl('Front photo, added');
  await pressControl('Swap with Back');

  expect(getDraft().photos).toMatchObject({
    front: { uploadId: 'back' },
    back: { uploadId: 'front' },
  });
});

test('withdraws Next when a required photo is removed', async () => {
  await renderCapture({ filledAngles: ['front', 'back'] });

  await pressControl('Back photo, added');
  await pressControl('Remove');

  expect(screen.getByRole('button', { name: 'Back photo, empty' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

test('keeps the chosen photos of a draft that exceeds the plan', async () => {
  const { getDraft } = await renderCapture({
    account: createPaidAccount('builder'),
    filledAngles: ['front', 'back', 'left', 'top'],
  });

  await pressControl('Next');
  await pressControl('Top photo', 'checkbox');
  await pressControl('Keep 3 photos');

  expect(Object.keys(getDraft().photos)).toEqual(['front', 'back', 'top']);
});

test('explains an expired upload', async () => {
  await renderCapture({
    filledAngles: ['front', 'back'],
    draft: { problem: { code: 'upload_expired', angle: null } },
  });

  expect(screen.getByText(/didn't finish within 7 days/)).toBeOnTheScreen();
});

test('keeps the draft when a new build is started', async () => {
  const { getDraft } = await renderCapture({ filledAngles: ['front'] });

  await pressControl('Drafts');
  await pressControl('Start a new build');

  expect(screen.getByRole('button', { name: 'Front photo, empty' })).toBeOnTheScreen();
  expect(getDraft().id).toBe('draft-1');
});

test('deletes a draft after a confirmation', async () => {
  const { getDraft } = await renderCapture({ filledAngles: ['front'] });

  await pressControl('Drafts');
  await pressControl('Delete Race Kart');
  await pressControl('Delete');

  expect(getDraft()).toBeUndefined();
});
