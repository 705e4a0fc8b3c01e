import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { type Account, api } from './api';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The last account received. It is persisted, so that the app opens offline. */
  account: Account | null;
  hasSignInFailed: boolean;
}

export interface SessionEnd {
  accountId: string | null;
  /** After `expired` the user did not choose to leave, so the account's drafts must be kept. */
  reason: 'signedOut' | 'expired';
}

const initialState: SessionState = { status: 'restoring', account: null, hasSignInFailed: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
      state.hasSignInFailed = false;
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>): SessionState => ({
      status: 'signedOut',
      account: null,
      hasSignInFailed: payload.reason === 'expired',
    }),
    signInStarted(state) {
      state.hasSignInFailed = false;
    },
    signInFailed(state) {
      state.hasSignInFailed = true;
    },
  },
  extraReducers: (builder) => {
    const isAccountResponse = isAnyOf(
      api.endpoints.getAccount.matchFulfilled,
      api.endpoints.saveProfile.matchFulfilled,
      api.endpoints.uploadAvatar.matchFulfilled,
      api.endpoints.deleteAvatar.matchFulfilled,
      api.endpoints.submitPurchase.matchFulfilled
    );
    builder.addMatcher(isAccountResponse, (state, { payload }) => {
      if (state.status === 'signedIn') {
        state.account = payload;
      }
    });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
    selectAccountId: (state) => state.account?.id ?? null,
    selectHasSignInFailed: (state) => state.hasSignInFailed,
  },
});

export const { sessionStarted, sessionEnded, signInStarted, signInFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectAccount, selectAccountId, selectHasSignInFailed } =
  sessionSlice.selectors;
