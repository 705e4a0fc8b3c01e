import { disableLongToastTimeout } from './disableLongToastTimeout';
import { LONGEST_TEXTS } from './longestTexts';
import type { Backend, TestUser } from '../support/Backend';
import { expect, test } from '../support/fixtures';
import { createCollection, getTile, launchMyBuilds } from '../support/library';
import { getButton } from '../support/locators';
import { openViewer, waitForModel } from '../support/viewer';

const { collectionName, description, displayName, setNumber, title } = LONGEST_TEXTS;

/** `handle` has the maximum length and is unique to the test. */
async function createOwner(backend: Backend, handle: string): Promise<TestUser> {
  const user = await backend.createUser({ plan: 'master', handle, displayName });
  const collection = await createCollection(backend, user, collectionName);
  await backend.createReadyBuild(user, {
    sample: 'mining-truck',
    title,
    description,
    setNumber,
    theme: 'architecture',
    pieceCount: 100_000,
    collectionId: collection.id,
  });
  return user;
}

test('build with the longest texts', async ({ app, backend, page }) => {
  await launchMyBuilds(app, await createOwner(backend, 'maximiliane_mountain'));
  await getTile(page, title).click();
  await waitForModel(page);
  await app.saveScreenshots('longest-text/build');
  await openViewer(page);
  await app.saveScreenshots('longest-text/viewer');
  await getButton(page, 'Close').click();

  await getButton(page, collectionName).scrollIntoViewIfNeeded();
  await app.saveScreenshots('longest-text/build-scrolled');
  await getButton(page, 'More options').click();
  await app.saveScreenshots('longest-text/build-menu');
  await getButton(page, 'Edit details').click();
  await app.saveScreenshots('longest-text/build-edit');
});

test('My Builds with the longest texts', async ({ app, backend, page }) => {
  const user = await createOwner(backend, 'maximiliane_railways');
  const failure = { code: 'different_builds', angle: 'front' } as const;
  await backend.createFailedBuild(user, failure, { sample: 'mining-truck', title });
  await launchMyBuilds(app, user);
  await expect(getTile(page, `${title}, Ready`)).toBeVisible();
  await app.saveScreenshots('longest-text/library');
  await getTile(page, `${title}, Failed`).click();
  await expect(getButton(page, 'Retake photos')).toBeVisible();
  await app.saveScreenshots('longest-text/build-failed');
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: collectionName }).click();
  await app.saveScreenshots('longest-text/collection');
  await app.setControls({ isOnline: false });
  await getTile(page, title).click();
  await expect(page.getByText('Reconnect for the 3D model')).toBeVisible();
  await app.saveScreenshots('longest-text/build-offline');
});

test('completion banner with the longest title', async ({ app, backend, page }) => {
  const user = await backend.createUser({ generator: { mode: 'hold' } });
  await backend.createQueuedBuild(user, { title });
  await disableLongToastTimeout(page);
  await launchMyBuilds(app, user);
  await expect(getTile(page, `${title}, Processing`)).toBeVisible();
  await backend.setGenerator(user, { mode: 'fake' });
  await expect(page.getByText(`${title} is ready`)).toBeVisible();
  await app.saveScreenshots('longest-text/banner');
});
