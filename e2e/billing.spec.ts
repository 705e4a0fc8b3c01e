import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { getPaywallHeading, launchSettings, openSettings } from './support/settings';

test('a purchase returns to the build with export unlocked, and its expiry locks it again', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user);
  await app.launch({ user, path: `/b/${build.id}` });

  await getButton(page, 'Export GLB, locked').click();
  await getButton(page, 'Subscribe').click();

  await expect(getPaywallHeading(page)).toBeHidden();
  await getButton(page, 'Export GLB').click();
  await expect(app.getShareSheet()).toContainText('.glb');

  await app.setControls({ storeSubscription: null });
  await backend.updateUser(user, { planExpiresAt: '2020-01-01T00:00:00.000Z' });
  await app.restart(`/b/${build.id}`);

  await expect(getButton(page, 'Export GLB, locked')).toBeVisible();
  await expect(getButton(page, 'View in AR, locked')).toBeVisible();
  await expect(getButton(page, 'Open viewer')).toBeVisible();
});

test('a paid purchase whose submission failed becomes the plan at the next launch', async ({
  app,
  backend,
  page,
}) => {
  await launchSettings(app, { user: await backend.createUser() });
  await app.failRequests('/billing/purchases');
  await getButton(page, 'See plans').click();
  await page.getByRole('radio', { name: /^Master/ }).click();
  await getButton(page, 'Subscribe').click();
  await expect(page.getByText('Your payment is safe.')).toBeVisible();
  await app.restoreRequests();

  await app.restart();

  await openSettings(app);
  await expect(page.getByRole('heading', { name: 'Master plan' })).toBeVisible();
});
