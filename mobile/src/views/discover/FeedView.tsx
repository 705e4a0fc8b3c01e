import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { FeedCard, FeedSkeleton } from '~/components/discover/FeedCard';
import { NoBuildsState } from '~/components/discover/NoBuildsState';
import { PagedList } from '~/components/layout/PagedList';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import type { Feed } from '~/hooks/discover/useFeed';
import { useTabListRef } from '~/hooks/discover/useTabListRef';
import type { BuildSummary } from '~/store/api';
import { FollowingEmptyView } from '~/views/discover/FollowingEmptyView';

function renderCard({ item }: ListRenderItemInfo<BuildSummary>): ReactElement {
  return <FeedCard build={item} />;
}

type FeedViewProps = { feed: Feed };

export function FeedView({ feed }: FeedViewProps): ReactElement {
  const listRef = useTabListRef<BuildSummary>();
  const { list, audience, themeSlug } = feed;

  return (
    <PagedList
      // Each filter starts at the top.
      key={`${audience}:${themeSlug}`}
      ref={listRef}
      {...list.listProps}
      data={list.items}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      ListEmptyComponent={
        <ListPlaceholder list={list} skeleton={<FeedSkeleton />}>
          {audience === 'following' ? (
            <FollowingEmptyView feed={feed} />
          ) : (
            <NoBuildsState themeSlug={themeSlug} />
          )}
        </ListPlaceholder>
      }
    />
  );
}
