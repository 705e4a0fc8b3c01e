import type { ExpiryReason } from '~/services/api/ApiClient';

import { type Account, api, toApiError } from './api';
import {
  selectAccountId,
  selectSessionStatus,
  sessionEnded,
  sessionStarted,
  signInFailed,
  signInStarted,
} from './sessionSlice';
import type { AppThunk } from './types';

/** Runs once at launch, after rehydration. It needs no connection. */
export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, crashReporting }) => {
    const hasSession = await api.hasSession().catch((error: unknown) => {
      // Unreadable secure storage leads to Sign-in instead of an endless splash screen.
      crashReporting.reportError(error);
      return false;
    });
    if (hasSession) {
      dispatch(sessionStarted());
      return;
    }
    // An account without a token was restored from a backup, which excludes secure storage.
    const accountId = selectAccountId(getState());
    dispatch(sessionEnded({ accountId, reason: accountId ? 'expired' : 'signedOut' }));
  };

export const signIn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api, auth, crashReporting }) => {
    dispatch(signInStarted());
    try {
      const grant = await auth.requestAuthorization();
      if (grant) {
        await api.startSession(grant);
        dispatch(sessionStarted());
      }
    } catch (error) {
      const { status, code } = toApiError(error);
      crashReporting.recordApiFailure({ endpoint: 'createSession', status, code });
      dispatch(signInFailed());
    }
  };

/** Deletes the account's caches and drafts from the phone. Warn about the drafts first. */
export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, crashReporting }) => {
    dispatch(sessionEnded({ accountId: selectAccountId(getState()), reason: 'signedOut' }));
    await api.endSession().catch(crashReporting.reportError);
  };

/** Bypasses the query cache. The response also updates the stored account. */
export const fetchAccount = (): AppThunk<Promise<Account>> => (dispatch) =>
  dispatch(
    api.endpoints.getAccount.initiate(undefined, { forceRefetch: true, subscribe: false })
  ).unwrap();

export const expireSession =
  (reason: ExpiryReason): AppThunk =>
  (dispatch, getState) => {
    // A request that was in flight during a sign-out also finds no refresh token.
    if (selectSessionStatus(getState()) === 'signedIn') {
      dispatch(sessionEnded({ accountId: selectAccountId(getState()), reason }));
    }
  };
