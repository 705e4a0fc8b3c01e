import type { Locator, Page } from '@playwright/test';

import type { AppDriver, LaunchOptions } from './AppDriver';
import { getButton } from './locators';

export async function openSettings(app: AppDriver): Promise<void> {
  await app.openTab('Profile');
  await getButton(app.page, 'Settings').click();
}

export async function launchSettings(app: AppDriver, options: LaunchOptions): Promise<void> {
  await app.launch(options);
  await openSettings(app);
}

/** Starts from Settings. */
export async function openModerationQueue(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Moderation queue/ }).click();
}

export function getPaywallHeading(page: Page): Locator {
  return page.getByRole('heading', { name: 'Room for every build' });
}
