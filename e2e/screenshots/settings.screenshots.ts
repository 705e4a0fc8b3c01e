import { LONGEST_TEXTS } from './longestTexts';
import { AppDriver } from '../support/AppDriver';
import { takeSamplePhotos } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { launchSettings, openSettings } from '../support/settings';

test('Settings on Free, with a draft', async ({ app, backend, page }) => {
  await app.launch({ user: await backend.createUser({ modelsUsed: 1 }) });
  await app.openTab('Capture');
  await takeSamplePhotos(page, 2);
  await openSettings(app);
  await app.saveScreenshots('settings/plan-free');

  await getButton(page, 'Sign out').click();
  await app.saveScreenshots('settings/sign-out-drafts');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete account').click();
  await app.saveScreenshots('settings/delete-free');
  await page.getByRole('switch').click();
  await getButton(page, 'Delete account').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await app.saveScreenshots('sign-in/account-deleted');
});

test('Settings on Builder, and its pages', async ({ app, backend, page }) => {
  const user = await backend.createUser({ plan: 'builder', modelsUsed: 6 });
  await launchSettings(app, { user });
  await getButton(page, 'Delete account').click();
  await page.getByRole('switch').click();
  await app.saveScreenshots('settings/delete-subscriber');
  await getButton(page, 'Cancel').click();

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('settings/plan-builder-offline');
  await getButton(page, 'About, terms and privacy').click();
  await app.saveScreenshots('settings/about');
  await getButton(page, 'Open-source licences').click();
  await app.saveScreenshots('settings/licenses');
  await getButton(page, '@babel/runtime').click();
  await app.saveScreenshots('settings/license');
});

test('Blocked builders', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const blockedUsers = [
    await backend.createUser({ displayName: 'Brick Deals Daily', profileColor: 'orange' }),
    await backend.createUser({
      handle: 'maximiliane_workshop',
      displayName: LONGEST_TEXTS.displayName,
      profileColor: 'teal',
    }),
  ] as const;
  for (const { id } of blockedUsers) {
    await backend.sendRequest(user, 'POST /blocks', { userId: id });
  }
  await launchSettings(app, { user });

  await app.failRequests('/blocks');
  await getButton(page, 'Blocked builders').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshots('settings/blocked-error');
  await app.stallRequests('/blocks');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('settings/blocked-loading');
  await app.restoreRequests();
  await expect(page.getByText('Brick Deals Daily')).toBeVisible();
  await app.saveScreenshots('settings/blocked');
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('settings/blocked-offline');
  await app.setControls({ isOnline: true });

  await getButton(page, `Unblock @${blockedUsers[1].handle}`).click();
  await app.saveScreenshots('settings/unblock');
  await getButton(page, 'Unblock').click();
  await getButton(page, `Unblock @${blockedUsers[0].handle}`).click();
  await getButton(page, 'Unblock').click();
  await expect(getButton(page, 'Go back')).toBeVisible();
  await app.saveScreenshots('settings/blocked-empty');
});

// The `app` fixture would fail this test for the error that it provokes.
test('Crash screen', async ({ apiUrl, backend, page }) => {
  const app = new AppDriver(page, apiUrl);
  await launchSettings(app, { user: await backend.createUser() });
  await page.route(`${apiUrl}/blocks`, (route) => route.fulfill({ json: { items: [null] } }));
  await getButton(page, 'Blocked builders').click();
  await expect(getButton(page, 'Restart')).toBeVisible();
  // In a browser the unmounted navigator leaves the body at the last viewport's height.
  await page.addStyleTag({ content: 'body { height: 100% !important; }' });
  await app.saveScreenshots('settings/crash');

  await getButton(page, 'Restart').click();
  await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
});
