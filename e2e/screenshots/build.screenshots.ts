import { randomUUID } from 'node:crypto';

import { LONGEST_TEXTS } from './longestTexts';
import { expect, test } from '../support/fixtures';
import { createCollection, getTile, launchMyBuilds } from '../support/library';
import { getButton } from '../support/locators';
import { waitForModel } from '../support/viewer';

const SAMPLE = { sample: 'cement-mixer' };
const PHOTO_PATH_PREFIX = '/media/photo/';

test('own build', async ({ app, backend, page }) => {
  const user = await backend.createUser({
    plan: 'master',
    handle: 'mira_bricks',
    displayName: 'Mira',
  });
  const collection = await createCollection(backend, user, 'Living room shelf');
  const build = await backend.createReadyBuild(user, { ...SAMPLE, collectionId: collection.id });
  await app.launch({ user, path: `/b/${build.id}` });
  await waitForModel(page);
  await app.saveScreenshots('build/ready');

  await getButton(page, 'Publish').click();
  await app.saveScreenshots('build/publish');
  await page.getByRole('switch', { name: 'Show my photos' }).click();
  await app.failRequests(`/builds/${build.id}/publication`);
  await getButton(page, 'Publish').click();
  await app.saveScreenshots('build/publish-failed');
  await app.restoreRequests();
  await getButton(page, 'Publish').click();
  await getButton(page, 'Hide message').click();
  await getButton(page, 'Living room shelf').scrollIntoViewIfNeeded();
  await app.saveScreenshots('build/published');
  await getButton(page, 'Unpublish').click();
  await app.saveScreenshots('build/unpublish');
});

test('menu, editor and gallery', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'master' });
  const build = await backend.createReadyBuild(user, { ...SAMPLE, isPublished: true });
  await app.launch({ user, path: `/b/${build.id}` });
  await getButton(page, 'More options').click();
  await app.saveScreenshots('build/menu');
  await getButton(page, 'Edit details').click();
  await app.saveScreenshots('build/edit');
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('build/edit-offline');
  await app.setControls({ isOnline: true });
  await getButton(page, 'Back').click();

  await getButton(page, 'Front photo').click();
  await expect(page.getByText('Front · 1 of 4')).toBeVisible();
  await app.saveScreenshots('build/gallery');
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('build/gallery-offline');
  await backend.sendRequest(user, `DELETE /builds/${build.id}`);
  await app.setControls({ isOnline: true });
  await expect(page.getByText('Front · 1 of 4')).toBeHidden();
  await app.saveScreenshots('build/gallery-not-found');
});

test('gallery without its images', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'master' });
  const build = await backend.createReadyBuild(user, SAMPLE);
  await app.failRequests(PHOTO_PATH_PREFIX);
  await app.launch({ user, path: `/b/${build.id}` });
  await getButton(page, 'Front photo').click();
  await expect(getButton(page, 'Retry').first()).toBeVisible();
  await app.saveScreenshots('build/gallery-error');
  await app.stallRequests(PHOTO_PATH_PREFIX);
  await getButton(page, 'Retry').first().click();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await app.saveScreenshots('build/gallery-loading');
});

test('editor without its build', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user, SAMPLE);
  await app.failRequests(`/builds/${build.id}`);
  await launchMyBuilds(app, user);
  await getButton(page, 'Options for Cement Mixer').click();
  await getButton(page, 'Edit details').click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await app.saveScreenshots('build/edit-error');
  await app.stallRequests(`/builds/${build.id}`);
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('build/edit-loading');
  await backend.sendRequest(user, `DELETE /builds/${build.id}`);
  await app.restoreRequests();
  await expect(page.getByText('Build not found')).toBeVisible();
  await app.saveScreenshots('build/edit-not-found');
});

test('unfinished builds', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'master' });
  const failure = { code: 'photo_too_blurry', angle: 'back' } as const;
  const failedBuild = await backend.createFailedBuild(user, failure, { sample: 'rocket-ride' });
  await backend.setGenerator(user, { mode: 'hold', stage: 'shaping' });
  const processingBuild = await backend.createQueuedBuild(user, SAMPLE);
  const upload = { id: randomUUID(), title: 'Harbour', theme: 'city', angles: ['front', 'back'] };
  await backend.sendRequest(user, 'POST /builds', upload);

  await app.launch({ user, path: `/b/${failedBuild.id}` });
  await expect(getButton(page, 'Retake photos')).toBeVisible();
  await app.saveScreenshots('build/failed');
  await app.restart(`/b/${processingBuild.id}`);
  await expect(page.getByText('Building your model')).toBeVisible();
  await app.saveScreenshots('build/processing');
  await app.restart(`/b/${upload.id}`);
  await expect(getButton(page, 'Delete')).toBeVisible();
  await app.saveScreenshots('build/uploading');
});

test("another builder's build", async ({ app, backend, page }) => {
  const owner = await backend.createUser({
    plan: 'master',
    handle: 'tomek_trucks',
    displayName: 'Tomek',
  });
  const collection = await createCollection(backend, owner, 'Heavy machines', 'public');
  const build = await backend.createReadyBuild(owner, {
    ...SAMPLE,
    collectionId: collection.id,
    isPublished: true,
  });
  await backend.createReadyBuilds(
    owner,
    ['mining-truck', 'convertible', 'rocket-ride'].map((sample) => ({ sample, isPublished: true }))
  );
  await app.launch({ user: await backend.createUser(), path: `/b/${build.id}` });
  await waitForModel(page);
  await getButton(page, 'Heavy machines').hover();
  await page.mouse.wheel(0, 1000);
  await app.saveScreenshots('build/visitor');
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await app.saveScreenshots('build/report');

  const { id } = await backend.createReadyBuild(owner, {
    sample: 'mining-truck',
    title: LONGEST_TEXTS.title,
  });
  const link = await backend.sendRequest<{ url: string }>(owner, `POST /builds/${id}/share-link`);
  await app.restart(new URL(link.url).pathname);
  await waitForModel(page);
  await app.saveScreenshots('build/link-holder');
});

test('hidden build', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user, {
    sample: 'convertible',
    isPublished: true,
    hidden: true,
  });
  await app.launch({ user, path: `/b/${build.id}` });
  await waitForModel(page);
  await app.saveScreenshots('build/hidden');

  await app.launch({
    user: await backend.createUser({ isModerator: true }),
    path: `/b/${build.id}`,
  });
  await waitForModel(page);
  await getButton(page, 'More options').click();
  await app.saveScreenshots('build/moderator');
});

test('unopened build while offline', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await backend.createReadyBuild(user, SAMPLE);
  await launchMyBuilds(app, user);
  await expect(getTile(page, 'Cement Mixer')).toBeVisible();
  await app.setControls({ isOnline: false });
  await getTile(page, 'Cement Mixer').click();
  await expect(page.getByText('Reconnect for the 3D model')).toBeVisible();
  await app.saveScreenshots('build/offline-unopened');
});

test('unavailable build', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user, { sample: 'small-cottage' });
  await app.failRequests(`/builds/${build.id}`);
  await app.launch({ user, path: `/b/${build.id}` });
  await expect(page.getByText("That didn't load")).toBeVisible();
  await app.saveScreenshots('build/error');
  await app.stallRequests(`/builds/${build.id}`);
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('build/loading');

  await app.restoreRequests();
  await app.restart(`/b/${build.id}`);
  await waitForModel(page);
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('build/offline');
  await backend.sendRequest(user, `DELETE /builds/${build.id}`);
  await app.setControls({ isOnline: true });
  await expect(page.getByText('Build not found')).toBeVisible();
  await app.saveScreenshots('build/not-found');
});
