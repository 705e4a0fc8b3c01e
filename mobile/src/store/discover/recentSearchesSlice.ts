import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '~/store/sessionSlice';

const MAX_RECENT_SEARCH_COUNT = 8;

interface RecentSearchesState {
  /** Newest first. */
  texts: string[];
}

const initialState: RecentSearchesState = { texts: [] };

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    addRecentSearch(state, { payload: text }: PayloadAction<string>) {
      const otherTexts = state.texts.filter((other) => other.toLowerCase() !== text.toLowerCase());
      state.texts = [text, ...otherTexts].slice(0, MAX_RECENT_SEARCH_COUNT);
    },
    clearRecentSearches: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectRecentSearches: (state) => state.texts },
});

export const { addRecentSearch, clearRecentSearches } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
