import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect } from 'react';

import { useTabListRef } from '~/hooks/discover/useTabListRef';
import { type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type SearchApiArg, type SearchResults, useSearchPagesInfiniteQuery } from '~/store/api';

interface SearchResultList<Item> {
  list: PagedListState<Item>;
  listRef: Ref<FlashListRef<Item>>;
  /** The items are the previous query's. They stay while loading, so typing shows no skeleton. */
  isOutdated: boolean;
}

/** Each query has its own cache entry, so a late response never replaces newer results. */
export function useSearchResults<Item>(
  query: Omit<SearchApiArg, 'cursor'>,
  getItems: (page: SearchResults) => Item[]
): SearchResultList<Item> {
  const listRef = useTabListRef<Item>();
  const result = useSearchPagesInfiniteQuery(query);
  const list = usePagedList(result, getItems);
  const items = list.isLoading ? (result.data?.pages.flatMap(getItems) ?? []) : list.items;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listRef, query.q, query.theme]);

  return { list: { ...list, items }, listRef, isOutdated: list.isLoading && items.length > 0 };
}
