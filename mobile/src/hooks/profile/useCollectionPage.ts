import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import {
  type BuildSummary,
  type CollectionDetail,
  useGetCollectionQuery,
  useListCollectionBuildsPagesInfiniteQuery,
} from '~/store/api';

export interface CollectionPage {
  collectionQuery: QueryState<CollectionDetail>;
  builds: PagedListState<BuildSummary>;
}

export function useCollectionPage(id: string): CollectionPage {
  return {
    collectionQuery: useQueryState(useGetCollectionQuery({ id })),
    builds: usePagedList(useListCollectionBuildsPagesInfiniteQuery({ id }), getPageItems),
  };
}
