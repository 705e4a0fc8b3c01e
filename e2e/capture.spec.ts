import type { Account, OwnBuildPage } from '~/store/api';

import {
  fillBuildDetails,
  getSamplePhotoPath,
  getSlots,
  pickPhotos,
  prepareBuild,
  takeSamplePhotos,
} from './support/capture';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openViewer } from './support/viewer';

test('acceptance 1: a new free user sees two photo slots and "3 left"', async ({
  app,
  backend,
  page,
}) => {
  await app.launch({ user: await backend.createUser() });

  await app.openTab('Capture');

  await expect(getSlots(page)).toHaveCount(2);
  await expect(page.getByText('3 left', { exact: true })).toBeVisible();
});

test('acceptance 2: Generate at zero quota opens the Paywall, and the draft survives the purchase', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ modelsUsed: 3, generator: { mode: 'hold' } });
  await app.launch({ user });
  await prepareBuild(app, 'Fourth Cottage');

  await getButton(page, 'Generate').click();

  const subscribeButton = page.getByRole('button', { name: /^Subscribe/ });
  await expect(subscribeButton).toBeVisible();
  expect((await backend.sendRequest<OwnBuildPage>(user, 'GET /builds')).items).toEqual([]);

  await subscribeButton.click();
  await getButton(page, 'Generate').click();

  await expect(page.getByRole('button', { name: /^Fourth Cottage, Processing/ })).toBeVisible();
});

test('acceptance 3: a Builder-plan user has no fourth slot after adding three photos', async ({
  app,
  backend,
  page,
}) => {
  await app.launch({ user: await backend.createUser({ plan: 'builder' }) });
  await app.openTab('Capture');

  await takeSamplePhotos(page, 3);

  await expect(page.getByRole('button', { name: /photo, added$/ })).toHaveCount(3);
  await expect(getSlots(page)).toHaveCount(3);
});

test('acceptance 4: a build goes from processing to ready, and the viewer loads its model', async ({
  app,
  backend,
  page,
}) => {
  await app.launch({ user: await backend.createUser({ generator: { mode: 'real' } }) });
  await prepareBuild(app, 'Real Cottage');

  await getButton(page, 'Generate').click();

  await expect(page.getByRole('button', { name: /^Real Cottage, Processing/ })).toBeVisible();
  // No action timeout: the reconstruction takes as long as the machine needs.
  await page.getByRole('button', { name: /^Real Cottage, Ready/ }).click({ timeout: 0 });
  await openViewer(page);
  await expect(page.getByRole('img', { name: '3D model of Real Cottage' })).toBeVisible();
});

test('resumes in the middle of a photo after a cold start, and charges once', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ generator: { mode: 'hold' } });
  await app.launch({ user });
  await app.openTab('Capture');
  await pickPhotos(
    page,
    'Front',
    ['front', 'back'].map((angle) => getSamplePhotoPath('cherry-bonsai', angle))
  );
  await fillBuildDetails(page, 'Interrupted Bonsai');
  await page.route(/\/photos\?.*offset=65536/, (route) => route.abort());
  await getButton(page, 'Generate').click();
  await expect(page.getByRole('button', { name: /^Interrupted Bonsai, Paused/ })).toBeVisible();
  await page.goto('/blank.html');
  await app.restoreRequests();

  const chunkRequest = page.waitForRequest(/\/photos\?/, { timeout: 0 });
  await app.restart();

  expect((await chunkRequest).url()).toMatch(/angle=front&.*offset=65536&/);
  await app.openTab('My Builds');
  await expect(page.getByRole('button', { name: /^Interrupted Bonsai, Processing/ })).toBeVisible();
  expect((await backend.sendRequest<Account>(user, 'GET /me')).quota.remaining).toBe(2);
});
