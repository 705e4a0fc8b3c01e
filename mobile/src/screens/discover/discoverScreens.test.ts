import { act, fireEvent, screen } from '@testing-library/react-native';

import { setPreviewControls } from '../../../dev/previewControls';
import {
  createBuilder,
  createCommunityServices,
  createDeferredResponse,
  createSearchResults,
} from '../../../test/communityFactories';
import { createBuildSummary, createPage } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { advanceTime, pressControl, pressTwice } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const CARD_LABEL = 'Small Cottage, by @mira_builds';

describe('Explore', () => {
  function renderFeed() {
    const services = createCommunityServices();
    services.server.stubRoute('GET /feed', createPage([createBuildSummary()]));
    return renderApp(services);
  }

  it('requests the feed with both the audience and the theme chip', async () => {
    const { services } = await renderFeed();
    await pressControl('Following', 'tab');

    await pressControl('Technic');

    expect(services.server.getRequests('GET /feed').at(-1).params).toEqual({
      following: true,
      theme: 'technic',
    });
  });

  it.each([
    [CARD_LABEL, 'button', { name: 'BuildDetail', params: { buildId: 'build-1' } }],
    ['Creator theme', 'link', { name: 'SetTheme', params: { slug: 'creator' } }],
    ['Mira, @mira_builds', 'link', { name: 'Profile', params: { handle: 'mira_builds' } }],
    ['Open in 3D', 'link', { name: 'Viewer', params: { buildId: 'build-1' } }],
  ])('opens the screen behind "%s" on a card', async (name, role, expectedRoute) => {
    const { navigation } = await renderFeed();

    await pressControl(name, role);

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it('opens a build once when its card is pressed twice', async () => {
    const { navigation } = await renderFeed();

    await pressTwice(CARD_LABEL);

    expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual([
      'Tabs',
      'BuildDetail',
    ]);
  });

  it('suggests builders when Following is empty', async () => {
    const { services } = await renderApp(createCommunityServices());
    services.server.stubRoute('GET /builders/suggested', { items: [createBuilder()] });

    await pressControl('Following', 'tab');

    expect(await screen.findByRole('button', { name: 'Follow @tomek' })).toBeEnabled();
    expect(screen.getByText('No builds yet')).toBeOnTheScreen();
  });

  async function followSuggestedBuilder() {
    const { services } = await renderApp(createCommunityServices());
    const otherBuilder = createBuilder({ id: 'user-3', handle: 'noor' });
    services.server.stubRoute('GET /builders/suggested', {
      items: [createBuilder(), otherBuilder],
    });
    await pressControl('Following', 'tab');
    await screen.findByText('Builders to follow');
    services.server.stubRoute('POST /follows', null);
    services.server.stubRoute('GET /builders/suggested', { items: [otherBuilder] });
    services.server.stubRoute('GET /feed', createPage([createBuildSummary()]));
    await pressControl('Follow @tomek');
    await advanceTime(100);
  }

  it('keeps every suggestion after one builder is followed', async () => {
    await followSuggestedBuilder();

    expect(screen.getByLabelText('Following @tomek')).toBeOnTheScreen();
    expect(screen.getByLabelText('Follow @noor')).toBeOnTheScreen();
  });

  it('replaces the suggestions with the feed on "See their builds"', async () => {
    await followSuggestedBuilder();

    await pressControl('See their builds');

    expect(await screen.findByLabelText(CARD_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('Builders to follow')).toBeNull();
  });

  it('loads the feed on Retry after a server error', async () => {
    const services = createCommunityServices();
    services.server.stubRoute('GET /feed', createFailure(500, 'internal_error'));
    await renderApp(services);
    await screen.findByText("That didn't load");
    services.server.stubRoute('GET /feed', createPage([createBuildSummary()]));

    await pressControl('Retry');

    expect(await screen.findByLabelText(CARD_LABEL)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  const createBuildResults = (title) =>
    createSearchResults({ builds: [createBuildSummary({ title })] });
  const typeText = (text) =>
    fireEvent.changeText(screen.getByLabelText('Builds, builders or themes'), text);

  async function searchFor(text) {
    typeText(text);
    await advanceTime(300);
  }

  async function renderSearch(response) {
    const services = createCommunityServices();
    services.server.stubRoute('GET /search', response);
    await renderApp(services);
    await pressControl('Search', 'tab');
    return () => services.server.getRequests('GET /search').map(({ params }) => params);
  }

  it('sends one request for the trimmed text after typing stops', async () => {
    const getQueries = await renderSearch(createSearchResults());
    typeText('cr');
    typeText('cra');

    await searchFor(' crane ');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(getQueries()).toEqual([{ q: 'crane', type: 'builds' }]);
  });

  it('ignores the response to an earlier text that arrives last', async () => {
    const earlyResponse = createDeferredResponse();
    await renderSearch(({ params }) =>
      params.q === 'cr' ? earlyResponse.handleRequest() : createBuildResults('Crane')
    );
    await searchFor('cr');
    await searchFor('crane');
    await screen.findByText('Crane');

    earlyResponse.sendResponse(createBuildResults('Crocodile'));
    await advanceTime(300);

    expect(screen.queryByText('Crocodile')).toBeNull();
    expect(screen.getByText('Crane')).toBeOnTheScreen();
  });

  it('lists the theme of a chip without text', async () => {
    const getQueries = await renderSearch(createBuildResults('Crane'));

    await pressControl('Technic');

    expect(await screen.findByText('Crane')).toBeOnTheScreen();
    expect(getQueries()).toEqual([{ q: '', theme: 'technic', type: 'builds' }]);
  });

  it('does not filter builders by the theme chip', async () => {
    const getQueries = await renderSearch(createSearchResults({ builders: [createBuilder()] }));
    await pressControl('Technic');
    await searchFor('tom');

    await pressControl('Builders', 'tab');

    expect(await screen.findByLabelText('Tomek, @tomek')).toBeOnTheScreen();
    expect(getQueries().at(-1)).toEqual({ q: 'tom', type: 'builders' });
  });

  it('offers a submitted text as a recent search', async () => {
    await renderSearch(createSearchResults());
    await searchFor('crane');
    fireEvent(screen.getByLabelText('Builds, builders or themes'), 'submitEditing');
    await pressControl('Clear search');

    await pressControl('Search for crane');

    expect(screen.getByDisplayValue('crane')).toBeOnTheScreen();
  });

  it('asks for a connection when offline', async () => {
    await renderSearch(createSearchResults());
    await act(async () => setPreviewControls({ isOnline: false }));

    await searchFor('crane');

    expect(
      await screen.findByText('Reconnect to search for builds and builders.')
    ).toBeOnTheScreen();
  });
});
