import { createCommunity, LONGEST_TEXTS } from './createCommunity';
import { getFeedCard, getSegment } from '../support/community';
import { test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('Explore', async ({ app, backend, page }) => {
  const { newcomer } = await createCommunity(backend, 'moc');
  await app.stallRequests('/feed');
  await app.launch({ user: newcomer });
  await app.saveScreenshots('explore/loading');

  await app.restoreRequests();
  await app.restart();
  await getFeedCard(page).first().waitFor();
  await app.saveScreenshots('explore/default');

  await getButton(page, 'Batman').click();
  await page.getByText('No builds yet').waitFor();
  await app.saveScreenshots('explore/empty');

  await app.failRequests('/feed');
  await getButton(page, 'City').click();
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('explore/error');

  await app.restoreRequests();
  await getButton(page, 'All').click();
  await getSegment(page, 'Following').click();
  await page.getByText('Builders to follow').waitFor();
  await app.saveScreenshots('explore/following-empty');

  await getSegment(page, 'Everyone').click();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('explore/offline');
});

test('Explore with the longest texts', async ({ app, backend, page }) => {
  const { newcomer, maximiliane } = await createCommunity(backend, 'long');
  await backend.sendRequest(newcomer, 'POST /follows', { userId: maximiliane.id });
  await app.launch({ user: newcomer });
  await getSegment(page, 'Following').click();
  await getFeedCard(page, LONGEST_TEXTS.title).first().waitFor();
  await app.saveScreenshots('explore/longest-text');
});

test('Search', async ({ app, backend, page }) => {
  const { mira } = await createCommunity(backend, 'afol');
  const searchBox = page.getByRole('searchbox');
  await app.launch({ user: mira });
  await app.openTab('Search');
  await page.getByRole('link', { name: /^City, / }).waitFor();
  await app.saveScreenshots('search/browse');

  await searchBox.fill('afol');
  await searchBox.press('Enter');
  await page
    .getByRole('button', { name: `, @${mira.handle}` })
    .first()
    .waitFor();
  await app.saveScreenshots('search/builds');

  await getSegment(page, 'Builders').click();
  await page.getByRole('button', { name: /^Following @/ }).waitFor();
  await app.saveScreenshots('search/builders');

  await getSegment(page, 'Builds').click();
  await searchBox.fill('zeppelin hangar');
  await searchBox.press('Enter');
  await page.getByText('No matches').waitFor();
  await app.saveScreenshots('search/no-matches');

  await app.stallRequests('/search');
  await searchBox.fill('truck');
  await page.getByRole('progressbar').waitFor();
  await app.saveScreenshots('search/loading');

  await getButton(page, 'Clear search').click();
  await app.saveScreenshots('search/recent');

  await app.setControls({ isOnline: false });
  await searchBox.fill('house');
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('search/offline');
});

test('Theme page', async ({ app, backend, page }) => {
  const { mira } = await createCommunity(backend, 'stud');
  const openTheme = (name: string) =>
    page.getByRole('link', { name: new RegExp(`^${name}, `) }).click();
  await app.launch({ user: mira });
  await app.openTab('Search');
  await openTheme('City');
  await page
    .getByRole('link', { name: /^Tomek/ })
    .first()
    .hover();
  await app.saveScreenshots('theme/default');

  await page.mouse.wheel(0, 400);
  await app.saveScreenshots('theme/scrolled');

  await getButton(page, 'Back').click();
  await app.stallRequests('/themes/');
  await app.stallRequests('/feed');
  await openTheme('Architecture');
  await app.saveScreenshots('theme/loading');

  await getButton(page, 'Back').click();
  await app.failRequests('/feed');
  await openTheme('Creator');
  await page.getByText("That didn't load").waitFor();
  await app.saveScreenshots('theme/error');

  await getButton(page, 'Back').click();
  await app.restoreRequests();
  await openTheme('Harry Potter');
  await page.getByText('No builds yet').waitFor();
  await app.saveScreenshots('theme/empty');
});
