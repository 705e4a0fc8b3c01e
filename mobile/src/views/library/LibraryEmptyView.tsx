import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '~/atoms/Icon';
import { EmptyState } from '~/components/states/EmptyState';
import { QueryErrorState } from '~/components/states/QueryErrorState';
import type { MyBuildsProps } from '~/hooks/library/useMyBuilds';

type EmptyKind = 'library' | 'search' | 'collection' | 'unsorted';

const ICONS: Partial<Record<EmptyKind, IconName>> = {
  search: 'magnify',
  collection: 'folder-open-outline',
  unsorted: 'check-all',
};

export function LibraryEmptyView({ myBuilds }: MyBuildsProps): ReactElement {
  const { t } = useTranslation('library', { keyPrefix: 'empty' });
  const navigation = useNavigation();
  const { items, filters, selectedCollection, changeFilters, startSelection } = myBuilds;

  function clearFilters(): void {
    changeFilters({ collectionId: undefined, searchText: '', themeSlug: null });
  }

  const renderState = (kind: EmptyKind, onPress: () => void): ReactElement => (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`${kind}.title`)}
      message={t(`${kind}.message`)}
      action={{ label: t(`${kind}.action`), onPress }}
    />
  );

  if (!myBuilds.hasSynced) {
    return <QueryErrorState query={myBuilds} />;
  }
  if (items.length === 0) {
    return renderState('library', () => navigation.navigate('Tabs', { screen: 'Capture' }));
  }
  if (filters.searchText !== '' || filters.themeSlug !== null) {
    return renderState('search', clearFilters);
  }
  if (selectedCollection) {
    return renderState('collection', () => {
      clearFilters();
      startSelection([], selectedCollection);
    });
  }
  return renderState('unsorted', clearFilters);
}
