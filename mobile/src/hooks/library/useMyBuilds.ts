import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useDraftActions } from '~/hooks/drafts/useDraftActions';
import { useFilteredLibrary, type FilteredLibrary } from '~/hooks/library/useFilteredLibrary';
import { useLibrary, type Library } from '~/hooks/library/useLibrary';
import { useSelection, type Selection } from '~/hooks/library/useSelection';
import { CLOSED_SEARCH } from '~/store/library/libraryFiltersSlice';
import type { LibraryItem } from '~/utils/library/libraryItems';

/** Holds ids, so that an open sheet follows a build whose status changes. */
export type LibrarySheet = { name: 'menu' | 'move' | 'delete'; itemIds: string[] };

export interface MyBuilds extends Library, FilteredLibrary, Selection {
  sheet: LibrarySheet | null;
  setSheet: (sheet: LibrarySheet | null) => void;
  openItem: (item: LibraryItem) => void;
}

/** The props of every section of My Builds. */
export type MyBuildsProps = { myBuilds: MyBuilds };

export function useMyBuilds(): MyBuilds {
  const navigation = useNavigation();
  const library = useLibrary();
  const filteredLibrary = useFilteredLibrary(library);
  const selection = useSelection(library.items);
  const { continueDraft } = useDraftActions();
  const [sheet, setSheet] = useState<LibrarySheet | null>(null);
  useModeDismissal(filteredLibrary, selection);

  const openItem = useCallback(
    ({ id, kind, status }: LibraryItem) => {
      if (kind === 'build') {
        navigation.navigate('BuildDetail', { buildId: id });
      } else if (status === 'draft' || status === 'problem') {
        continueDraft(id);
      } else {
        // Opening the draft would stop its upload.
        setSheet({ name: 'menu', itemIds: [id] });
      }
    },
    [continueDraft, navigation]
  );

  return { ...library, ...filteredLibrary, ...selection, sheet, setSheet, openItem };
}

/** Android's back button ends the selection, then the search. Leaving the tab ends the selection. */
function useModeDismissal(
  { filters: { isSearchOpen }, changeFilters }: FilteredLibrary,
  { selectedIds, endSelection }: Selection
): void {
  const isSelecting = selectedIds !== null;

  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (isSelecting) {
          endSelection();
        } else if (isSearchOpen) {
          changeFilters(CLOSED_SEARCH);
        }
        return isSelecting || isSearchOpen;
      });
      return () => subscription.remove();
    }, [changeFilters, endSelection, isSearchOpen, isSelecting])
  );
}
