import type { Locator, Page } from '@playwright/test';

import type { Collection, Visibility } from '~/store/api';

import type { AppDriver } from './AppDriver';
import type { Backend, TestUser } from './Backend';

/** `namePrefix` is a title, optionally followed by the status: "Cottage" or "Cottage, Ready". */
export function getTile(page: Page, namePrefix: string): Locator {
  const name = new RegExp(`^${namePrefix}(,|$)`);
  return page.getByRole('button', { name }).or(page.getByRole('checkbox', { name }));
}

export async function launchMyBuilds(app: AppDriver, user: TestUser): Promise<void> {
  await app.launch({ user });
  await app.openTab('My Builds');
}

export function createCollection(
  backend: Backend,
  user: TestUser,
  name: string,
  visibility: Visibility = 'private'
): Promise<Collection> {
  return backend.sendRequest(user, 'POST /collections', { name, visibility });
}
