import { act, waitFor } from '@testing-library/react-native';

import { api, useGetFeedPagesInfiniteQuery } from '~/store/api';

import { getPageItems, usePagedList } from './usePagedList';
import { createBuild, createBuildSummary, createPage } from '../../test/factories';
import { createFailure } from '../../test/fakeServer';
import { createFakeServices } from '../../test/fakeServices';
import { renderHookWithProviders } from '../../test/render';

async function renderFirstPage() {
  const services = createFakeServices();
  services.server.stubRoute('GET /feed', createPage([createBuildSummary({ id: 'first' })], 'next'));
  const { result, store } = await renderHookWithProviders(
    () => usePagedList(useGetFeedPagesInfiniteQuery({ theme: 'city' }), getPageItems),
    services
  );
  await waitFor(() => expect(result.current.hasData).toBe(true));
  const getIds = () => result.current.items.map(({ id }) => id);
  return { result, store, getIds, server: services.server };
}

describe('usePagedList', () => {
  it('appends the page at the next cursor', async () => {
    const { result, server, getIds } = await renderFirstPage();
    server.stubRoute('GET /feed', createPage([createBuildSummary({ id: 'second' })]));

    act(() => result.current.listProps.onLoadMore());

    await waitFor(() => expect(getIds()).toEqual(['first', 'second']));
    expect(server.getRequests('GET /feed')[1]?.params).toEqual({ theme: 'city', cursor: 'next' });
  });

  it('reports a failed next page in the footer only', async () => {
    const { result, server } = await renderFirstPage();
    server.stubRoute('GET /feed', createFailure(500, 'internal_error'));

    act(() => result.current.listProps.onLoadMore());

    await waitFor(() => expect(result.current.listProps.hasLoadMoreError).toBe(true));
    expect(result.current.error).toBeUndefined();
  });

  it('requests only the first page on a refresh', async () => {
    const { result, server, getIds } = await renderFirstPage();
    server.stubRoute('GET /feed', createPage([createBuildSummary({ id: 'second' })]));
    act(() => result.current.listProps.onLoadMore());
    await waitFor(() => expect(getIds()).toHaveLength(2));
    server.stubRoute('GET /feed', createPage([createBuildSummary({ id: 'newest' })], 'next'));

    act(() => result.current.refresh());

    await waitFor(() => expect(getIds()).toEqual(['newest']));
    expect(server.getRequests('GET /feed')).toHaveLength(3);
  });

  it('has no onLoadMore during a refetch', async () => {
    const { result, server } = await renderFirstPage();
    server.stubRoute('GET /feed', () => new Promise(() => {}));

    act(() => result.current.refresh());

    await waitFor(() => expect(result.current.listProps.onLoadMore).toBeUndefined());
  });

  it('shows the change after a mutation', async () => {
    const { store, server, getIds } = await renderFirstPage();
    server.stubRoute('DELETE /builds/first/publication', createBuild({ id: 'first' }));
    server.stubRoute('GET /feed', createPage([]));

    await act(() => store.dispatch(api.endpoints.unpublishBuild.initiate({ id: 'first' })));

    await waitFor(() => expect(getIds()).toEqual([]));
  });
});
