import { isAnyOf } from '@reduxjs/toolkit';

import { libraryApi } from './libraryApi';
import { selectLibraryBuilds, selectUnannouncedBuilds } from './librarySlice';
import { api } from '../api';
import { selectDrafts } from '../drafts/draftSelectors';
import { draftMoved } from '../drafts/draftsSlice';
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

function addCollectionListeners(startListening: AppStartListening): void {
  // A new collection is selected at once, before the list has been refetched.
  startListening({
    matcher: api.endpoints.createCollection.matchFulfilled,
    effect: ({ payload: collection }, { dispatch }) => {
      dispatch(
        api.util.updateQueryData('listCollections', undefined, (list) => {
          list.items = [...list.items.filter(({ id }) => id !== collection.id), collection];
        })
      );
    },
  });

  // The server moves a deleted collection's builds to Unsorted, but it does not know the drafts.
  startListening({
    matcher: api.endpoints.deleteCollection.matchFulfilled,
    effect: ({ meta }, { dispatch, getState }) => {
      selectDrafts(getState())
        .filter(({ values }) => values.collectionId === meta.arg.originalArgs.id)
        .forEach(({ id }) => dispatch(draftMoved({ draftId: id, collectionId: null })));
    },
  });
}

export function addLibraryListeners(startListening: AppStartListening): void {
  addCompletionListener(startListening);
  addThumbnailListener(startListening);
  addCollectionListeners(startListening);
}
