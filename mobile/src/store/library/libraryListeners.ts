import { isAnyOf } from '@reduxjs/toolkit';

import { libraryApi } from './libraryApi';
import { selectLibraryBuilds, selectUnannouncedBuilds } from './librarySlice';
import { api } from '../api';
import { sessionEnded } from '../sessionSlice';
import type { AppStartListening } from '../types';

/** A finished job changes the covers of its collection, and a failed one refunds the quota. */
function addCompletionListener(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnannouncedBuilds(state).length > selectUnannouncedBuilds(previousState).length,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Account', 'BuildDetail', 'Collection']));
    },
  });
}

/** Downloads the thumbnails one at a time, so that tiles never scrolled to also show offline. */
function addThumbnailListener(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(libraryApi.endpoints.syncLibrary.matchFulfilled, sessionEnded),
    effect: async (_action, { cancelActiveListeners, extra, getState, pause }) => {
      // After `sessionEnded` the library is empty, so this only stops the previous run.
      cancelActiveListeners();
      const urls = selectLibraryBuilds(getState()).flatMap(
        (build) => build.smallThumbnailUrl ?? []
      );
      for (const url of urls) {
        // A download fails whenever the connection drops. The next sync repeats it.
        await pause(Promise.allSettled([extra.files.cacheImage(url)]));
      }
    },
  });
}

export function addLibraryListeners(startListening: AppStartListening): void {
  addCompletionListener(startListening);
  addThumbnailListener(startListening);
}
