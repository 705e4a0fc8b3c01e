import { act, screen } from '@testing-library/react-native';

import { ArScreen } from '~/screens/ar/ArScreen';

import { createFakeAr } from '../../../dev/ar/fakeAr';
import { createFakeCamera } from '../../../dev/camera/fakeCamera';
import { setPreviewControls } from '../../../dev/previewControls';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import { renderRoute } from '../../../test/renderRoute';
import { createBuildServices } from '../../../test/viewer/createBuildServices';

// This environment has no Skia, and without a GL context the simulated scene never reads the model.
jest.mock('~/viewer/parseModel', () => ({ parseModel: async () => ({}) }));

const glbUrl = 'https://api.test/media/build-1.glb';
const usdzUrl = 'https://api.test/media/build-1.usdz';

beforeEach(() => {
  jest.useFakeTimers();
  setPreviewControls({ arSearchDurationMs: 0 });
});

function createArServices(planId = 'builder') {
  const services = {
    ...createBuildServices(planId),
    ar: createFakeAr(),
    camera: createFakeCamera(() => null),
  };
  services.server.stubRoute('GET /builds/build-1/ar', { glbUrl, usdzUrl });
  services.files.contents.set(usdzUrl, new Uint8Array([2]));
  jest.spyOn(services.camera, 'requestPermission');
  return services;
}

function renderAr(services = createArServices()) {
  return renderRoute('Ar', ArScreen, { buildId: 'build-1' }, services);
}

test.each([
  ['arkit', usdzUrl],
  ['arcore', glbUrl],
])('gives %s the model in its own format', async (engine, expected) => {
  const services = createArServices();
  services.ar.engine = engine;

  await renderAr(services);

  await screen.findByRole('button', { name: 'Place here' });
  expect(services.files.cache.downloadFile.mock.calls.map(([url]) => url)).toEqual([expected]);
});

test("shows Google's notice while ARCore searches for a surface", async () => {
  setPreviewControls({ hasArSurface: false });

  await renderAr();

  expect(await screen.findByRole('link', { name: /Google Privacy Policy/ })).toBeVisible();
});

test('does not ask a Free user for the camera', async () => {
  const { services } = await renderAr(createArServices('free'));

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  expect(services.camera.requestPermission).not.toHaveBeenCalled();
});

test('leads to the Paywall when the server says that the plan has lapsed', async () => {
  const services = createArServices();
  services.server.stubRoute('GET /builds/build-1/ar', createFailure(402, 'plan_required'));
  const { getRoutes } = await renderAr(services);

  await pressControl('See plans');

  expect(getRoutes().at(-1)).toEqual({ name: 'Paywall', reason: 'ar' });
});

test('offers the 3D viewer on a device without AR', async () => {
  setPreviewControls({ arAvailability: 'unsupported' });
  const { getRoutes } = await renderAr();
  await screen.findByText('AR not available on this device');

  await pressControl('Open 3D viewer');

  expect(getRoutes()).toEqual([{ name: 'Viewer', buildId: 'build-1' }]);
});

test('asks for the camera once ARCore is installed', async () => {
  setPreviewControls({ arAvailability: 'needs_install' });
  const { services } = await renderAr();

  await pressControl('Install');

  await screen.findByRole('button', { name: 'Place here' });
  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('starts without a second prompt once the camera is allowed in Settings', async () => {
  setPreviewControls({ isCameraAllowed: false });
  const { services } = await renderAr();

  await pressControl('Open Settings');

  await screen.findByRole('button', { name: 'Place here' });
  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test.each([
  ['session_failed', "AR couldn't start"],
  ['model_failed', "The model didn't load"],
])('recovers from %s on retry', async (arFailure, title) => {
  setPreviewControls({ arFailure });
  await renderAr();
  await screen.findByText(title);
  setPreviewControls({ arFailure: null });

  await pressControl('Retry');

  expect(await screen.findByRole('button', { name: 'Place here' })).toBeVisible();
});

test.each([
  ['excessive_motion', 'Slow down'],
  ['insufficient_features', 'Not enough detail'],
  ['insufficient_light', "It's too dark"],
  ['interrupted', 'Tracking lost'],
])('explains the tracking state %s', async (arTrackingState, expected) => {
  await renderAr();
  await pressControl('Place here');

  act(() => setPreviewControls({ arTrackingState }));

  expect(screen.getByText(expected)).toBeVisible();
});

test('starts a new session after another screen has briefly covered it', async () => {
  const { navigation } = await renderAr();
  await pressControl('Place here');

  await act(async () => navigation.navigate('BuildDetail', { buildId: 'build-2' }));
  await act(async () => navigation.goBack());

  expect(await screen.findByRole('button', { name: 'Place here' })).toBeVisible();
});

test('shows an error when the photo fails', async () => {
  setPreviewControls({ arFailure: 'photo_failed' });
  await renderAr();
  await pressControl('Place here');

  await pressControl('Take a photo');

  expect(await screen.findByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
});
