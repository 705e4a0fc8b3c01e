import { useState } from 'react';

import type { Feed } from '~/hooks/discover/useFeed';
import { type Builder, useListSuggestedBuildersQuery } from '~/store/api';

export interface FollowSuggestions {
  /** They replace the feed. */
  areShown: boolean;
  builders: Builder[];
  closeSuggestions: () => void;
}

/**
 * An empty Following feed shows suggestions. Once one of them is followed they stay until they are
 * closed, although the feed then has builds, so that the user can follow several.
 */
export function useFollowSuggestions({ audience, list }: Feed): FollowSuggestions {
  const isFeedEmpty = audience === 'following' && list.hasData && list.items.length === 0;
  const [areOpen, setAreOpen] = useState(false);
  if (isFeedEmpty && !areOpen) {
    setAreOpen(true);
  }
  const { currentData } = useListSuggestedBuildersQuery(undefined, { skip: !areOpen });
  const builders = currentData?.items ?? [];

  return {
    areShown: isFeedEmpty || builders.some(({ isFollowing }) => isFollowing),
    builders,
    closeSuggestions: () => setAreOpen(false),
  };
}
