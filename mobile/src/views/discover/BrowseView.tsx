import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Skeleton, SkeletonGroup } from '~/atoms/Skeleton';
import { BuildGrid } from '~/components/builds/BuildGrid';
import { RecentSearches } from '~/components/discover/RecentSearches';
import { SectionHeader } from '~/components/discover/SectionHeader';
import { SET_THEME_TILE_HEIGHT, SetThemeTile } from '~/components/discover/SetThemeTile';
import { QueryBanner } from '~/components/states/QueryBanner';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import { useTabListRef } from '~/hooks/discover/useTabListRef';
import { useQueryState } from '~/hooks/useQueryState';
import { api, type ThemeSummary, useListThemesQuery } from '~/store/api';
import { radii, spacing } from '~/styles/theme';
import { sortByBuildCount } from '~/utils/discover/sortByBuildCount';

const SKELETON_TILE_COUNT = 10;
const MAX_COUNT_AGE_SECONDS = 60;

type BrowseViewProps = { onSelectRecentSearch: (text: string) => void };

export function BrowseView({ onSelectRecentSearch }: BrowseViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const listRef = useTabListRef<ThemeSummary>();
  const query = useQueryState(useListThemesQuery());
  const prefetchThemes = api.usePrefetch('listThemes', { ifOlderThan: MAX_COUNT_AGE_SECONDS });
  useFocusEffect(
    useCallback(() => {
      void prefetchThemes();
    }, [prefetchThemes])
  );

  return (
    <>
      <QueryBanner queries={[query]} />
      <BuildGrid
        ref={listRef}
        data={sortByBuildCount(query.data?.items ?? [])}
        keyExtractor={({ slug }) => slug}
        renderTile={(setTheme) => <SetThemeTile setTheme={setTheme} />}
        isRefreshing={query.isRefreshing}
        onRefresh={query.refresh}
        ListHeaderComponent={
          <>
            <RecentSearches onSelect={onSelectRecentSearch} />
            <SectionHeader title={t('search.browse')} />
          </>
        }
        ListEmptyComponent={query.error ? <QueryErrorState query={query} /> : <BrowseSkeleton />}
      />
    </>
  );
}

function BrowseSkeleton(): ReactElement {
  return (
    <SkeletonGrid>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <SkeletonTile key={index} width="40%" height={SET_THEME_TILE_HEIGHT} radius={radii.card} />
      ))}
    </SkeletonGrid>
  );
}

const SkeletonGrid = styled(SkeletonGroup)`
  flex-flow: row wrap;
  gap: ${spacing.md}px;
  padding: 0 ${spacing.screen}px;
`;

const SkeletonTile = styled(Skeleton)`
  flex-grow: 1;
`;
