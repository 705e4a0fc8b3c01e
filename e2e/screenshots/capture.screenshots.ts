import path from 'node:path';

import {
  fillBuildDetails,
  getSamplePhotoPath,
  getSlots,
  pickPhotos,
  prepareBuild,
} from '../support/capture';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { REPOSITORY_DIRECTORY } from '../support/servers';

const SMALL_IMAGE_PATH = path.join(
  REPOSITORY_DIRECTORY,
  'mobile/assets/illustrations/race-kart.webp'
);

const getMixerPhotos = (...angles: string[]) =>
  angles.map((angle) => getSamplePhotoPath('cement-mixer', angle));

test('Capture on first use', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser() });
  await app.openTab('Capture');
  await app.saveScreenshots('capture/free');

  await getSlots(page, 'Front').click();
  for (const position of [1, 2, 3, 4]) {
    await expect(page.getByRole('img', { name: `Tip ${position} of 4` })).toBeVisible();
    await app.saveScreenshots(`capture/tip-${position}`);
    await getButton(page, position < 4 ? 'Next' : 'Got it').click();
  }
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await app.saveScreenshots('capture/slot-empty');

  await app.setControls({ isCameraAllowed: false });
  await getButton(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await app.saveScreenshots('capture/camera-denied');

  await getButton(page, 'Close').click();
  await pickPhotos(page, 'Front', SMALL_IMAGE_PATH);
  await expect(getButton(page, 'Front photo, Too small')).toBeVisible();
  await app.saveScreenshots('capture/refused');

  await getSlots(page, 'Back').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await app.saveScreenshots('capture/slot-denied');
});

test('Camera', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'builder', modelsUsed: 6 });
  await app.launch({ user, controls: { cameraSample: 'cherry-bonsai', isCameraBroken: true } });
  await app.openTab('Capture');
  await getButton(page, 'Take photos').click();
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshots('capture/camera-failed');

  await app.setControls({ isCameraBroken: false });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Good angle')).toBeVisible();
  await app.saveScreenshots('capture/camera-front');

  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Front saved, Retake')).toBeVisible();
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Back saved, Retake')).toBeVisible();
  await getButton(page, 'Torch').click();
  await app.setControls({ cameraPitchDegrees: 6 });
  await app.saveScreenshots('capture/camera-too-low');

  await getButton(page, 'Done').click();
  await app.setControls({ isOnline: false });
  await expect(getButton(page, 'Next')).toBeVisible();
  await app.saveScreenshots('capture/builder-offline');
});

test('Capture and Build details on the Master plan', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'master', modelsUsed: 6 });
  await backend.sendRequest(user, 'POST /collections', { name: 'Vehicles', visibility: 'public' });
  await app.launch({ user });
  await app.openTab('Capture');
  await pickPhotos(page, 'Front', getMixerPhotos('front', 'back'));
  await expect(getButton(page, 'Back photo, added')).toBeEnabled();
  await app.saveScreenshots('capture/master');

  await pickPhotos(page, 'Left', getMixerPhotos('top', 'left'));
  await getButton(page, 'Top photo, added').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await app.saveScreenshots('capture/slot-filled');
  await getButton(page, 'Swap with Left').click();

  await getButton(page, 'Next').click();
  await page.getByLabel('Piece count').fill('12.5');
  await getButton(page, 'Generate').click();
  await expect(page.getByText('Give your build a title.')).toBeVisible();
  await app.saveScreenshots('capture/details-invalid');
  await getButton(page, 'Theme, Choose a theme').click();
  await app.saveScreenshots('capture/theme-picker');
  await getButton(page, 'Close sheet').click({ position: { x: 10, y: 10 } });

  await page.getByLabel('Piece count').fill('201');
  await page
    .getByLabel('Description')
    .fill('Built on a rainy Sunday, with a few changes of our own.');
  await getButton(page, 'Collection, Unsorted').click();
  await expect(page.getByRole('radio', { name: 'Vehicles' })).toBeVisible();
  await app.saveScreenshots('capture/collection-picker');
  await getButton(page, 'New collection').click();
  await expect(getButton(page, 'Create')).toBeVisible();
  await app.saveScreenshots('capture/collection-new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Living room shelf');
  await getButton(page, 'Create').click();
  await getButton(page, 'Back').click();
  await fillBuildDetails(page, 'Cement Mixer', 'City');
  await app.saveScreenshots('capture/details');

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('capture/details-offline');

  await app.setControls({ isOnline: true });
  await backend.updateUser(user, { modelsUsed: 15 });
  await getButton(page, 'Generate').click();
  await expect(page.getByText('0 left')).toHaveCount(2);
  await app.saveScreenshots('capture/quota-reset');

  await getButton(page, 'Keep editing').click();
  await backend.updateUser(user, { plan: 'builder', modelsUsed: 0 });
  await getButton(page, 'Generate').click();
  await expect(getButton(page, 'Keep 3 photos')).toBeVisible();
  await app.saveScreenshots('capture/keep-photos');
});

test('Draft that cannot be stored', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser() });
  await prepareBuild(app, 'Cottage');
  await page.evaluate(() => {
    // The preview logs the crash report of this failure as a console error.
    console.error = () => undefined;
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('textbox', { name: 'Title' }).fill('Small Cottage');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshots('capture/draft-unsaved');
});

test('Drafts that cannot be read', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser() });
  await page.addInitScript(() => {
    // The preview logs the crash report of this failure as a console error.
    console.error = () => undefined;
    localStorage.setItem('persist:drafts', '{"items":');
  });
  await app.restart();
  await expect(page.getByText("Your drafts didn't load")).toBeVisible();
  await app.saveScreenshots('capture/drafts-unreadable');

  await getButton(page, 'Continue without them').click();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});

test('Drafts', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await app.launch({ user });
  await prepareBuild(app, "Emma's cottage with the very long garden and the blue roof");
  await getButton(page, 'Save for later').click();

  await app.setControls({ cameraSample: 'rocket-ride' });
  await prepareBuild(app, 'Rocket Ride');
  await page.route(/\/photos\?angle=back/, (route) => route.abort());
  await getButton(page, 'Generate').click();
  await expect(page.getByText('Will try again shortly')).toBeVisible();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('capture/upload-paused');

  await page.getByRole('button', { name: /^Rocket Ride/ }).click();
  await expect(getButton(page, 'Stop upload')).toBeVisible();
  await app.saveScreenshots('capture/upload-menu');

  await backend.updateUser(user, { modelsUsed: 3 });
  await app.setControls({ isOnline: true });
  await expect(getButton(page, 'Continue')).toBeVisible();
  await getButton(page, 'Hide message').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('0 left')).toBeVisible();
  await app.saveScreenshots('capture/quota-used');

  await getButton(page, 'Drafts').click();
  await expect(getButton(page, 'Start a new build')).toBeVisible();
  await app.saveScreenshots('capture/drafts');

  await getButton(page, 'Delete Rocket Ride').click();
  await expect(getButton(page, 'Delete')).toBeVisible();
  await app.saveScreenshots('capture/draft-delete');
});
