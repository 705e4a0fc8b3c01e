import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DeepLink } from '~/utils/parseDeepLink';

interface DeepLinkState {
  /** Waits here until the user has signed in and set up a profile. */
  pendingLink: DeepLink | null;
}

const initialState: DeepLinkState = { pendingLink: null };

export const deepLinkSlice = createSlice({
  name: 'deepLink',
  initialState,
  reducers: {
    deepLinkReceived(state, { payload }: PayloadAction<DeepLink>) {
      state.pendingLink = payload;
    },
    deepLinkOpened(state) {
      state.pendingLink = null;
    },
  },
  selectors: { selectPendingLink: (state) => state.pendingLink },
});

export const { deepLinkReceived, deepLinkOpened } = deepLinkSlice.actions;
export const { selectPendingLink } = deepLinkSlice.selectors;
