import { act, waitFor } from '@testing-library/react-native';

import { useBuild } from '~/hooks/useBuild';
import { getPageItems, usePagedList } from '~/hooks/usePagedList';

import { setPreviewControls } from '../../../dev/previewControls';
import { createBuild, createBuildSummary, createPage } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { createFakeServices, type FakeServices } from '../../../test/fakeServices';
import { renderHookWithProviders } from '../../../test/render';
import { waitUntilPersisted } from '../../../test/startStore';
import { api, useGetFeedPagesInfiniteQuery } from '../api';
import { signIn, signOut } from '../sessionThunks';

async function renderQueries(services: FakeServices) {
  const hook = await renderHookWithProviders(
    () => ({
      build: useBuild({ buildId: 'build-1' }),
      feed: usePagedList(useGetFeedPagesInfiniteQuery({}), getPageItems),
    }),
    services
  );
  await waitFor(() =>
    expect(hook.result.current).toMatchObject({
      build: { isLoading: false },
      feed: { isLoading: false },
    })
  );
  return hook;
}

async function loadQueriesOnline() {
  const services = createFakeServices();
  services.server.stubRoute('GET /builds/build-1', createBuild({ id: 'build-1' }));
  services.server.stubRoute('GET /feed', createPage([createBuildSummary({ id: 'build-1' })]));
  const hook = await renderQueries(services);
  await waitUntilPersisted(services, 'session', 'user-1');
  return hook;
}

async function restartOffline(services: FakeServices) {
  setPreviewControls({ isOnline: false });
  const { result } = await renderQueries(services);
  await waitFor(() => expect(result.current.feed.error?.code).toBe('network_error'));
  return result.current;
}

describe('the offline cache', () => {
  it('shows saved lists and details after an offline restart', async () => {
    const { services, unmount } = await loadQueriesOnline();
    unmount();

    const { build, feed } = await restartOffline(services);

    expect(build.data?.id).toBe('build-1');
    expect(feed.items).toMatchObject([{ id: 'build-1' }]);
  });

  it('keeps the data when a refetch fails with a 5xx status', async () => {
    const { services, result } = await loadQueriesOnline();
    services.server.stubRoute('GET /builds/build-1', createFailure(500, 'internal_error'));

    act(() => result.current.build.refresh());

    await waitFor(() =>
      expect(result.current.build).toMatchObject({
        data: { id: 'build-1' },
        error: { status: 500 },
      })
    );
  });

  it('removes a build from the open list when it answers 404', async () => {
    const { services, result } = await loadQueriesOnline();
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));
    services.server.stubRoute('GET /feed', createPage([]));

    act(() => result.current.build.refresh());

    await waitFor(() => expect(result.current.feed.items).toEqual([]));
    expect(result.current.build).toMatchObject({ data: undefined, isNotFound: true });
  });

  it('does not show a build offline after it answered 404', async () => {
    const { services, result, unmount } = await loadQueriesOnline();
    services.server.stubRoute('GET /builds/build-1', createFailure(404, 'not_found'));
    services.server.stubRoute('GET /feed', createFailure(500, 'internal_error'));
    act(() => result.current.build.refresh());
    await waitFor(() => expect(result.current.feed.error?.status).toBe(500));
    unmount();

    const { build, feed } = await restartOffline(services);

    expect(build.data).toBeUndefined();
    expect(feed.items).toEqual([]);
  });

  it('does not show a build offline after the user hid it as a moderator', async () => {
    const { services, store, result, unmount } = await loadQueriesOnline();
    services.server.stubRoute('POST /moderation/builds/build-1/hide', null);
    services.server.stubRoute('GET /feed', createFailure(500, 'internal_error'));
    await act(async () => store.dispatch(api.endpoints.hideBuild.initiate({ id: 'build-1' })));
    await waitFor(() => expect(result.current.feed.error?.status).toBe(500));
    unmount();

    const { feed } = await restartOffline(services);

    expect(feed.items).toEqual([]);
  });

  it('has nothing saved after a sign-out', async () => {
    const { services, store, unmount } = await loadQueriesOnline();
    unmount();
    await store.dispatch(signOut());
    await store.dispatch(signIn());
    services.server.stubRoute('GET /builds/build-1', createFailure(500, 'internal_error'));

    const { result } = await renderQueries(services);

    expect(result.current.build.data).toBeUndefined();
  });

  it('refetches when the connection returns', async () => {
    const { services, result } = await loadQueriesOnline();
    act(() => setPreviewControls({ isOnline: false }));
    services.server.stubRoute('GET /builds/build-1', createBuild({ title: 'Renamed' }));

    act(() => setPreviewControls({ isOnline: true }));

    await waitFor(() => expect(result.current.build.data?.title).toBe('Renamed'));
  });
});
