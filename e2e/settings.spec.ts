import { getFeedCard, getSegment } from './support/community';
import { expect, test } from './support/fixtures';
import { getTile, launchMyBuilds } from './support/library';
import { getButton } from './support/locators';
import { launchSettings, openModerationQueue } from './support/settings';

test('acceptance 11: a build that a moderator hides leaves the feed, and its owner sees Hidden', async ({
  app,
  backend,
  page,
}) => {
  const owner = await backend.createUser();
  const reporter = await backend.createUser();
  await backend.createReadyBuild(owner, { title: 'Unreported Tower', isPublished: true });
  await backend.createReadyBuild(owner, { title: 'Reported Tower', isPublished: true });
  // Unlike the feed of everyone, the Following feed has no builds of concurrent tests.
  await backend.sendRequest(reporter, 'POST /follows', { userId: owner.id });
  await app.launch({ user: reporter });
  await getSegment(page, 'Following').click();
  await getFeedCard(page, 'Reported Tower').click();
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), 'Report').click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await launchSettings(app, { user: await backend.createUser({ isModerator: true }) });
  await openModerationQueue(page);
  await getButton(page, 'Hide build, Reported Tower').click();
  await getButton(page, 'Hide build').click();
  await expect(page.getByText('Build hidden')).toBeVisible();

  await app.launch({ user: reporter });
  await getSegment(page, 'Following').click();
  await expect(getFeedCard(page)).toHaveCount(1);
  await expect(getFeedCard(page, 'Unreported Tower')).toBeVisible();
  await launchMyBuilds(app, owner);
  await expect(getTile(page, 'Reported Tower').getByText('Hidden', { exact: true })).toBeVisible();
});

test('acceptance 12: deleting the account signs out, and others get "not found" for the profile', async ({
  app,
  backend,
  page,
}) => {
  const user = await backend.createUser();
  await launchSettings(app, { user });

  await getButton(page, 'Delete account').click();
  await page.getByRole('switch', { name: "I know this can't be undone" }).click();
  await getButton(page.getByRole('dialog'), 'Delete account').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Sign-in failed, try again')).toBeHidden();
  await app.launch({ user: await backend.createUser(), path: `/u/${user.handle}` });
  await expect(page.getByRole('heading', { name: 'Builder not found' })).toBeVisible();
});
