import { act, screen, waitFor } from '@testing-library/react-native';

import { deepLinkReceived } from '~/store/deepLinkSlice';

import { setPreviewControls } from '../../../dev/previewControls';
import {
  createBuilder,
  createCommunityServices,
  createDeferredResponse,
  createProfile,
} from '../../../test/communityFactories';
import {
  createBuildSummary,
  createCollection,
  createPage,
  createUserSummary,
} from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { pressControl } from '../../../test/interactions';
import { renderApp, waitForRoutes } from '../../../test/renderApp';

async function openScreen(name, params, responsesByRoute = {}) {
  const services = createCommunityServices();
  for (const [route, response] of Object.entries(responsesByRoute)) {
    services.server.stubRoute(route, response);
  }
  const app = await renderApp(services);
  await act(async () => app.navigation.navigate(name, params));
  return app;
}

const openProfile = (responsesByRoute) =>
  openScreen('Profile', { handle: 'tomek' }, responsesByRoute);

describe('Profile', () => {
  it('shows a follow and its count before the server answers', async () => {
    await openProfile({ 'POST /follows': createDeferredResponse().handleRequest });

    await pressControl('Follow @tomek');

    expect(screen.getByLabelText('Following @tomek')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 followers')).toBeOnTheScreen();
  });

  it('also closes the build that led to the profile after a block', async () => {
    const app = await openScreen('BuildDetail', { buildId: 'build-1' }, { 'POST /blocks': null });
    await act(async () => app.navigation.navigate('Profile', { handle: 'tomek' }));
    await pressControl('More options');
    await pressControl('Block');

    await pressControl('Block');

    await waitForRoutes(app, ['Tabs']);
  });

  it('rolls a failed follow back and says why', async () => {
    await openProfile({ 'POST /follows': createFailure(429, 'rate_limited') });

    await pressControl('Follow @tomek');

    expect(await screen.findByText(/@tomek\. Too many tries/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Follow @tomek')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 followers')).toBeOnTheScreen();
  });

  it('disables Follow when offline', async () => {
    await openProfile();
    const followButton = await screen.findByLabelText('Follow @tomek');

    await act(async () => setPreviewControls({ isOnline: false }));

    expect(followButton).toBeDisabled();
    expect(screen.getByText("You're offline. Showing what was saved.")).toBeOnTheScreen();
  });

  it('lists a pinned build first and only once', async () => {
    const newBuild = createBuildSummary({ id: 'new', title: 'Crane' });
    const pinnedBuild = createBuildSummary({ id: 'old', title: 'Mill' });

    await openProfile({
      'GET /users/tomek': createProfile({ pinnedBuilds: [pinnedBuild] }),
      'GET /users/tomek/builds': createPage([newBuild, pinnedBuild]),
    });

    const tiles = await screen.findAllByLabelText(/ pieces$/);
    expect(tiles).toHaveLength(2);
    expect(tiles[0]).toHaveAccessibleName('Mill, Pinned, 271 pieces');
  });

  it('omits a pinned build of another theme when a chip is selected', async () => {
    await openProfile({
      'GET /users/tomek': createProfile({
        themes: ['city', 'creator'],
        pinnedBuilds: [createBuildSummary({ title: 'Mill', theme: 'creator' })],
      }),
      'GET /users/tomek/builds': ({ params }) =>
        createPage(
          params.theme ? [createBuildSummary({ id: 'bus', title: 'Bus', theme: 'city' })] : []
        ),
    });

    await pressControl('City');

    expect(await screen.findByText('Bus')).toBeOnTheScreen();
    expect(screen.queryByText('Mill')).toBeNull();
  });

  it("shares the profile's web address", async () => {
    const { services } = await openProfile();
    await pressControl('Share profile');

    await pressControl('Share link');

    expect(services.sharing.shareLink).toHaveBeenCalledWith({
      url: 'https://brickorbit.test/u/tomek',
      title: 'Tomek',
    });
  });

  it('closes an open sheet when a deep link opens another screen', async () => {
    const { store } = await openProfile();
    await pressControl('Share profile');

    await act(async () => store.dispatch(deepLinkReceived({ type: 'profile', handle: 'tomek' })));

    expect(screen.queryByRole('button', { name: 'Share link' })).toBeNull();
  });

  it('keeps Settings reachable when the own profile fails to load', async () => {
    await openScreen('Tabs', { screen: 'OwnProfile' });

    expect(await screen.findByText("That didn't load")).toBeOnTheScreen();
    expect(screen.getByLabelText('Settings')).toBeEnabled();
  });
});

describe('Following list', () => {
  it('follows again on Undo after the unfollowed row has gone', async () => {
    const { services } = await openScreen(
      'FollowList',
      { handle: 'mira_builds', list: 'following' },
      {
        'GET /users/mira_builds/following': createPage([createBuilder({ isFollowing: true })]),
        'DELETE /follows/user-2': null,
        'POST /follows': null,
      }
    );
    await screen.findByText('Tomek');
    services.server.stubRoute('GET /users/mira_builds/following', createPage([]));
    await pressControl('Following @tomek');
    await screen.findByText('Not following anyone');

    await pressControl('Undo');

    await waitFor(() =>
      expect(services.server.getRequests('POST /follows')).toMatchObject([
        { body: { userId: 'user-2' } },
      ])
    );
  });
});

describe('Collection', () => {
  it('says that a deleted or private collection was not found', async () => {
    await openScreen(
      'Collection',
      { collectionId: 'gone' },
      { 'GET /collections/gone': createFailure(404, 'not_found') }
    );

    expect(await screen.findByText('Collection not found')).toBeOnTheScreen();
  });

  it('closes when its owner deletes it', async () => {
    const collection = createCollection();
    const app = await openScreen(
      'Collection',
      { collectionId: 'collection-1' },
      {
        'GET /collections': { items: [collection] },
        'GET /collections/collection-1': { ...collection, owner: createUserSummary(), isOwn: true },
        'DELETE /collections/collection-1': null,
      }
    );
    await pressControl('Edit collection');
    await pressControl('Delete collection');

    await pressControl('Delete collection');

    await waitForRoutes(app, ['Tabs']);
  });
});
