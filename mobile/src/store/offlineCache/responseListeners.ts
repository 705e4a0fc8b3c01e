import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { ResponseCache } from '~/services/storage/responseCache';

import { api, isNotFoundError } from '../api';
import { selectAccountId, sessionEnded } from '../sessionSlice';
import type { AppStartListening, AppThunk } from '../types';

// RTK Query discards a response soon after its screen closes, so its state is not persisted.
// These listeners copy responses to storage, and put the saved one into a query that starts
// without data. The query shows it while the request runs, and still has it if the request fails.

const SAVED_ENDPOINT_NAMES = [
  'getBuild',
  'getBuildAr',
  'getSharedBuild',
  'getCollection',
  'getFeedPages',
  'getProfile',
  'getTheme',
  'listBlockedUsers',
  'listCollectionBuildsPages',
  'listCollections',
  'listFollowersPages',
  'listFollowingPages',
  'listPlans',
  'listSuggestedBuilders',
  'listThemes',
  'listUserBuildsPages',
  'listUserCollections',
] as const;

const MAX_SAVED_PAGE_COUNT = 4;

type SavedEndpointName = (typeof SAVED_ENDPOINT_NAMES)[number];

interface QueryAction {
  type: string;
  payload: unknown;
  meta: { arg: { queryCacheKey: string; endpointName: SavedEndpointName; originalArgs: unknown } };
  [extraProperty: string]: unknown;
}

function matchSavedEndpoints(matcherName: 'matchPending' | 'matchFulfilled' | 'matchRejected') {
  return (action: unknown): action is QueryAction =>
    SAVED_ENDPOINT_NAMES.some((name) => api.endpoints[name][matcherName](action));
}

function limitPageCount({ payload, meta }: QueryAction): unknown {
  if (!meta.arg.endpointName.endsWith('Pages')) {
    return payload;
  }
  const { pages, pageParams } = payload as InfiniteData<unknown, unknown>;
  return {
    pages: pages.slice(0, MAX_SAVED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_SAVED_PAGE_COUNT),
  };
}

/** Replaces the data of the action's query, without changing its request status or error. */
const setQueryData =
  ({ meta }: QueryAction, value: unknown): AppThunk =>
  (dispatch) => {
    const entry = { endpointName: meta.arg.endpointName, arg: meta.arg.originalArgs, value };
    // TypeScript cannot correlate the name, argument and value of an endpoint chosen at run time.
    dispatch(api.util.upsertQueryEntries([entry as never], { keepRequestState: true }));
  };

export function addResponseListeners(
  startListening: AppStartListening,
  cache: ResponseCache
): void {
  startListening({
    matcher: matchSavedEndpoints('matchPending'),
    effect: async (action, { dispatch, getState }) => {
      const { queryCacheKey } = action.meta.arg;
      const accountId = selectAccountId(getState());
      const needsSavedResponse = (): boolean => {
        const query = getState().api.queries[queryCacheKey];
        const isSameAccount = selectAccountId(getState()) === accountId;
        return (
          isSameAccount && !!query && query.data === undefined && !isNotFoundError(query.error)
        );
      };
      if (!accountId || !needsSavedResponse()) {
        return;
      }
      const response = await cache.loadResponse(accountId, queryCacheKey);
      if (response !== undefined && needsSavedResponse()) {
        dispatch(setQueryData(action, response));
      }
    },
  });

  startListening({
    matcher: matchSavedEndpoints('matchFulfilled'),
    effect: async (action, { getState }) => {
      const accountId = selectAccountId(getState());
      if (accountId) {
        await cache.saveResponse(accountId, action.meta.arg.queryCacheKey, limitPageCount(action));
      }
    },
  });

  startListening({
    matcher: matchSavedEndpoints('matchRejected'),
    effect: async (action, { dispatch, getState }) => {
      const accountId = selectAccountId(getState());
      if (accountId && isNotFoundError(action.payload)) {
        dispatch(setQueryData(action, undefined));
        await cache.deleteResponse(accountId, action.meta.arg.queryCacheKey);
      }
    },
  });

  startListening({ actionCreator: sessionEnded, effect: () => cache.deleteAllResponses() });
}
