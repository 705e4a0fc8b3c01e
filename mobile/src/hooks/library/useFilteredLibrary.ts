import { useCallback, useDeferredValue, useMemo } from 'react';

import type { Library } from '~/hooks/library/useLibrary';
import { useSetThemes } from '~/hooks/useSetThemes';
import { enumValues, type Collection } from '~/store/api';
import { useAppDispatch, useAppSelector } from '~/store/hooks';
import {
  libraryFiltersChanged,
  selectLibraryFilters,
  type LibraryFilters,
} from '~/store/library/libraryFiltersSlice';
import type { SetTheme } from '~/styles/setThemes';
import type { LibraryItem } from '~/utils/library/libraryItems';
import { listIndexWords, matchesQueryWords, splitSearchWords } from '~/utils/library/searchText';
import { sortItems } from '~/utils/library/sortItems';

export interface FilteredLibrary {
  filters: LibraryFilters;
  changeFilters: (changes: Partial<LibraryFilters>) => void;
  visibleItems: LibraryItem[];
  selectedCollection: Collection | undefined;
  /** The set themes that occur in the library. */
  setThemes: SetTheme[];
}

export function useFilteredLibrary({ items, collections }: Library): FilteredLibrary {
  const dispatch = useAppDispatch();
  const { getSetTheme } = useSetThemes();
  const storedFilters = useAppSelector(selectLibraryFilters);
  const selectedCollection = collections.find(({ id }) => id === storedFilters.collectionId);
  const isCollectionDeleted = Boolean(storedFilters.collectionId) && !selectedCollection;
  const filters = useMemo(
    () => (isCollectionDeleted ? { ...storedFilters, collectionId: undefined } : storedFilters),
    [isCollectionDeleted, storedFilters]
  );
  // The search field and the chips respond first, and the grid follows.
  const { collectionId, searchText, themeSlug, sortOrder } = useDeferredValue(filters);

  const searchIndex = useMemo(
    () =>
      sortItems(items, sortOrder).map((item) => {
        const themeName = item.theme && getSetTheme(item.theme).name;
        return { item, words: listIndexWords([item.title, themeName, item.setNumber].join(' ')) };
      }),
    [getSetTheme, items, sortOrder]
  );

  const visibleItems = useMemo(() => {
    const queryWords = splitSearchWords(searchText);
    return searchIndex
      .filter(({ words }) => matchesQueryWords(words, queryWords))
      .map(({ item }) => item)
      .filter((item) => collectionId === undefined || item.collectionId === collectionId)
      .filter((item) => themeSlug === null || item.theme === themeSlug);
  }, [collectionId, searchIndex, searchText, themeSlug]);

  const setThemes = enumValues.ThemeSlug.filter(
    (slug) => slug === filters.themeSlug || items.some((item) => item.theme === slug)
  ).map(getSetTheme);

  const changeFilters = useCallback(
    (changes: Partial<LibraryFilters>) => dispatch(libraryFiltersChanged(changes)),
    [dispatch]
  );

  return { filters, changeFilters, visibleItems, selectedCollection, setThemes };
}
