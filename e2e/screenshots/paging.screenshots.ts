import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import type { Backend, TestUser } from '../support/Backend';
import { getFeedCard, getSegment } from '../support/community';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

/** One more than a page of the API holds. */
const ROW_COUNT = 21;
const NEXT_PAGE_PATTERN = /[?&]cursor=/;

/** The builds are older than those of the other tests, whose first pages stay unchanged. */
async function createPublisher(backend: Backend): Promise<TestUser> {
  const user = await backend.createUser({ plan: 'master', displayName: 'Ines' });
  const build = {
    sample: 'rainbow-house',
    theme: 'other',
    isPublished: true,
    publishedAt: '2026-01-01T12:00:00Z',
  };
  await backend.createReadyBuilds(user, Array(ROW_COUNT).fill(build));
  return user;
}

/** The list grows as it measures its rows, so one scroll does not reach its end. */
async function scrollToFooter(page: Page, footer: Locator): Promise<void> {
  await expect(async () => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 20_000);
    await expect(footer).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

async function saveFooterStates(app: AppDriver, namePrefix: string): Promise<void> {
  const { page } = app;
  const retryButton = getButton(page, 'Retry');
  await app.saveScreenshots(`${namePrefix}-failed`, () => scrollToFooter(page, retryButton));

  await app.stallRequests(NEXT_PAGE_PATTERN);
  await scrollToFooter(page, retryButton);
  await retryButton.click();
  const spinner = page.getByRole('progressbar', { name: 'Loading more' });
  await app.saveScreenshots(`${namePrefix}-loading`, () => scrollToFooter(page, spinner));
}

test.beforeEach(({ app }) => app.failRequests(NEXT_PAGE_PATTERN));

test('paging footer under cards', async ({ app, backend, page }) => {
  const publisher = await createPublisher(backend);
  const user = await backend.createUser();
  await backend.sendRequest(user, 'POST /follows', { userId: publisher.id });
  await app.launch({ user });
  await getSegment(page, 'Following').click();
  await getFeedCard(page).first().waitFor();
  await saveFooterStates(app, 'explore/paging');
});

test('paging footer under a grid', async ({ app, backend }) => {
  await app.launch({ user: await createPublisher(backend) });
  await app.openTab('Profile');
  await saveFooterStates(app, 'profile/paging');
});

test('paging footer under rows', async ({ app, backend, page }) => {
  const user = await backend.createUser();
  for (let index = 1; index <= ROW_COUNT; index++) {
    const follower = await backend.createUser({ displayName: `Builder ${index}` });
    await backend.sendRequest(follower, 'POST /follows', { userId: user.id });
  }
  await app.launch({ user, path: `/u/${user.handle}` });
  await getButton(page, `${ROW_COUNT} followers`).click();
  await saveFooterStates(app, 'profile/followers-paging');
});
