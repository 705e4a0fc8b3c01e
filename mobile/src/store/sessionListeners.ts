import { getAccountDirectory } from '~/services/files/accountDirectory';
import { SHARED_FILE_DIRECTORY } from '~/services/sharing/SharingService';

import { api } from './api';
import { selectAccountId, sessionEnded, shouldDeleteDrafts } from './sessionSlice';
import type { AppStartListening } from './types';

export function addSessionListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectAccountId(state) !== selectAccountId(previousState),
    effect: (_action, { extra, getState }) =>
      extra.crashReporting.setUserId(selectAccountId(getState())),
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { accountId, reason } }, { dispatch, extra }) => {
      const { files, modelCache } = extra;
      // This also aborts the running requests, so that no response reaches the next account.
      dispatch(api.util.resetApiState());
      const deletions = [
        modelCache.deleteAllModels(),
        files.clearImageCache(),
        files.cache.deleteDirectory(SHARED_FILE_DIRECTORY),
      ];
      if (shouldDeleteDrafts(reason) && accountId) {
        deletions.push(files.documents.deleteDirectory(getAccountDirectory(accountId)));
      }
      await Promise.all(deletions);
    },
  });
}
