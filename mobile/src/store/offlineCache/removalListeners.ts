import type { ResponseCache } from '~/services/storage/responseCache';

import { api, isNotFoundError } from '../api';
import { libraryApi } from '../library/libraryApi';
import type { AppStartListening, AppThunk } from '../types';

/** What was deleted, hidden or blocked must not reappear offline. */
export function addRemovalListeners(startListening: AppStartListening, cache: ResponseCache): void {
  const deleteSavedBuilds =
    (buildIds: string[]): AppThunk<Promise<void>> =>
    async (_dispatch, _getState, { modelCache }) => {
      await cache.deleteResponsesContaining(buildIds);
      await Promise.all(buildIds.map((buildId) => modelCache.deleteBuildModels(buildId)));
    };

  startListening({
    matcher: api.endpoints.getBuild.matchRejected,
    effect: async ({ payload, meta }, { dispatch }) => {
      if (isNotFoundError(payload)) {
        await dispatch(deleteSavedBuilds([meta.arg.originalArgs.id]));
        dispatch(api.util.invalidateTags(['BuildList', 'Collection', 'Builder']));
      }
    },
  });
  startListening({
    matcher: api.endpoints.deleteBuild.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(deleteSavedBuilds([meta.arg.originalArgs.id])),
  });
  startListening({
    matcher: api.endpoints.deleteBuilds.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(deleteSavedBuilds(meta.arg.originalArgs.body.buildIds)),
  });
  startListening({
    matcher: libraryApi.endpoints.syncLibrary.matchFulfilled,
    effect: async (_action, { dispatch, getOriginalState, getState }) => {
      const previousIds = Object.keys(getOriginalState().library.buildsById);
      const deletedIds = previousIds.filter((id) => !(id in getState().library.buildsById));
      if (deletedIds.length > 0) {
        await dispatch(deleteSavedBuilds(deletedIds));
      }
    },
  });
  startListening({
    matcher: api.endpoints.hideBuild.matchFulfilled,
    effect: ({ meta }) => cache.deleteResponsesContaining([meta.arg.originalArgs.id]),
  });

  startListening({
    matcher: api.endpoints.blockUser.matchFulfilled,
    effect: ({ meta }) => cache.deleteResponsesContaining([meta.arg.originalArgs.body.userId]),
  });
}
