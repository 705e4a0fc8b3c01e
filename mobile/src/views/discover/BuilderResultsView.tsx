import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultsFrame } from '~/components/discover/ResultsFrame';
import { BuilderList } from '~/components/profile/BuilderList';
import { BuilderListSkeleton } from '~/components/profile/BuilderRow';
import { EmptyState } from '~/components/states/EmptyState';
import { ListPlaceholder } from '~/components/states/ListPlaceholder';
import { QueryBanner } from '~/components/states/QueryBanner';
import type { Search } from '~/hooks/discover/useSearch';
import { useSearchResults } from '~/hooks/discover/useSearchResults';
import type { Builder, SearchResults } from '~/store/api';

const getBuilders = (page: SearchResults): Builder[] => page.builders;

type BuilderResultsViewProps = { search: Search };

export function BuilderResultsView({ search }: BuilderResultsViewProps): ReactElement {
  const { t } = useTranslation('discover');
  const { queryText, setSegment, saveRecentSearch } = search;
  const { list, listRef, isOutdated } = useSearchResults(
    { type: 'builders', q: queryText },
    getBuilders
  );

  return (
    <ResultsFrame $isOutdated={isOutdated}>
      <QueryBanner queries={[list]} />
      <BuilderList
        ref={listRef}
        {...list.listProps}
        data={list.items}
        onOpen={saveRecentSearch}
        ListEmptyComponent={
          <ListPlaceholder
            list={list}
            skeleton={<BuilderListSkeleton />}
            offlineMessage={t('search.offline')}>
            <EmptyState
              icon="account-search-outline"
              title={t('noMatches.title')}
              message={t('noMatches.builders', { text: queryText })}
              action={{ label: t('noMatches.searchBuilds'), onPress: () => setSegment('builds') }}
            />
          </ListPlaceholder>
        }
      />
    </ResultsFrame>
  );
}
