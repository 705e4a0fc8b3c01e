import type { Page } from '@playwright/test';

import type { TestUser } from './Backend';

export async function openSignInPage(page: Page): Promise<Page> {
  const popupEvent = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  return popupEvent;
}

export async function signInWithPassword(page: Page, { email, password }: TestUser): Promise<void> {
  const popup = await openSignInPage(page);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password', { exact: true }).fill(password);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}
