import { createCommunity } from './createCommunity';
import { LONGEST_TEXTS } from './longestTexts';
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

  await page
    .getByRole('button', { name: /^Follow @/ })
    .first()
    .click();
  await page.getByText('Your feed is ready').waitFor();
  await app.saveScreenshots('explore/following-ready');

  await getSegment(page, 'Everyone').click();
  await app.setControls({ isOnline: false });
  await app.saveScreenshots('explore/offline');

  await app.failRequests('/feed');
  await app.setControls({ isOnline: true });
  await page.getByText("Couldn't refresh").waitFor();
  await app.saveScreenshots('explore/refresh-failed');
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

  await getSegment(page, 'Builders').click();
  await searchBox.fill(LONGEST_TEXTS.searchText);
  await searchBox.press('Enter');
  await page.getByText(`“${LONGEST_TEXTS.searchText}”`).waitFor();
  await app.saveScreenshots('search/longest-text');

  await app.failRequests('/search');
  await getSegment(page, 'Builds').click();
  await searchBox.fill('castle');
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('search/error');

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

test('Search without themes', async ({ app, backend, page }) => {
  await app.failRequests('/themes');
  await app.launch({ user: await backend.createUser() });
  await app.openTab('Search');
  await getButton(page, 'Retry').waitFor();
  await app.saveScreenshots('search/browse-error');

  await app.stallRequests('/themes');
  await getButton(page, 'Retry').click();
  await app.saveScreenshots('search/browse-loading');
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

  await app.setControls({ isOnline: false });
  await app.saveScreenshots('theme/offline');
  await app.setControls({ isOnline: true });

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
