import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import type { RootStackParamList } from '~/navigation/routes';
import {
  type Builder,
  useListFollowersPagesInfiniteQuery,
  useListFollowingPagesInfiniteQuery,
} from '~/store/api';

export function useFollowList({
  handle,
  list,
}: RootStackParamList['FollowList']): PagedListState<Builder> {
  const results = {
    followers: useListFollowersPagesInfiniteQuery({ handle }, { skip: list !== 'followers' }),
    following: useListFollowingPagesInfiniteQuery({ handle }, { skip: list !== 'following' }),
  };

  return usePagedList(results[list], getPageItems);
}
