import { disableLongToastTimeout } from './disableLongToastTimeout';
import type { Backend, TestUser } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { createCollection, getTile, launchMyBuilds } from '../support/library';
import { getButton } from '../support/locators';

async function createCollector(backend: Backend): Promise<TestUser> {
  const user = await backend.createUser({ plan: 'master' });
  const shelf = await createCollection(backend, user, 'Living room shelf');
  const vehicles = await createCollection(backend, user, 'Vehicles', 'public');
  const builds = [
    { sample: 'small-cottage', collectionId: shelf.id, isPublished: true },
    { sample: 'mining-truck', collectionId: vehicles.id },
    { sample: 'cherry-bonsai', collectionId: shelf.id },
    { sample: 'convertible', collectionId: vehicles.id, isPublished: true, hidden: true },
    { sample: 'arc-de-triomphe', collectionId: shelf.id },
    { sample: 'rainbow-house' },
  ];
  await backend.createReadyBuilds(
    user,
    builds.map((build, index) => ({ ...build, createdAt: `2026-12-${20 - index}T12:00:00Z` }))
  );
  return user;
}

test('My Builds', async ({ app, backend, page }) => {
  const user = await createCollector(backend);
  await backend.createFailedBuild(
    user,
    { code: 'photo_too_blurry', angle: 'back' },
    { sample: 'rocket-ride' }
  );
  await backend.setGenerator(user, { mode: 'hold', stage: 'shaping' });
  await backend.createQueuedBuild(user, { sample: 'cement-mixer' });
  await launchMyBuilds(app, user);
  await expect(getTile(page, '.*, Processing')).toBeVisible();
  await app.saveScreenshots('library/grid');

  await page.getByRole('button', { name: /^Options for .*Rocket/ }).click();
  await app.saveScreenshots('library/menu');
  await getButton(page, 'Select').click();
  await getTile(page, '.*, Processing').click();
  await getTile(page, 'Small Cottage').click();
  await app.saveScreenshots('library/selection');
  await getButton(page, 'Delete').click();
  await app.saveScreenshots('library/delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Move').click();
  await app.saveScreenshots('library/move');
});

test('search, sort and offline', async ({ app, backend, page }) => {
  await launchMyBuilds(app, await createCollector(backend));
  await getButton(page, 'Search and filter').click();
  await page.getByRole('searchbox').fill('c');
  await app.saveScreenshots('library/search');
  await page.getByRole('searchbox').fill('zeppelin');
  await app.saveScreenshots('library/no-matches');
  await getButton(page, 'Cancel').click();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('library/offline');
  await getButton(page, 'Sort by, Newest').click();
  await app.saveScreenshots('library/sort');
});

test('collections', async ({ app, backend, page }) => {
  await launchMyBuilds(app, await createCollector(backend));
  await page.getByRole('button', { name: /^Living room shelf/ }).click();
  await app.saveScreenshots('library/collection');
  await getButton(page, 'Edit collection').click();
  await app.saveScreenshots('library/collection-editor');
  await getButton(page, 'Delete collection').click();
  await app.saveScreenshots('library/collection-delete');
  await getButton(page, 'Cancel').click();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('library/collection-editor-offline');
  await app.setControls({ isOnline: true });
  await getButton(page, 'Close').click();

  await getButton(page, 'New collection').click();
  await getButton(page, 'Save').click();
  await app.saveScreenshots('library/collection-new');
  await page.getByRole('textbox').fill('Everything we built in the summer break');
  await page.getByRole('radio', { name: 'Public' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Hide message').click();
  await app.saveScreenshots('library/collection-empty');
  await getButton(page, 'Add builds').click();
  await getTile(page, 'Mining Truck').click();
  await app.saveScreenshots('library/collection-add');
});

test('collection editor without its collection', async ({ app, backend, page }) => {
  const listPattern = /^\/collections$/;
  const user = await backend.createUser();
  const collection = await createCollection(backend, user, 'Vehicles', 'public');
  await app.failRequests(listPattern);
  await app.launch({ user, path: `/c/${collection.id}` });
  await getButton(page, 'Edit collection').click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await app.saveScreenshots('library/collection-editor-error');
  await app.stallRequests(listPattern);
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('library/collection-editor-loading');
  await backend.sendRequest(user, `DELETE /collections/${collection.id}`);
  await app.restoreRequests();
  await expect(getButton(page, 'Go back')).toBeVisible();
  await app.saveScreenshots('library/collection-editor-not-found');
});

test('My Builds without builds', async ({ app, backend, page }) => {
  await app.failRequests('/builds');
  await launchMyBuilds(app, await backend.createUser());
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshots('library/error');
  await app.stallRequests('/builds');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('library/loading');
  await app.restoreRequests();
  await app.restart();
  await app.openTab('My Builds');
  await expect(getButton(page, 'Capture a build')).toBeVisible();
  await app.saveScreenshots('library/empty');
});

test('completion banner', async ({ app, backend, page }) => {
  const user = await createCollector(backend);
  await backend.setGenerator(user, { mode: 'hold' });
  await backend.createQueuedBuild(user, { title: 'Red Brick' });
  await disableLongToastTimeout(page);
  await launchMyBuilds(app, user);
  await expect(getTile(page, 'Red Brick, Processing')).toBeVisible();
  await backend.setGenerator(user, { mode: 'fake' });
  await expect(page.getByText('Red Brick is ready')).toBeVisible();
  await expect(getTile(page, 'Red Brick, Ready')).toBeVisible();
  await app.saveScreenshots('library/banner');
});
