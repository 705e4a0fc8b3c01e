import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '~/styles/AppThemeProvider';

/** Settings of the phone, not of an account: a sign-out keeps them. */
interface PreferencesState {
  appearance: Appearance;
  /** #RRGGBB, or null for the viewer's default. */
  viewerBackgroundColor: string | null;
  /** The last colour from the picker. It is kept while a swatch is selected. */
  viewerCustomColor: string | null;
  hasSeenCaptureTips: boolean;
}

const initialState: PreferencesState = {
  appearance: 'system',
  viewerBackgroundColor: null,
  viewerCustomColor: null,
  hasSeenCaptureTips: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    setAppearance(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
    setViewerBackgroundColor(state, { payload }: PayloadAction<string | null>) {
      state.viewerBackgroundColor = payload;
    },
    setViewerCustomColor(state, { payload }: PayloadAction<string>) {
      state.viewerBackgroundColor = payload;
      state.viewerCustomColor = payload;
    },
    captureTipsSeen(state) {
      state.hasSeenCaptureTips = true;
    },
  },
  selectors: {
    selectHasSeenCaptureTips: (state) => state.hasSeenCaptureTips,
    selectAppearance: (state) => state.appearance,
    selectViewerBackgroundColor: (state) => state.viewerBackgroundColor,
    selectViewerCustomColor: (state) => state.viewerCustomColor,
  },
});

export const { captureTipsSeen, setAppearance, setViewerBackgroundColor, setViewerCustomColor } =
  preferencesSlice.actions;
export const {
  selectAppearance,
  selectHasSeenCaptureTips,
  selectViewerBackgroundColor,
  selectViewerCustomColor,
} = preferencesSlice.selectors;
