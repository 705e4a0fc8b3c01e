import { removeSliceBackups } from '~/services/storage/sliceBackups';

import { selectDrafts } from './draftSelectors';
import { draftCompleted, draftsSlice } from './draftsSlice';
import { libraryPageReceived } from '../library/libraryApi';
import { sessionEnded, shouldDeleteDrafts } from '../sessionSlice';
import type { AppStartListening, RootState } from '../types';

function listPhotoFileNames({ drafts }: RootState): string[] {
  return drafts.items.flatMap(({ photos }) =>
    Object.values(photos).map(({ fileName }) => fileName)
  );
}

export function addDraftListeners(startListening: AppStartListening): void {
  // A photo's file lives exactly as long as a draft refers to it.
  startListening({
    predicate: (_action, state, previousState) => state.drafts.items !== previousState.drafts.items,
    effect: async (_action, { extra: { files }, getOriginalState, getState }) => {
      const fileNames = new Set(listPhotoFileNames(getState()));
      const unusedFileNames = listPhotoFileNames(getOriginalState()).filter(
        (fileName) => !fileNames.has(fileName)
      );
      await Promise.all(unusedFileNames.map((fileName) => files.documents.deleteFile(fileName)));
    },
  });

  // Backups are deleted with the account's drafts. They cannot be parsed, so their text is searched.
  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { accountId, reason } }, { extra: { storage } }) => {
      if (shouldDeleteDrafts(reason) && accountId) {
        await removeSliceBackups(storage, draftsSlice.name, (backup) => backup.includes(accountId));
      }
    },
  });

  // A job can exist without the app knowing, when the response to `createJob` was lost.
  startListening({
    actionCreator: libraryPageReceived,
    effect: ({ payload: builds }, { dispatch, getState }) => {
      for (const draft of selectDrafts(getState())) {
        if (builds.some(({ id, status }) => id === draft.id && status !== 'uploading')) {
          dispatch(draftCompleted({ draftId: draft.id }));
        }
      }
    },
  });
}
