import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SortOrder } from '~/utils/library/sortItems';

import type { ThemeSlug } from '../api';
import { draftSubmitted } from '../drafts/draftsSlice';
import { sessionEnded } from '../sessionSlice';

export interface LibraryFilters {
  /** Undefined shows every build, and null shows Unsorted. */
  collectionId: string | null | undefined;
  isSearchOpen: boolean;
  searchText: string;
  themeSlug: ThemeSlug | null;
  sortOrder: SortOrder;
}

export const CLOSED_SEARCH = { isSearchOpen: false, searchText: '', themeSlug: null };

const initialState: LibraryFilters = {
  ...CLOSED_SEARCH,
  collectionId: undefined,
  sortOrder: 'newest',
};

export const libraryFiltersSlice = createSlice({
  name: 'libraryFilters',
  initialState,
  reducers: {
    libraryFiltersChanged: (state, { payload }: PayloadAction<Partial<LibraryFilters>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    // Generate returns to My Builds, where no filter may hide the new tile. A new object also
    // scrolls the grid to the top.
    builder.addCase(draftSubmitted, () => ({ ...initialState }));
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectLibraryFilters: (state) => state },
});

export const { libraryFiltersChanged } = libraryFiltersSlice.actions;
export const { selectLibraryFilters } = libraryFiltersSlice.selectors;
