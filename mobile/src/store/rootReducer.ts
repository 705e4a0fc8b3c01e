import { combineReducers, type Reducer } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '~/services/storage/KeyValueStorage';

import { api } from './api';
import { deepLinkSlice } from './deepLinkSlice';
import { networkSlice } from './networkSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

const reducers = {
  api: api.reducer,
  deepLink: deepLinkSlice.reducer,
  network: networkSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };

export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    ...reducers,
    preferences: persistSlice(preferencesSlice, { storage, version: 1 }),
    session: persistSlice(sessionSlice, { storage, version: 1, whitelist: ['account'] }),
  });
}
