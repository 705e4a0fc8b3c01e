import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BuildGrid, BuildGridSkeleton } from '~/components/builds/BuildGrid';
import { NoBuildsState } from '~/components/discover/NoBuildsState';
import { PublishedBuildTile } from '~/components/discover/PublishedBuildTile';
import { ResultsFrame } from '~/components/discover/ResultsFrame';
import { EmptyState } from '~/components/states/EmptyState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import type { Search } from '~/hooks/discover/useSearch';
import { useSearchResults } from '~/hooks/discover/useSearchResults';
import { useSetThemes } from '~/hooks/useSetThemes';
import type { BuildSummary, SearchResults } from '~/store/api';

const getBuilds = (page: SearchResults): BuildSummary[] => page.builds;

type BuildResultsViewProps = { search: Search };

export function BuildResultsView({ search }: BuildResultsViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const { list, listRef, isOutdated } = useSearchResults(
    { type: 'builds', q: search.queryText, theme: search.themeSlug ?? undefined },
    getBuilds
  );

  return (
    <ResultsFrame $isOutdated={isOutdated}>
      <QueryBanner queries={[list]} />
      <BuildGrid
        ref={listRef}
        {...list.listProps}
        data={list.items}
        keyExtractor={({ id }) => id}
        renderTile={(build) => (
          <PublishedBuildTile build={build} onOpen={search.saveRecentSearch} />
        )}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            skeleton={<BuildGridSkeleton />}
            offlineMessage={t('search.offline')}>
            <NoBuildMatches search={search} />
          </ListPlaceholder>
        }
      />
    </ResultsFrame>
  );
}

function NoBuildMatches({ search }: BuildResultsViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const { getSetTheme } = useSetThemes();
  const { queryText: text, themeSlug, setThemeSlug, setSegment } = search;

  if (text === '') {
    return <NoBuildsState themeSlug={themeSlug} />;
  }
  const advice = themeSlug
    ? {
        message: t('noMatches.buildsInSetTheme', { text, name: getSetTheme(themeSlug).name }),
        action: { label: t('noMatches.searchAllThemes'), onPress: () => setThemeSlug(null) },
      }
    : {
        message: t('noMatches.builds', { text }),
        action: { label: t('noMatches.searchBuilders'), onPress: () => setSegment('builders') },
      };
  return <EmptyState icon="magnify" title={t('noMatches.title')} {...advice} />;
}
