import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { Fill, Row } from '~/atoms/Flex';
import { IconButton } from '~/atoms/IconButton';
import { SearchField } from '~/atoms/forms/SearchField';
import { HeaderButton } from '~/components/layout/HeaderButton';
import { LargeHeader } from '~/components/layout/LargeHeader';
import { ScreenHeader } from '~/components/layout/ScreenHeader';
import type { MyBuildsProps } from '~/hooks/library/useMyBuilds';
import { CLOSED_SEARCH } from '~/store/library/libraryFiltersSlice';
import { sizes, spacing } from '~/styles/theme';

export function LibraryHeader({ myBuilds }: MyBuildsProps): ReactElement {
  const isSelecting = myBuilds.selectedIds !== null;
  const { isSearchOpen } = myBuilds.filters;

  return (
    <>
      {isSelecting && <SelectionHeader myBuilds={myBuilds} />}
      {isSearchOpen && <SearchHeader myBuilds={myBuilds} />}
      {!isSelecting && !isSearchOpen && <TitleHeader myBuilds={myBuilds} />}
    </>
  );
}

function TitleHeader({ myBuilds }: MyBuildsProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();

  return (
    <LargeHeader
      title={t('common:tabs.myBuilds')}
      actions={
        <>
          {myBuilds.items.length > 0 && (
            <>
              <IconButton
                icon="magnify"
                label={t('search.open')}
                onPress={() => myBuilds.changeFilters({ isSearchOpen: true })}
              />
              <IconButton
                icon="checkbox-multiple-marked-outline"
                label={t('selection.start')}
                onPress={() => myBuilds.startSelection([])}
              />
            </>
          )}
          <IconButton
            icon="folder-plus-outline"
            label={t('collection.newTitle')}
            onPress={() => navigation.navigate('CollectionEditor', {})}
          />
        </>
      }
    />
  );
}

function SearchHeader({ myBuilds: { filters, changeFilters } }: MyBuildsProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);

  return (
    <SearchRow $gap="sm">
      <Fill>
        <SearchField
          autoFocus
          placeholder={t('search.placeholder')}
          value={filters.searchText}
          onChangeText={(searchText) => changeFilters({ searchText })}
        />
      </Fill>
      <HeaderButton
        label={t('common:actions.cancel')}
        onPress={() => changeFilters(CLOSED_SEARCH)}
      />
    </SearchRow>
  );
}

function SelectionHeader({ myBuilds }: MyBuildsProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'selection' });
  const { visibleItems, selectedIds, selectedItems, setSelected, endSelection } = myBuilds;
  const visibleIds = visibleItems.map(({ id }) => id);
  const isAllSelected = visibleIds.length > 0 && visibleIds.every((id) => selectedIds?.has(id));

  return (
    <ScreenHeader
      backKind="close"
      title={t('count', { count: selectedItems.length })}
      onBack={endSelection}
      actions={
        <HeaderButton
          label={t(isAllSelected ? 'clear' : 'selectAll')}
          onPress={() => setSelected(visibleIds, !isAllSelected)}
        />
      }
    />
  );
}

const SearchRow = styled(Row)`
  min-height: ${sizes.header}px;
  padding: 0 ${spacing.screen}px;
`;
