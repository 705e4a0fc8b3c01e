import { act, screen } from '@testing-library/react-native';

import { setPreviewControls } from '../../../dev/previewControls';
import { pressControl } from '../../../test/interactions';
import { createPaidAccount, renderCapture } from '../../../test/renderCapture';

jest.useFakeTimers();

async function openCamera(options = {}) {
  const result = await renderCapture(options);
  await pressControl('Take photos');
  return result;
}

test('moves to the next slot after a photo', async () => {
  await openCamera();

  await pressControl('Take photo');

  expect(screen.getByRole('heading', { name: 'Back · 2 of 2' })).toBeOnTheScreen();
});

test('closes after the last slot', async () => {
  const { getDraft, getRoute } = await openCamera({ filledAngles: ['front'] });

  await pressControl('Take photo');

  expect(getRoute().name).toBe('Tabs');
  expect(Object.keys(getDraft().photos)).toEqual(['front', 'back']);
});

test('returns to the previous slot for a retake', async () => {
  await openCamera();
  await pressControl('Take photo');

  await pressControl('Front saved, Retake');

  expect(screen.getByRole('heading', { name: 'Front · 1 of 2' })).toBeOnTheScreen();
});

test('lets the user skip an optional slot', async () => {
  const { getRoute } = await openCamera({
    account: createPaidAccount('builder'),
    filledAngles: ['front'],
  });
  await pressControl('Take photo');

  await pressControl('Done');

  expect(getRoute().name).toBe('Tabs');
});

test('asks for a higher position when the phone is level', async () => {
  await openCamera();

  act(() => setPreviewControls({ cameraPitchDegrees: 0 }));

  expect(screen.getByText('Go higher and tilt down')).toBeOnTheScreen();
});

test('works without a tilt indicator on a phone that has no motion sensor', async () => {
  setPreviewControls({ cameraPitchDegrees: null });

  await openCamera();

  expect(screen.queryByText(/Good angle|tilt/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('starts once a denied permission has been granted in Settings', async () => {
  setPreviewControls({ isCameraAllowed: false });
  await openCamera();

  await pressControl('Open Settings');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('fills the slots from the gallery when the camera does not start', async () => {
  setPreviewControls({ isCameraBroken: true });
  const { getDraft, services } = await openCamera();
  services.photos.pickPhotos.mockResolvedValue([{ uri: 'first' }, { uri: 'second' }]);
  await screen.findByText("The camera didn't start");

  await pressControl('Choose from gallery');

  expect(Object.keys(getDraft().photos)).toEqual(['front', 'back']);
});
