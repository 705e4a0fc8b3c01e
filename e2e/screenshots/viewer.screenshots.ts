import type { ShareLink } from '~/store/api';

import { disableLongToastTimeout } from './disableLongToastTimeout';
import type { AppDriver, LaunchOptions } from '../support/AppDriver';
import type { Backend, NewBuild, NewUser } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { openViewer, placeModel, waitForModel, waitForWebModel } from '../support/viewer';

const SAMPLE_BUILD: NewBuild = { sample: 'cement-mixer', title: 'Cement Mixer', theme: 'city' };

async function openSampleBuild(
  { app, backend }: { app: AppDriver; backend: Backend },
  { plan = 'master', controls }: Pick<NewUser, 'plan'> & Pick<LaunchOptions, 'controls'> = {}
): Promise<string> {
  const user = await backend.createUser({ plan });
  const build = await backend.createReadyBuild(user, SAMPLE_BUILD);
  await app.launch({
    user,
    path: `/b/${build.id}`,
    controls: { arSearchDurationMs: 0, ...controls },
  });
  return build.id;
}

async function saveState(app: AppDriver, name: string, visibleText: string): Promise<void> {
  await expect(app.page.getByText(visibleText).last()).toBeVisible();
  await app.saveScreenshots(name);
}

test('viewer', async ({ app, backend, page }) => {
  await openSampleBuild({ app, backend });
  await openViewer(page);
  await app.saveScreenshots('viewer/ready');
  await getButton(page, 'Dimensions').click();
  await app.saveScreenshots('viewer/dimensions');
  await page.getByRole('radio', { name: 'Sand' }).click();
  await app.saveScreenshots('viewer/swatch');
});

test('viewer sheets', async ({ app, backend, page }) => {
  await openSampleBuild({ app, backend }, { plan: 'free' });
  await openViewer(page);
  await page.getByRole('radio', { name: 'Custom colour' }).click();
  await saveState(app, 'viewer/color-picker', 'Use this colour');
  await getButton(page, 'Use this colour').click();
  await app.saveScreenshots('viewer/custom-color');

  await getButton(page, 'Dimensions').click();
  await getButton(page, 'Estimated size · Edit').click();
  await page.getByRole('textbox').fill('12,5');
  await app.saveScreenshots('viewer/size');
  await page.getByRole('textbox').fill('9000');
  await getButton(page, 'Save size').click();
  await saveState(app, 'viewer/size-invalid', 'Enter between');
  await page.getByRole('textbox').fill('12,5');
  await getButton(page, 'Save size').click();
  await expect(page.getByText('Measured size')).toBeVisible();
  await expect(page.getByText('Size updated')).toBeHidden();
  await app.saveScreenshots('viewer/size-saved');
});

test('viewer without a model', async ({ app, backend, page }) => {
  await page.route(/\.glb\?/, (route) => route.abort());
  const buildId = await openSampleBuild({ app, backend });
  await saveState(app, 'viewer/preview-error', 'Retry 3D');
  await page.route(/\/export$/, () => {});
  await getButton(page, 'Export GLB').click();
  await app.saveScreenshots('sharing/export');
  await getButton(page, 'Open viewer').click();
  await saveState(app, 'viewer/error', "The model didn't load");
  await app.setControls({ isOnline: false });
  await saveState(app, 'viewer/offline', "This model isn't on your phone yet");
  await page.route(/\.glb\?/, () => {});
  await app.setControls({ isOnline: true });
  await saveState(app, 'viewer/loading', 'Loading the model');
  await app.setControls({ isOnline: false });
  await page.route(`**/builds/${buildId}`, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } })
  );
  await app.setControls({ isOnline: true });
  await saveState(app, 'viewer/not-found', 'Build not found');
});

test('AR session', async ({ app, backend, page }) => {
  await openSampleBuild({ app, backend }, { controls: { hasArSurface: false } });
  await getButton(page, 'View in AR').click();
  await expect(page.getByText('Find a surface')).toBeVisible();
  await waitForModel(page);
  await app.saveScreenshots('ar/searching');
  await app.setControls({ hasArSurface: true });
  await saveState(app, 'ar/reticle', 'Place here');
  await placeModel(page);
  await app.saveScreenshots('ar/placed');
  await app.setControls({ arTrackingState: 'interrupted' });
  await saveState(app, 'ar/tracking-lost', 'Tracking lost');
  // The preview logs the crash report of this failure as a console error.
  await page.evaluate(() => {
    console.error = () => undefined;
  });
  await app.setControls({ arFailure: 'session_failed' });
  await saveState(app, 'ar/failed', "AR couldn't start");
});

test('AR sheets', async ({ app, backend, page }) => {
  await openSampleBuild({ app, backend });
  await getButton(page, 'View in AR').click();
  await placeModel(page);
  await getButton(page, 'Scale, Life size · 100%').click();
  await saveState(app, 'ar/scale', '1,000%');
  await page.getByRole('radio', { name: /^200%/ }).click();
  await getButton(page, 'Share link').click();
  await saveState(app, 'ar/share', 'Turn off this link');
});

test('AR without a session', async ({ app, backend, page }) => {
  const buildId = await openSampleBuild({ app, backend });
  async function saveArState(name: string, title: string): Promise<void> {
    await getButton(page, 'View in AR').click();
    await saveState(app, name, title);
    await getButton(page, 'Close').click();
  }

  await app.failRequests(`/builds/${buildId}/ar`);
  await saveArState('ar/error', 'Retry');
  await app.stallRequests(`/builds/${buildId}/ar`);
  await saveArState('ar/loading', 'Loading the model');
  await app.setControls({ arAvailability: 'unsupported' });
  await saveArState('ar/unsupported', 'AR not available on this device');
  await app.setControls({ arAvailability: 'needs_install' });
  await saveArState('ar/install', 'One more thing for AR');
  await app.setControls({ arAvailability: 'available', isCameraAllowed: false });
  await saveArState('ar/camera-denied', 'AR needs the camera');
  await page.route('**/ar', (route) =>
    route.fulfill({ status: 402, json: { code: 'plan_required' } })
  );
  await app.restart(`/b/${buildId}`);
  await saveArState('ar/locked', 'See it in your room');
});

test('sharing', async ({ app, backend, page }) => {
  const buildId = await openSampleBuild({ app, backend });
  await waitForModel(page);
  await app.failRequests(`/builds/${buildId}/share-link`);
  await getButton(page, 'Share link').click();
  await saveState(app, 'sharing/error', 'Something went wrong');
  await app.stallRequests(`/builds/${buildId}/share-link`);
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('sharing/loading');
  await app.restoreRequests();
  await saveState(app, 'sharing/link', 'Turn off this link');
  await getButton(page, 'Turn off this link').click();
  await saveState(app, 'sharing/revoke', 'Keep link');
});

test('shared links', async ({ app, backend, page }) => {
  const buildId = await openSampleBuild({ app, backend }, { plan: 'free' });
  await disableLongToastTimeout(page);
  await app.restart(`/b/${buildId}?ar=150`);
  await waitForModel(page);
  await app.saveScreenshots('sharing/link-ar-locked');
  await app.restart('/s/revoked');
  await saveState(app, 'sharing/link-not-found', 'This link no longer works');
  await app.failRequests('/share-links');
  await app.restart('/s/failed');
  await saveState(app, 'sharing/link-error', "That didn't load");
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('sharing/link-offline');
  await app.setControls({ isOnline: true });
  await app.stallRequests('/share-links');
  await app.restart('/s/pending');
  await saveState(app, 'sharing/link-opening', 'Opening the link');
});

test('share page', async ({ app, backend, page }) => {
  const owner = await backend.createUser({ plan: 'master', displayName: 'Mira Lind' });
  const { id } = await backend.createReadyBuild(owner, SAMPLE_BUILD);
  const { url } = await backend.sendRequest<ShareLink>(owner, `POST /builds/${id}/share-link`);
  await page.goto(url);
  await waitForWebModel(page);
  await app.saveScreenshots('sharing/web');
  await backend.sendRequest(owner, `DELETE /builds/${id}/share-link`);
  await page.reload();
  await app.saveScreenshots('sharing/web-not-found');
});
