import type { ReactElement } from 'react';

import { DraftWriteNotice } from '~/components/drafts/DraftWriteNotice';
import { Screen } from '~/components/layout/Screen';
import { CollectionChips, CollectionChipsSkeleton } from '~/components/library/CollectionChips';
import { StaleDataBanner } from '~/components/states/StaleDataBanner';
import { useMyBuilds } from '~/hooks/library/useMyBuilds';
import { useIsOnline } from '~/hooks/useIsOnline';
import type { TabScreenProps } from '~/navigation/routes';
import { LibraryGrid } from '~/views/library/LibraryGrid';
import { LibraryHeader } from '~/views/library/LibraryHeader';
import { LibrarySheets } from '~/views/library/LibrarySheets';
import { SelectionFooter } from '~/views/library/SelectionFooter';

export function MyBuildsScreen({ navigation }: TabScreenProps<'MyBuilds'>): ReactElement {
  const isOnline = useIsOnline();
  const myBuilds = useMyBuilds();
  const { items, collections, hasSynced, error } = myBuilds;

  return (
    <Screen>
      <LibraryHeader myBuilds={myBuilds} />
      <DraftWriteNotice />
      {(hasSynced || items.length > 0) && (
        <StaleDataBanner
          isOffline={!isOnline}
          hasError={error !== undefined}
          onRetry={myBuilds.refresh}
        />
      )}
      {(items.length > 0 || (hasSynced && collections.length > 0)) && (
        <CollectionChips
          collections={collections}
          items={items}
          selectedId={myBuilds.filters.collectionId}
          onSelect={(collectionId) => myBuilds.changeFilters({ collectionId })}
          onEdit={(collectionId) => navigation.navigate('CollectionEditor', { collectionId })}
        />
      )}
      {items.length === 0 && !hasSynced && !error && <CollectionChipsSkeleton />}
      <LibraryGrid myBuilds={myBuilds} />
      {myBuilds.selectedIds && <SelectionFooter myBuilds={myBuilds} />}
      <LibrarySheets myBuilds={myBuilds} />
    </Screen>
  );
}
