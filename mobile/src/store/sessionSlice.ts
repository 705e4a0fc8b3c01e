import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ExpiryReason } from '~/services/api/ApiClient';

import { type Account, api } from './api';

/** `failed` follows both a failed attempt and an expired session. */
export type SignInNotice = 'failed' | 'accountDeleted';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** The last account received. It is persisted, so that the app opens offline. */
  account: Account | null;
  /** The running `getAccount` began before a mutation and is ignored. Its tags start another. */
  isAccountRequestStale: boolean;
  signInNotice: SignInNotice | null;
}

interface SessionEnd {
  accountId: string | null;
  reason: 'signedOut' | ExpiryReason;
}

/** After `expired` the user did not choose to leave, so the account's drafts must be kept. */
export function shouldDeleteDrafts(reason: SessionEnd['reason']): boolean {
  return reason !== 'expired';
}

const initialState: SessionState = {
  status: 'restoring',
  account: null,
  isAccountRequestStale: false,
  signInNotice: null,
};

const NOTICES_BY_REASON: Record<SessionEnd['reason'], SignInNotice | null> = {
  signedOut: null,
  expired: 'failed',
  accountDeleted: 'accountDeleted',
};

const { endpoints } = api;

const isChangedAccountResponse = isAnyOf(
  endpoints.saveProfile.matchFulfilled,
  endpoints.uploadAvatar.matchFulfilled,
  endpoints.deleteAvatar.matchFulfilled,
  endpoints.submitPurchase.matchFulfilled
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.status = 'signedIn';
      state.signInNotice = null;
    },
    sessionEnded: (_state, { payload }: PayloadAction<SessionEnd>): SessionState => ({
      ...initialState,
      status: 'signedOut',
      signInNotice: NOTICES_BY_REASON[payload.reason],
    }),
    signInStarted(state) {
      state.signInNotice = null;
    },
    signInFailed(state) {
      state.signInNotice = 'failed';
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(endpoints.getAccount.matchPending, (state) => {
        state.isAccountRequestStale = false;
      })
      .addMatcher(endpoints.getAccount.matchFulfilled, (state, { payload }) => {
        if (state.status === 'signedIn' && !state.isAccountRequestStale) {
          state.account = payload;
        }
      })
      .addMatcher(isChangedAccountResponse, (state, { payload }) => {
        if (state.status === 'signedIn') {
          state.account = payload;
          state.isAccountRequestStale = true;
        }
      });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectAccount: (state) => state.account,
    selectAccountId: (state) => state.account?.id ?? null,
    selectSignInNotice: (state) => state.signInNotice,
  },
});

export const { sessionStarted, sessionEnded, signInStarted, signInFailed } = sessionSlice.actions;
export const { selectSessionStatus, selectAccount, selectAccountId, selectSignInNotice } =
  sessionSlice.selectors;
