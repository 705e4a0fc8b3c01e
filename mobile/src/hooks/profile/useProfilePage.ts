import { useState } from 'react';

import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type QueryState, useQueryState } from '~/hooks/useQueryState';
import {
  type BuildSummary,
  type CollectionList,
  type Profile,
  type ThemeSlug,
  useGetProfileQuery,
  useListUserBuildsPagesInfiniteQuery,
  useListUserCollectionsQuery,
} from '~/store/api';
import { useAppSelector } from '~/store/hooks';
import { selectPendingFollow } from '~/store/profile/pendingFollowsSlice';
import { applyFollow } from '~/utils/profile/applyFollow';
import { orderProfileBuilds } from '~/utils/profile/orderProfileBuilds';

export type ProfileSegment = 'builds' | 'collections';

export interface ProfilePage {
  profileQuery: QueryState<Profile>;
  builds: PagedListState<BuildSummary>;
  collections: QueryState<CollectionList>;
  segment: ProfileSegment;
  setSegment: (segment: ProfileSegment) => void;
  themeSlug: ThemeSlug | null;
  setThemeSlug: (slug: ThemeSlug | null) => void;
  refreshPage: () => void;
}

/** The follower count includes a follow that the server has not confirmed yet. */
function useProfileQuery(handle: string): QueryState<Profile> {
  const { data, ...query } = useQueryState(useGetProfileQuery({ handle }));
  const pendingState = useAppSelector((state) => data && selectPendingFollow(state, data.id));

  return { ...query, data: data && applyFollow(data, pendingState ?? data.isFollowing) };
}

export function useProfilePage(handle: string): ProfilePage {
  const [segment, setSegment] = useState<ProfileSegment>('builds');
  const [selectedSlug, setThemeSlug] = useState<ThemeSlug | null>(null);
  const profileQuery = useProfileQuery(handle);
  const { themes = [], pinnedBuilds = [] } = profileQuery.data ?? {};
  // A theme's chip disappears with its last build, and its filter must end with it.
  const themeSlug = themes.find((slug) => slug === selectedSlug) ?? null;
  const builds = usePagedList(
    useListUserBuildsPagesInfiniteQuery({ handle, theme: themeSlug ?? undefined }),
    getPageItems
  );
  const collections = useQueryState(useListUserCollectionsQuery({ handle }));

  return {
    profileQuery,
    builds: {
      ...builds,
      items: builds.hasData ? orderProfileBuilds(builds.items, pinnedBuilds, themeSlug) : [],
    },
    collections,
    segment,
    setSegment,
    themeSlug,
    setThemeSlug,
    refreshPage: () => [profileQuery, builds, collections].forEach(({ refresh }) => refresh()),
  };
}
