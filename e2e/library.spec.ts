import type { Account } from '~/store/api';

import { expect, test } from './support/fixtures';
import { getTile, launchMyBuilds } from './support/library';
import { getButton } from './support/locators';
import { dragFingers } from './support/touch';
import { openViewer, waitForModel } from './support/viewer';

const LONG_PRESS = { delay: 900 };

test('acceptance 5: a job that fails twice shows its reason, costs nothing and has one retry', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({
    plan: 'builder',
    modelsUsed: 6,
    generator: { mode: 'fail' },
  });
  await backend.createQueuedBuild(user, { title: 'Castle' });
  await launchMyBuilds(app, user);
  const failedTile = getTile(page, "Castle, Failed, We couldn't build the model");
  await expect(failedTile).toBeVisible();

  await backend.setGenerator(user, { mode: 'hold' });
  await failedTile.click(LONG_PRESS);
  await getButton(page, 'Retry').click();
  await getTile(page, 'Castle, Processing').click();
  await backend.setGenerator(user, { mode: 'fail' });

  await expect(page.getByText("You've used the free retry.")).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'Retake photos')).toBeVisible();
  await expect(getButton(page, 'Retry')).toBeHidden();
  const { quota } = await backend.sendRequest<Account>(user, 'GET /me');
  expect(quota.remaining).toBe(2);
});

test('builds moved into a new collection return to Unsorted when it is deleted', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  await backend.createReadyBuilds(user, [
    { title: 'Crane' },
    { title: 'Lorry' },
    { title: 'Tulip' },
  ]);
  await launchMyBuilds(app, user);

  await getButton(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Vehicles ');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add builds').click();
  await getTile(page, 'Crane').click();
  await getTile(page, 'Lorry').click();
  await getButton(page, 'Add to Vehicles').click();

  await expect(getButton(page, 'Vehicles, Private, 2 builds')).toBeVisible();
  await expect(getButton(page, 'Unsorted, 1 build')).toBeVisible();
  await expect(getTile(page, 'Tulip')).toBeHidden();

  await getButton(page, 'Edit collection').click();
  await expect(page.getByText('Its 2 builds move to Unsorted.')).toBeVisible();
  await getButton(page, 'Delete collection').click();
  await getButton(page.getByRole('dialog'), 'Delete collection').click();

  await expect(getButton(page, 'Unsorted, 3 builds')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Vehicles/ })).toBeHidden();
});

test('a library of 200 builds scrolls, sorts and searches across all its pages', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  await backend.createReadyBuilds(
    user,
    Array.from({ length: 200 }, (_, index) => ({
      title: index === 0 ? 'Café Corner' : `Model ${index}`,
      theme: index % 4 === 0 ? 'technic' : 'city',
      pieceCount: 1000 - index,
      createdAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
    }))
  );
  await launchMyBuilds(app, user);
  await expect(page.getByText('200 builds · 180,100 pieces')).toBeVisible();

  await getTile(page, 'Model 199').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getTile(page, 'Café Corner')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await app.openTab('My Builds');
  await getButton(page, 'Sort by, Newest').click();
  await page.getByRole('radio', { name: 'Most pieces' }).click();
  await expect(getTile(page, 'Model 1')).toBeInViewport();

  await getButton(page, 'Search and filter').click();
  await getButton(page, 'Technic').click();
  await expect(page.getByText('50 builds · 45,100 pieces')).toBeVisible();
  await page.getByRole('searchbox').fill('CAFE cor');
  await expect(page.getByText('1 build · 1,000 pieces')).toBeVisible();
  await expect(getTile(page, 'Café Corner')).toBeInViewport();
});

test('the library and a viewed model open after an offline cold start', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  await backend.createReadyBuilds(user, [{ title: 'Viewed' }, { title: 'Unopened' }]);
  await launchMyBuilds(app, user);
  await getTile(page, 'Viewed').click();
  await waitForModel(page);

  await app.setControls({ isOnline: false });
  await app.restart();
  await app.openTab('My Builds');

  await expect(getTile(page, 'Unopened, Ready')).toBeVisible();
  await getTile(page, 'Viewed, Ready').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await openViewer(page);
});

test('a model that finished while the app was closed is announced once', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser({ generator: { mode: 'hold' } });
  const { id } = await backend.createQueuedBuild(user, { title: 'Lighthouse' });
  const banner = page.getByRole('alert').filter({ hasText: 'Lighthouse is ready' });
  await launchMyBuilds(app, user);
  await expect(getTile(page, 'Lighthouse, Processing')).toBeVisible();

  await page.goto('/blank.html');
  await backend.setGenerator(user, { mode: 'fake' });
  await backend.waitForStatus(user, id, 'ready');
  await app.restart();

  await getButton(banner, 'View').click();
  await expect(getButton(page, 'Open viewer')).toBeVisible();

  await app.restart();
  await app.openTab('My Builds');
  await expect(getTile(page, 'Lighthouse, Ready')).toBeVisible();
  // `toBeHidden` would wait for a repeated banner to time out.
  expect(await banner.count()).toBe(0);
});

test('the photo gallery opens on the pressed photo and pages on a drag', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  const build = await backend.createFailedBuild(user, { code: 'photo_too_blurry', angle: 'back' });
  await app.launch({ user, path: `/b/${build.id}` });
  await getButton(page, 'Back photo, needs retaking').click();
  await expect(page.getByText('Back · 2 of 2')).toBeVisible();

  await dragFingers(page, { from: [30, 400], to: [370, 400] });

  await expect(page.getByText('Front · 1 of 2')).toBeVisible();
});
