import type { Collection } from '~/store/api';

import { prepareBuild } from './support/capture';
import { getFeedCard, getSegment } from './support/community';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

test('acceptance 8: a build published in a private collection is in Explore, and the collection is not on the profile', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.createUser();
  const [privateCollection] = await Promise.all(
    [
      { name: 'Secret shelf', visibility: 'private' },
      { name: 'Open shelf', visibility: 'public' },
    ].map((values) => backend.sendRequest<Collection>(owner, 'POST /collections', values))
  );
  const build = await backend.createReadyBuild(owner, {
    title: 'Dragon Temple',
    theme: 'ninjago',
    collectionId: privateCollection?.id,
  });
  await app.launch({ user: owner, path: `/b/${build.id}` });

  await getButton(page, 'Publish').click();
  await getButton(page.getByRole('dialog', { name: 'Publish this build?' }), 'Publish').click();
  await expect(page.getByText('Published to Explore')).toBeVisible();

  await app.launch({ user: await backend.createUser() });
  // The chip keeps the builds of parallel tests from pushing this one out of the rendered rows.
  await getButton(page, 'Ninjago').click();
  await expect(getFeedCard(page, 'Dragon Temple')).toBeVisible();
  await page.getByRole('link', { name: `@${owner.handle}` }).click();
  await getSegment(page, 'Collections').click();
  await expect(getButton(page, 'Open shelf, 0 builds')).toBeVisible();
  await expect(page.getByText('Secret shelf')).toHaveCount(0);
});

test('acceptance 9: a search with the Technic chip lists only matching Technic builds', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.createUser({ handle: 'gear_maker', displayName: 'Gear Maker' });
  await backend.createReadyBuilds(owner, [
    { title: 'Mobile Crane', theme: 'technic', isPublished: true },
    { title: 'Rally Car', theme: 'technic', isPublished: true },
    { title: 'Tech Lab', theme: 'city', isPublished: true },
    { title: 'Harbour Crane', theme: 'city', isPublished: true },
  ]);
  const getResultTitles = async () => {
    const tiles = page.getByRole('button', { name: /, @gear_maker$/ });
    const labels = await tiles.evaluateAll((elements) => elements.map((tile) => tile.ariaLabel));
    return labels.map((label) => label?.replace(', @gear_maker', '')).sort();
  };
  await app.launch({ user: await backend.createUser() });
  await app.openTab('Search');

  await page.getByRole('searchbox').fill('tech');
  await expect.poll(getResultTitles).toEqual(['Mobile Crane', 'Rally Car', 'Tech Lab']);

  await getButton(page, 'Technic').click();
  await expect.poll(getResultTitles).toEqual(['Mobile Crane', 'Rally Car']);

  await page.getByRole('searchbox').fill('crane');
  await expect.poll(getResultTitles).toEqual(['Mobile Crane']);

  await page.getByRole('searchbox').fill('@Gear_M');
  await expect.poll(getResultTitles).toEqual(['Mobile Crane', 'Rally Car']);
});

test('acceptance 10: offline, Generate is disabled and Explore shows the cached feed under a banner', async ({
  app,
  backend,
  page,
}) => {
  await backend.createReadyBuild(await backend.createUser(), { isPublished: true });
  await app.launch({ user: await backend.createUser() });
  const firstCardLabel = await getFeedCard(page).first().getAttribute('aria-label');
  await prepareBuild(app, 'Offline Cottage');
  await expect(getButton(page, 'Generate')).toBeEnabled();

  await app.setControls({ isOnline: false });

  await expect(getButton(page, 'Generate')).toBeDisabled();
  await app.restart();
  await expect(page.getByText("You're offline. Showing what was saved.")).toBeVisible();
  await expect(getFeedCard(page).first()).toHaveAccessibleName(String(firstCardLabel));
});

test('pages through Explore and returns to the top on a second tab press', async ({
  app,
  backend,
  page,
}) => {
  const [owner, viewer] = await Promise.all([backend.createUser(), backend.createUser()]);
  await backend.sendRequest(viewer, 'POST /follows', { userId: owner.id });
  await backend.createReadyBuilds(
    owner,
    Array.from({ length: 22 }, (_, index) => ({
      title: `Tower ${index + 1}`,
      isPublished: true,
      publishedAt: new Date(Date.UTC(2020, 0, index + 1)).toISOString(),
    }))
  );
  await app.launch({ user: viewer });
  await getSegment(page, 'Following').click();
  await getFeedCard(page, 'Tower 22').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 8000);
    await expect(getFeedCard(page, 'Tower 1')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await app.openTab('Explore');

  await expect(getFeedCard(page, 'Tower 22')).toBeInViewport();
});
