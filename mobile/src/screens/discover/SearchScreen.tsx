import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { SearchField } from '~/atoms/forms/SearchField';
import { LargeHeader } from '~/components/layout/LargeHeader';
import { Screen } from '~/components/layout/Screen';
import { SetThemeChips } from '~/components/setThemes/SetThemeChips';
import { useChipSetThemes } from '~/hooks/discover/useChipSetThemes';
import { type Search, useSearch } from '~/hooks/discover/useSearch';
import { inputLimits } from '~/store/api';
import { spacing } from '~/styles/theme';
import { BrowseView } from '~/views/discover/BrowseView';
import { BuildResultsView } from '~/views/discover/BuildResultsView';
import { BuilderResultsView } from '~/views/discover/BuilderResultsView';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation(['discover', 'common']);
  const setThemes = useChipSetThemes();
  const search = useSearch();

  return (
    <Screen>
      <LargeHeader
        title={t('common:tabs.search')}
        actions={
          search.queryText !== '' && (
            <SegmentedControl
              isCompact
              label={t('search.segments')}
              options={[
                { value: 'builds', label: t('search.builds') },
                { value: 'builders', label: t('search.builders') },
              ]}
              value={search.segment}
              onChange={search.setSegment}
            />
          )
        }
      />
      <FieldSlot>
        <SearchField
          placeholder={t('search.placeholder')}
          maxLength={inputLimits.SearchText.maxLength}
          value={search.typedText}
          onChangeText={search.changeText}
          onSubmitEditing={search.saveRecentSearch}
        />
      </FieldSlot>
      {search.segment === 'builds' && (
        <SetThemeChips
          hasAllChip={false}
          setThemes={setThemes}
          selectedSlug={search.themeSlug}
          onChange={search.setThemeSlug}
        />
      )}
      <SearchContent search={search} />
    </Screen>
  );
}

type SearchContentProps = { search: Search };

function SearchContent({ search }: SearchContentProps): ReactElement {
  if (search.queryText === '' && search.themeSlug === null) {
    return <BrowseView onSelectRecentSearch={search.changeText} />;
  }
  return search.segment === 'builders' ? (
    <BuilderResultsView search={search} />
  ) : (
    <BuildResultsView search={search} />
  );
}

const FieldSlot = styled.View`
  padding: 0 ${spacing.screen}px ${spacing.sm}px;
`;
