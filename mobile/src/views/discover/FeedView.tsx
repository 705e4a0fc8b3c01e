import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { FeedCard, FeedSkeleton } from '~/components/discover/FeedCard';
import { NoBuildsState } from '~/components/discover/NoBuildsState';
import { PagedList } from '~/components/layout/PagedList';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import type { Feed } from '~/hooks/discover/useFeed';
import { useFollowSuggestions } from '~/hooks/discover/useFollowSuggestions';
import { useTabListRef } from '~/hooks/discover/useTabListRef';
import type { BuildSummary } from '~/store/api';
import { FollowSuggestionsView } from '~/views/discover/FollowSuggestionsView';

function renderCard({ item }: ListRenderItemInfo<BuildSummary>): ReactElement {
  return <FeedCard build={item} />;
}

type FeedViewProps = { feed: Feed };

export function FeedView({ feed }: FeedViewProps): ReactElement {
  const listRef = useTabListRef<BuildSummary>();
  const suggestions = useFollowSuggestions(feed);
  const { list, themeSlug } = feed;

  function refreshFeed(): void {
    suggestions.closeSuggestions();
    list.refresh();
  }

  return (
    <PagedList
      ref={listRef}
      {...list.listProps}
      onRefresh={refreshFeed}
      data={suggestions.areShown ? [] : list.items}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListEmptyComponent={
        <ListPlaceholder list={list} skeleton={<FeedSkeleton />}>
          {suggestions.areShown ? (
            <FollowSuggestionsView feed={feed} suggestions={suggestions} />
          ) : (
            <NoBuildsState themeSlug={themeSlug} />
          )}
        </ListPlaceholder>
      }
    />
  );
}
