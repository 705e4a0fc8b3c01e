import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { getPaywallHeading, launchSettings } from '../support/settings';

test('Paywall for each locked feature', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  const build = await backend.createReadyBuild(user);
  await app.launch({ user, path: `/b/${build.id}` });

  async function savePaywall(buttonName: string, stateName: string, text: string): Promise<void> {
    await getButton(page, buttonName).click();
    await expect(page.getByText(text)).toBeVisible();
    await app.saveScreenshots(`paywall/${stateName}`);
    await getButton(page, 'Close').click();
  }

  await savePaywall('View in AR, locked', 'reason-ar', 'your builds in AR');
  await savePaywall('Export GLB, locked', 'reason-export', 'as GLB files');
  await getButton(page, 'Back').click();
  await app.openTab('Capture');
  await savePaywall('See plans', 'reason-photos', 'More photos per build');
  await backend.updateUser(user, { modelsUsed: 3 });
  await app.setControls({ isOnline: false });
  await app.setControls({ isOnline: true });
  await expect(page.getByText('0 left')).toBeVisible();
  await savePaywall('See plans', 'reason-quota', 'your 3 free models');
});

test('Paywall after each purchase outcome', async ({ app, backend, page }) => {
  await launchSettings(app, { user: await backend.createUser() });
  await getButton(page, 'See plans').click();
  const outcomeTexts = [
    ['cancel', 'Purchase cancelled'],
    ['pending', 'Waiting for approval'],
    ['fail', "didn't go through"],
  ] as const;
  for (const [purchaseOutcome, text] of outcomeTexts) {
    await app.setControls({ purchaseOutcome });
    await getButton(page, 'Subscribe').click();
    await expect(page.getByText(text)).toBeVisible();
    await app.saveScreenshots(`paywall/outcome-${purchaseOutcome}`);
  }

  await app.setControls({ purchaseOutcome: 'succeed' });
  const failures = [
    [409, 'purchase_in_use', 'another account'],
    [422, 'receipt_invalid', "couldn't confirm"],
    [500, 'internal_error', 'Your payment is safe'],
  ] as const;
  for (const [status, code, text] of failures) {
    await page.route('**/billing/purchases', (route) => route.fulfill({ status, json: { code } }));
    await app.setControls({ storeSubscription: null });
    await getButton(page, 'Close').click();
    await getButton(page, 'See plans').click();
    await getButton(page, 'Subscribe').click();
    await expect(page.getByText(text)).toBeVisible();
    await app.saveScreenshots(`paywall/outcome-${status}`);
  }

  await app.restoreRequests();
  await getButton(page, 'Activate plan').click();
  await getButton(page, 'Compare plans').click();
  await expect(page.getByText('Welcome to Builder')).toBeHidden();
  await app.saveScreenshots('paywall/subscribed-builder');
  await getButton(page, 'Upgrade to Master').click();
  await getButton(page, 'Compare plans').click();
  await expect(page.getByText('Welcome to Master')).toBeHidden();
  await app.saveScreenshots('paywall/subscribed-master');
});

test('Paywall without a store or a server', async ({ app, backend, page }) => {
  await app.failRequests('/plans');
  await launchSettings(app, {
    user: await backend.createUser(),
    controls: { storeStatus: 'unreachable' },
  });
  await getButton(page, 'See plans').click();
  await expect(page.getByText("That didn't load")).toBeVisible();
  await app.saveScreenshots('paywall/plans-error');

  await app.restoreRequests();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Mesh quality')).toBeVisible();
  await app.saveScreenshots('paywall/store-unreachable');
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('paywall/store-offline');
  await app.setControls({ isOnline: true, storeStatus: 'unavailable' });
  await expect(page.getByText('not available on this device')).toBeVisible();
  await app.saveScreenshots('paywall/store-unavailable');
});

test('Paywall while loading', async ({ app, backend, page }) => {
  await app.failRequests('/plans');
  await launchSettings(app, { user: await backend.createUser() });
  await app.stallRequests('/plans');
  await getButton(page, 'See plans').click();
  await expect(getPaywallHeading(page)).toBeVisible();
  await app.saveScreenshots('paywall/plans-loading');
});
