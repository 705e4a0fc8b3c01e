import { waitFor } from '@testing-library/react-native';

import { libraryApi } from './libraryApi';
import { selectLibraryBuilds, selectUnannouncedBuilds } from './librarySlice';
import { createBuild, createPage } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import {
  createFailedBuild,
  createLibraryServices,
  createProcessingBuild,
  stubBuilds,
} from '../../../test/libraryFactories';
import { startStore, waitUntilPersisted } from '../../../test/startStore';
import { signOut } from '../sessionThunks';

const { endpoints } = libraryApi;
const REFETCH = { forceRefetch: true, subscribe: false };

const listBuilds = (store) => selectLibraryBuilds(store.getState());
const listBuildIds = (store) => listBuilds(store).map(({ id }) => id);
const syncLibrary = (store) => store.dispatch(endpoints.syncLibrary.initiate(undefined, REFETCH));
const fetchBuild = (store, id) => store.dispatch(endpoints.getBuild.initiate({ id }, REFETCH));

async function startSyncedStore(builds) {
  const services = createLibraryServices(builds);
  const store = await startStore(services);
  await syncLibrary(store);
  return { services, store };
}

function stubPages({ server }, secondPage) {
  server.stubRoute('GET /builds', ({ params }) =>
    params.cursor === 'page-2' ? secondPage : createPage([createBuild({ id: 'a' })], 'page-2')
  );
}

describe('a sync', () => {
  it('loads every page', async () => {
    const { services, store } = await startSyncedStore([]);
    stubPages(services, createPage([createBuild({ id: 'b' })]));

    await syncLibrary(store);

    expect(listBuildIds(store)).toEqual(['a', 'b']);
  });

  it('removes a build that the server no longer lists', async () => {
    const { services, store } = await startSyncedStore([createBuild({ id: 'b' })]);
    stubPages(services, createPage([]));

    await syncLibrary(store);

    expect(listBuildIds(store)).toEqual(['a']);
  });

  it('deletes the cached model of a build that was deleted on another phone', async () => {
    const { services, store } = await startSyncedStore([createBuild({ id: 'b' })]);
    const deleteBuildModels = jest.spyOn(services.modelCache, 'deleteBuildModels');
    stubBuilds(services, []);

    await syncLibrary(store);

    await waitFor(() => expect(deleteBuildModels.mock.calls).toEqual([['b']]));
  });

  it('removes nothing when a later page fails', async () => {
    const { services, store } = await startSyncedStore([createBuild({ id: 'b' })]);
    stubPages(services, createFailure(500, 'internal_error'));

    await syncLibrary(store);

    expect(listBuildIds(store)).toEqual(['b', 'a']);
  });

  it('does not restore a build that was deleted while it ran', async () => {
    const { services, store } = await startSyncedStore([createBuild({ id: 'a' })]);
    services.server.stubRoute('POST /builds/delete', null);
    services.server.stubRoute('GET /builds', async () => {
      await store.dispatch(endpoints.deleteBuilds.initiate({ body: { buildIds: ['a'] } }));
      return createPage([createBuild({ id: 'a' })]);
    });

    await syncLibrary(store);

    expect(listBuildIds(store)).toEqual([]);
  });

  it('caches the remaining thumbnails when one download fails', async () => {
    const { services, store } = await startSyncedStore([]);
    stubBuilds(
      services,
      ['a', 'b'].map((id) => createBuild({ id, smallThumbnailUrl: `${id}.webp` }))
    );
    services.files.cacheImage.mockRejectedValueOnce(new Error('Download failed'));

    await syncLibrary(store);

    await waitFor(() =>
      expect(services.files.cacheImage.mock.calls).toEqual([['a.webp'], ['b.webp']])
    );
  });
});

describe('the stored library', () => {
  it('is available after a restart, without a request', async () => {
    const { services } = await startSyncedStore([createBuild({ id: 'build-1' })]);
    await waitUntilPersisted(services, 'library', 'build-1');

    const restartedStore = await startStore(services);

    expect(listBuildIds(restartedStore)).toEqual(['build-1']);
  });

  it('is empty after a sign-out', async () => {
    const { store } = await startSyncedStore([createBuild()]);

    await store.dispatch(signOut());

    expect(listBuildIds(store)).toEqual([]);
  });

  it('moves the builds of a deleted collection to Unsorted', async () => {
    const { services, store } = await startSyncedStore([
      createBuild({ id: 'a', collectionId: 'houses' }),
      createBuild({ id: 'b', collectionId: 'cars' }),
    ]);
    services.server.stubRoute('DELETE /collections/houses', null);

    await store.dispatch(endpoints.deleteCollection.initiate({ id: 'houses' }));

    expect(listBuilds(store)).toMatchObject([{ collectionId: null }, { collectionId: 'cars' }]);
  });
});

describe('a poll', () => {
  it('removes a build that answers 404', async () => {
    const { services, store } = await startSyncedStore([createProcessingBuild()]);
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));

    await fetchBuild(store, 'build-1');

    expect(listBuildIds(store)).toEqual([]);
  });

  it("does not add another user's build", async () => {
    const { services, store } = await startSyncedStore([]);
    stubBuilds(services, [createBuild({ isOwn: false })]);

    await fetchBuild(store, 'build-1');

    expect(listBuildIds(store)).toEqual([]);
  });

  it('does not return a ready build to processing when it answers late', async () => {
    const { services, store } = await startSyncedStore([
      createBuild({ updatedAt: '2026-01-15T12:00:20.000Z' }),
    ]);
    stubBuilds(services, [createProcessingBuild({ updatedAt: '2026-01-15T12:00:00.000Z' })]);

    await fetchBuild(store, 'build-1');

    expect(listBuilds(store)).toMatchObject([{ status: 'ready' }]);
  });

  it('refetches the account when the job has failed, for its refund', async () => {
    const { services, store } = await startSyncedStore([createProcessingBuild()]);
    stubBuilds(services, [createFailedBuild()]);

    await fetchBuild(store, 'build-1');

    await waitFor(() => expect(services.server.getRequests('GET /me')).toHaveLength(2));
  });

  it('announces nothing for a build that was already ready at the first sync', async () => {
    const { store } = await startSyncedStore([createBuild()]);

    await fetchBuild(store, 'build-1');

    expect(selectUnannouncedBuilds(store.getState())).toEqual([]);
  });
});
