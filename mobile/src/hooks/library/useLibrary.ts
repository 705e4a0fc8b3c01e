import { useMemo } from 'react';

import { useDraftSummaries } from '~/hooks/drafts/useDraftSummaries';
import { useQueryState, type QueryState } from '~/hooks/useQueryState';
import { useListCollectionsQuery, type Collection } from '~/store/api';
import { selectDiscardedBuildIds } from '~/store/drafts/draftSelectors';
import { useAppSelector } from '~/store/hooks';
import { useSyncLibraryQuery } from '~/store/library/libraryApi';
import { selectHasLibrarySynced, selectLibraryBuilds } from '~/store/library/librarySlice';
import { mergeLibraryItems, type LibraryItem } from '~/utils/library/libraryItems';

const NO_COLLECTIONS: Collection[] = [];

export interface Library extends Pick<QueryState<unknown>, 'error' | 'isRefreshing' | 'refresh'> {
  items: LibraryItem[];
  collections: Collection[];
  /** False until every page has been loaded once on this phone. */
  hasSynced: boolean;
}

/** The user's builds, drafts and collections, unfiltered. */
export function useLibrary(): Library {
  const sync = useQueryState(useSyncLibraryQuery());
  const collectionList = useQueryState(useListCollectionsQuery());
  const builds = useAppSelector(selectLibraryBuilds);
  const discardedIds = useAppSelector(selectDiscardedBuildIds);
  const hasSynced = useAppSelector(selectHasLibrarySynced);
  const drafts = useDraftSummaries();

  const items = useMemo(() => {
    const keptBuilds = builds.filter(({ id }) => !discardedIds.includes(id));
    return mergeLibraryItems(keptBuilds, drafts);
  }, [builds, discardedIds, drafts]);

  return {
    items,
    collections: collectionList.data?.items ?? NO_COLLECTIONS,
    hasSynced,
    error: sync.error ?? collectionList.error,
    isRefreshing: sync.isRefreshing,
    refresh() {
      sync.refresh();
      collectionList.refresh();
    },
  };
}
