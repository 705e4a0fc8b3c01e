import type { Account, Profile } from '~/store/api';

import { getFeedCard, getSegment, pickAvatar } from './support/community';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSignInPage } from './support/signIn';

test('creates an account, sets up its profile and opens Explore', async ({ app, page }) => {
  await app.launch();
  const popup = await openSignInPage(page);
  await popup.getByRole('link', { name: 'Create account' }).click();
  await popup.getByRole('heading', { name: 'Create your account' }).waitFor();
  await popup.getByLabel('Email').fill('nadia@brickorbit.example');
  await popup.getByLabel('Password', { exact: true }).fill('eight red bricks');
  await getButton(popup, 'Create account').click();

  await page.getByRole('textbox', { name: 'Display name' }).fill('Nadia Okafor');
  await page.getByRole('textbox', { name: 'Handle' }).fill(' @Nadia_Builds ');
  await expect(page.getByText('@nadia_builds is available.')).toBeVisible();
  await getButton(page, 'Save and explore').click();

  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
  await app.openTab('Profile');
  await expect(page.getByText('@nadia_builds', { exact: true })).toBeVisible();
});

test('saves an edited profile with its avatar and shows it', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const pinnedBuild = await backend.createReadyBuild(user, {
    title: 'Old Mill',
    isPublished: true,
  });
  await app.launch({ user, path: `/u/${user.handle}` });
  await getButton(page, 'Edit profile').click();

  await pickAvatar(page);
  await page.getByRole('radio', { name: 'Teal' }).click();
  await getSegment(page, 'Wall').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Oskar Berg');
  await page.getByRole('textbox', { name: 'Handle' }).fill('oskar_mills');
  await page.getByRole('textbox', { name: 'Bio' }).fill('Mills and bridges.');
  await getButton(page, 'Favourite themes, None').click();
  await page.getByRole('checkbox', { name: 'Ideas' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Pinned builds, None').click();
  await page.getByRole('checkbox', { name: 'Old Mill' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Oskar Berg' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Old Mill, Pinned/ })).toBeVisible();
  const { profile } = await backend.sendRequest<Account>(user, 'GET /me');
  expect(profile).toMatchObject({
    handle: 'oskar_mills',
    bio: 'Mills and bridges.',
    profileColor: 'teal',
    bannerPattern: 'wall',
    favoriteThemes: ['ideas'],
    pinnedBuildIds: [pinnedBuild.id],
  });
  const avatar = page.locator(`img[src="${profile?.avatarUrl}"]`).filter({ visible: true });
  await expect(avatar).not.toHaveJSProperty('naturalWidth', 0);
});

test("lists a builder's builds under Following after a follow", async ({ app, backend, page }) => {
  const builder = await backend.createUser();
  await backend.createReadyBuild(builder, { title: 'Canal Boat', isPublished: true });
  await app.launch({ user: await backend.createUser(), path: `/u/${builder.handle}` });

  await getButton(page, `Follow @${builder.handle}`).click();

  await expect(getButton(page, '1 follower')).toBeVisible();
  await getButton(page, 'Back').click();
  await getSegment(page, 'Following').click();
  await expect(getFeedCard(page)).toHaveText([/Canal Boat/]);
});

test('ends the follow and hides the profile after a block', async ({ app, backend, page }) => {
  const [builder, user] = await Promise.all([backend.createUser(), backend.createUser()]);
  await backend.sendRequest(user, 'POST /follows', { userId: builder.id });
  await app.launch({ user, path: `/u/${builder.handle}` });

  await getButton(page, 'More options').click();
  await getButton(page, 'Block').click();
  await getButton(page.getByRole('dialog', { name: 'Block this builder?' }), 'Block').click();

  await expect(page.getByRole('tab', { name: 'Explore', selected: true })).toBeVisible();
  const ownProfile = await backend.sendRequest<Profile>(user, `GET /users/${user.handle}`);
  expect(ownProfile.followingCount).toBe(0);
  await app.restart(`/u/${builder.handle}`);
  await expect(page.getByRole('heading', { name: 'Builder not found' })).toBeVisible();
});
