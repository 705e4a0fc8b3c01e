import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('Sign-in', async ({ app }) => {
  await app.launch();
  await app.saveScreenshots('sign-in/default');

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('sign-in/offline');
});

test('Sign-in after a failure', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await app.launch({ user: { ...user, refreshToken: 'unknown' } });
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await app.saveScreenshots('sign-in/failed');
});

test('Sign-in after a deletion on another phone', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  await backend.sendRequest(user, 'DELETE /me');
  await app.launch({ user });
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await app.saveScreenshots('sign-in/account-deleted-elsewhere');
});

test('Account that does not load', async ({ app, backend, page }) => {
  await app.failRequests('/me');
  await app.launch({ user: await backend.createUser() });
  await expect(page.getByText("Your account didn't load")).toBeVisible();
  await app.saveScreenshots('sign-in/account-error');

  await app.stallRequests('/me');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('sign-in/account-loading');
});
