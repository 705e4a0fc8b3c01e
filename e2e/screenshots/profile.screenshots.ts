import { createCommunity } from './createCommunity';
import { LONGEST_TEXTS } from './longestTexts';
import { getSegment, pickAvatar } from '../support/community';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('Own profile, followers and collections', async ({ app, backend, page }) => {
  const { mira } = await createCommunity(backend, 'lind');
  await app.launch({ user: mira });
  await app.openTab('Profile');
  await page.getByRole('button', { name: /Pinned/ }).waitFor();
  await app.saveScreenshots('profile/own');

  await getSegment(page, 'Builds').hover();
  await page.mouse.wheel(0, 600);
  await app.saveScreenshots('profile/own-scrolled');

  await getButton(page, '2 followers').click();
  await page.getByRole('button', { name: /^Following @/ }).waitFor();
  await app.saveScreenshots('profile/followers');

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('profile/followers-offline');
  await app.setControls({ isOnline: true });

  await getButton(page, 'Back').click();
  await getSegment(page, 'Collections').click();
  await app.saveScreenshots('profile/collections');

  await page.getByRole('button', { name: LONGEST_TEXTS.collectionName }).click();
  await page.getByText('No builds yet').waitFor();
  await app.saveScreenshots('collection/empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Share profile').click();
  await getButton(page, 'Share link').hover();
  await app.saveScreenshots('profile/share');
});

test("Another builder's profile", async ({ app, backend, page }) => {
  const { mira, tomek, maximiliane } = await createCommunity(backend, 'mocs');
  await app.launch({ user: mira, path: `/u/${maximiliane.handle}` });
  await page.getByRole('button', { name: LONGEST_TEXTS.title }).waitFor();
  await app.saveScreenshots('profile/longest-text');

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').hover();
  await app.saveScreenshots('profile/menu');

  await getButton(page, 'Block').click();
  await getButton(page, 'Cancel').hover();
  await app.saveScreenshots('profile/block');

  await app.restart(`/u/${tomek.handle}`);
  await page
    .getByRole('button', { name: / pieces$/ })
    .first()
    .waitFor();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('profile/offline');
});

test('Profile without content', async ({ app, backend, page }) => {
  const user = await backend.createUser({
    displayName: 'Noor',
    profileColor: 'yellow',
    bannerPattern: 'plain',
  });
  await app.launch({ user, path: '/u/nobody_here' });
  await page.getByText('Builder not found').waitFor();
  await app.saveScreenshots('profile/not-found');

  await getButton(page, 'Go back').click();
  await app.failRequests('/users');
  await app.openTab('Profile');
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('profile/error');

  await app.stallRequests('/users');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('profile/loading');

  await app.restoreRequests();
  await app.restart();
  await app.openTab('Profile');
  await getButton(page, 'Open My Builds').waitFor();
  await app.saveScreenshots('profile/empty');

  await getSegment(page, 'Collections').click();
  await page.getByText('No public collections').waitFor();
  await app.saveScreenshots('profile/collections-empty');

  await getButton(page, '0 following').click();
  await page.getByText('Not following anyone').waitFor();
  await app.saveScreenshots('profile/following-empty');

  await app.failRequests('/users');
  await getSegment(page, 'Followers').click();
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('profile/followers-error');

  await app.stallRequests('/users');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('profile/followers-loading');
});

test('Public collection', async ({ app, backend, page }) => {
  const { mira, tomek, collection } = await createCommunity(backend, 'sets');
  const path = `/c/${collection.id}`;
  await app.failRequests('/collections/');
  await app.launch({ user: tomek, path });
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('collection/error');

  await app.stallRequests('/collections/');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('collection/loading');

  await app.restoreRequests();
  await app.restart(path);
  await page
    .getByRole('button', { name: / pieces$/ })
    .first()
    .waitFor();
  await app.saveScreenshots('collection/default');

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('collection/offline');
  await app.setControls({ isOnline: true });

  await backend.sendRequest(mira, `PATCH /collections/${collection.id}`, { visibility: 'private' });
  await app.restart(path);
  await page.getByText('Collection not found').waitFor();
  await app.saveScreenshots('collection/not-found');
});

test('Profile editor', async ({ app, backend, page }) => {
  const { mira, tomek } = await createCommunity(backend, 'city');
  await app.launch({ user: mira, path: `/u/${mira.handle}` });
  await getButton(page, 'Edit profile').click();
  await app.saveScreenshots('profile-editor/default');

  await getButton(page, 'Pinned builds, 1').click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await app.saveScreenshots('profile-editor/pinned-builds');

  await getButton(page, 'Done').click();
  await getButton(page, 'Favourite themes, 3').click();
  await getButton(page, 'Done').hover();
  await app.saveScreenshots('profile-editor/favorite-themes');

  await getButton(page, 'Done').click();
  await pickAvatar(page);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await getSegment(page, 'Wall').click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(tomek.handle);
  await page.getByText('That handle is taken').waitFor();
  await app.saveScreenshots('profile-editor/handle-taken');

  await page.getByRole('textbox', { name: 'Handle' }).fill('mira_rebuilds');
  await page.getByText('is available').waitFor();
  await app.failRequests('/me/');
  await getButton(page, 'Save').click();
  await page.getByText('Not saved.').waitFor();
  await app.saveScreenshots('profile-editor/save-failed');

  await page.getByRole('textbox', { name: 'Display name' }).fill(LONGEST_TEXTS.displayName);
  await page.getByRole('textbox', { name: 'Bio' }).fill(LONGEST_TEXTS.bio);
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('profile-editor/offline');

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').hover();
  await app.saveScreenshots('profile-editor/discard');
});

test('Profile editor without published builds', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await app.launch({ user, path: `/u/${user.handle}` });
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Pinned builds, None').click();
  await page.getByText('Nothing to pin yet.').waitFor();
  await app.saveScreenshots('profile-editor/pinned-builds-empty');
});

test('Profile setup', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser({ hasProfile: false }) });
  await app.saveScreenshots('profile-setup/default');

  await getButton(page, 'Save and explore').click();
  await page.getByRole('alert').first().waitFor();
  await app.saveScreenshots('profile-setup/invalid');

  await page.getByRole('textbox', { name: 'Display name' }).fill(LONGEST_TEXTS.displayName);
  await page.getByRole('textbox', { name: 'Handle' }).fill('maximiliane_machines');
  await page.getByRole('textbox', { name: 'Bio' }).fill(LONGEST_TEXTS.bio);
  await app.setControls({ isOnline: false });
  await page.getByText('Checking…').waitFor({ state: 'hidden' });
  await app.saveScreenshots('profile-setup/offline');
});
