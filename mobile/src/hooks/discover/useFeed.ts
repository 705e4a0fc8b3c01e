import { useState } from 'react';

import { getPageItems, type PagedListState, usePagedList } from '~/hooks/usePagedList';
import { type BuildSummary, type ThemeSlug, useGetFeedPagesInfiniteQuery } from '~/store/api';

type FeedAudience = 'everyone' | 'following';

export interface Feed {
  audience: FeedAudience;
  setAudience: (audience: FeedAudience) => void;
  themeSlug: ThemeSlug | null;
  setThemeSlug: (slug: ThemeSlug | null) => void;
  list: PagedListState<BuildSummary>;
}

export function useFeed(): Feed {
  const [audience, setAudience] = useState<FeedAudience>('everyone');
  const [themeSlug, setThemeSlug] = useState<ThemeSlug | null>(null);
  const list = usePagedList(
    useGetFeedPagesInfiniteQuery({
      following: audience === 'following',
      theme: themeSlug ?? undefined,
    }),
    getPageItems
  );

  return { audience, setAudience, themeSlug, setThemeSlug, list };
}
