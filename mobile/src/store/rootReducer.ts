import { bindActionCreators, combineReducers, type Dispatch, type Reducer } from '@reduxjs/toolkit';

import type { Services } from '~/services/Services';

import { api } from './api';
import { deepLinkSlice } from './deepLinkSlice';
import { recentSearchesSlice } from './discover/recentSearchesSlice';
import { DRAFTS_FORMAT, draftsSlice, draftWriteEnded } from './drafts/draftsSlice';
import { uploadQueueSlice } from './drafts/uploadQueueSlice';
import { waitForDraftReadDecision } from './drafts/waitForDraftReadDecision';
import { libraryFiltersSlice } from './library/libraryFiltersSlice';
import { librarySlice } from './library/librarySlice';
import { networkSlice } from './networkSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferencesSlice';
import { pendingFollowsSlice } from './profile/pendingFollowsSlice';
import { sessionSlice } from './sessionSlice';

const reducers = {
  api: api.reducer,
  deepLink: deepLinkSlice.reducer,
  drafts: draftsSlice.reducer,
  library: librarySlice.reducer,
  libraryFilters: libraryFiltersSlice.reducer,
  network: networkSlice.reducer,
  pendingFollows: pendingFollowsSlice.reducer,
  preferences: preferencesSlice.reducer,
  recentSearches: recentSearchesSlice.reducer,
  session: sessionSlice.reducer,
  uploadQueue: uploadQueueSlice.reducer,
};

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };

export function createRootReducer(services: Services, dispatch: Dispatch): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    drafts: persistSlice(draftsSlice, services, {
      ...DRAFTS_FORMAT,
      whitelist: ['items', 'activeDraftId', 'deletions'],
      waitForReadDecision: () => waitForDraftReadDecision(dispatch),
      onWriteEnd: bindActionCreators(draftWriteEnded, dispatch),
    }),
    library: persistSlice(librarySlice, services, {
      version: 1,
      whitelist: ['buildsById', 'hasSynced', 'unannouncedIds'],
    }),
    preferences: persistSlice(preferencesSlice, services, { version: 1 }),
    recentSearches: persistSlice(recentSearchesSlice, services, { version: 1 }),
    session: persistSlice(sessionSlice, services, { version: 1, whitelist: ['account'] }),
  });
}
