import { api } from '~/store/api';

import { changeFollow } from './followThunks';
import {
  createBuilder,
  createCommunityServices,
  createSearchResults,
} from '../../../test/communityFactories';
import { createFailure } from '../../../test/fakeServer';
import { startStore } from '../../../test/startStore';

async function createStore() {
  const services = createCommunityServices();
  const sentRoutes = [];
  for (const route of ['POST /follows', 'DELETE /follows/user-2']) {
    services.server.stubRoute(route, () => {
      sentRoutes.push(route);
      return null;
    });
  }
  return { store: await startStore(services), server: services.server, sentRoutes };
}

test.each([
  [
    [true, false],
    ['POST /follows', 'DELETE /follows/user-2'],
  ],
  [[true, false, true], ['POST /follows']],
])('ends on the last of the quick changes %j', async (states, expectedRoutes) => {
  const { store, sentRoutes } = await createStore();

  await Promise.all(states.map((state) => store.dispatch(changeFollow('user-2', state))));

  expect(sentRoutes).toEqual(expectedRoutes);
});

test('keeps a confirmed follow in a profile whose refetch fails', async () => {
  const { store, server } = await createStore();
  const { getProfile } = api.endpoints;
  await store.dispatch(getProfile.initiate({ handle: 'tomek' }));
  server.stubRoute('GET /users/tomek', createFailure(500, 'internal_error'));

  await store.dispatch(changeFollow('user-2', true));

  const { data } = getProfile.select({ handle: 'tomek' })(store.getState());
  expect(data).toMatchObject({ isFollowing: true, followerCount: 5 });
});

test('keeps a confirmed follow in search results whose refetch fails', async () => {
  const { store, server } = await createStore();
  const { searchPages } = api.endpoints;
  const builders = [createBuilder(), createBuilder({ id: 'user-3' })];
  server.stubRoute('GET /search', createSearchResults({ builders }));
  await store.dispatch(searchPages.initiate({ q: 'to' }));
  server.stubRoute('GET /search', createFailure(500, 'internal_error'));

  await store.dispatch(changeFollow('user-2', true));

  const { data } = searchPages.select({ q: 'to' })(store.getState());
  expect(data.pages[0].builders.map(({ isFollowing }) => isFollowing)).toEqual([true, false]);
});

test('succeeds while a profile that was not found is cached', async () => {
  const { store, server } = await createStore();
  server.stubRoute('GET /users/gone', createFailure(404, 'not_found'));
  await store.dispatch(api.endpoints.getProfile.initiate({ handle: 'gone' }));

  await expect(store.dispatch(changeFollow('user-2', true))).resolves.toBeUndefined();
});
