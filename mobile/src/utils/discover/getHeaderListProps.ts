import type { PagedListState } from '~/hooks/usePagedList';
import type { QueryState } from '~/hooks/useQueryState';

/** The props of a list whose header has a query of its own: pull to refresh reloads both. */
export function getHeaderListProps<Item>(
  list: PagedListState<Item>,
  headerQuery: QueryState<unknown>
): PagedListState<Item>['listProps'] & { data: Item[] } {
  return {
    ...list.listProps,
    data: list.items,
    onRefresh() {
      headerQuery.refresh();
      list.refresh();
    },
  };
}
