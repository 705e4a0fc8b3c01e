import { useCallback, useMemo } from 'react';

import { type QueryResult, type QueryState, useQueryState } from '~/hooks/useQueryState';

/** The fields that are read from the result of a generated `use...PagesInfiniteQuery` hook. */
interface PagedQueryResult<Page> extends QueryResult<{ pages: Page[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
  refetch: (options?: { refetchCachedPages: boolean }) => PromiseLike<unknown>;
}

export interface PagedListState<Item> extends Omit<QueryState<unknown>, 'data'> {
  items: Item[];
  /** Tells an empty list from one that has not been loaded. */
  hasData: boolean;
  hasNextPage: boolean;
  /** Spread these onto `PagedList`. */
  listProps: {
    isRefreshing: boolean;
    onRefresh: () => void;
    isLoadingMore: boolean;
    /** The failure of a next page is reported here, and not in `error`. */
    hasLoadMoreError: boolean;
    /**
     * Undefined on the last page and during a request. FlashList reports the end of its data only
     * once, so a callback that ignored the call would stop the paging.
     */
    onLoadMore: (() => void) | undefined;
  };
}

export function getPageItems<Item>(page: { items: Item[] }): Item[] {
  return page.items;
}

/**
 * Flattens an infinite query. `getItems` must be a stable function, usually `getPageItems`.
 *
 * @example usePagedList(useGetFeedPagesInfiniteQuery({ theme }), getPageItems)
 */
export function usePagedList<Page, Item>(
  result: PagedQueryResult<Page>,
  getItems: (page: Page) => Item[]
): PagedListState<Item> {
  const { refetch } = result;
  // By default, a refetch requests every loaded page in sequence.
  const refetchFirstPage = useCallback(() => refetch({ refetchCachedPages: false }), [refetch]);
  const { data, error, ...queryState } = useQueryState({ ...result, refetch: refetchFirstPage });
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError, fetchNextPage } =
    result;

  const items = useMemo(() => data?.pages.flatMap(getItems) ?? [], [data, getItems]);

  function loadNextPage(): void {
    fetchNextPage();
  }

  return {
    ...queryState,
    items,
    hasData: data !== undefined,
    error: isFetchNextPageError || isFetchingNextPage ? undefined : error,
    hasNextPage,
    listProps: {
      isRefreshing: queryState.isRefreshing,
      onRefresh: queryState.refresh,
      isLoadingMore: isFetchingNextPage,
      hasLoadMoreError: isFetchNextPageError,
      onLoadMore: hasNextPage && !isFetching ? loadNextPage : undefined,
    },
  };
}
