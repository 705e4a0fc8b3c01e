import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { signInWithPassword } from './support/signIn';

const getExploreTab = (page: Page) => page.getByRole('tab', { name: 'Explore', selected: true });

test("signs in through the server's OpenID pages", async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await app.launch();

  await signInWithPassword(page, user);

  await expect(getExploreTab(page)).toBeVisible();
});

test('opens a link above the tabs after the sign-in that it required', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user);
  await app.launch({ path: `/b/${build.id}` });

  await signInWithPassword(page, user);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getExploreTab(page)).toBeVisible();
});

test('opens the saved session after an offline cold start', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser() });
  await app.setControls({ isOnline: false });

  await app.restart();

  await expect(getExploreTab(page)).toBeVisible();
});

test('signs out with a message when the session was revoked', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await app.launch({ user });
  await expect(getExploreTab(page)).toBeVisible();
  await backend.sendRequest(null, 'POST /auth/sign-out', { refreshToken: user.refreshToken });

  await app.restart();

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});
