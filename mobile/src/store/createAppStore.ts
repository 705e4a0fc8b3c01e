import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistStore, REHYDRATE } from 'redux-persist';

import type { Services } from '~/services/Services';
import { createResponseCache } from '~/services/storage/responseCache';

import { api } from './api';
import { addDraftListeners } from './drafts/draftListeners';
import { restoreDraftBackups } from './drafts/restoreDraftBackups';
import { addLibraryListeners } from './library/libraryListeners';
import { addRemovalListeners } from './offlineCache/removalListeners';
import { addResponseListeners } from './offlineCache/responseListeners';
import { createRootReducer } from './rootReducer';
import { addSessionListeners } from './sessionListeners';
import { expireSession, restoreSession } from './sessionThunks';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** The session status leaves `restoring` once every persisted slice has been loaded. */
export function createAppStore(services: Services): AppStore {
  const { middleware: listenerMiddleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    Services
  >({ extra: services, onError: (error) => services.crashReporting.reportError(error) });
  addSessionListeners(startListening);
  addDraftListeners(startListening);
  addLibraryListeners(startListening);
  const responseCache = createResponseCache(services.storage);
  addResponseListeners(startListening, responseCache);
  addRemovalListeners(startListening, responseCache);

  const store: AppStore = configureStore({
    reducer: createRootReducer(services, (action) => store.dispatch(action)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Immer already freezes the state of every slice.
        immutableCheck: false,
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST, REHYDRATE],
          // The API state is large, and holds nothing but parsed JSON.
          ignoredPaths: [api.reducerPath],
          warnAfter: 500,
        },
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });

  services.api.setSessionExpiredListener((reason) => store.dispatch(expireSession(reason)));
  const persistor = persistStore(store, null, () => {
    void store.dispatch(restoreSession());
    store.dispatch(restoreDraftBackups(persistor)).catch(services.crashReporting.reportError);
  });
  return store;
}
