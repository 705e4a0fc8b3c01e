import type { Persistor } from 'redux-persist';

import { listSliceBackups, removeSliceBackups } from '~/services/storage/sliceBackups';

import { DRAFTS_FORMAT, draftsRestored, draftsSlice, type StoredDrafts } from './draftsSlice';
import { parseStoredSlice } from '../parseStoredSlice';
import type { AppThunk } from '../types';

/** Adds the drafts of each backup that can now be parsed, and removes it once they are stored. */
export function restoreDraftBackups(persistor: Persistor): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    for (const backup of await listSliceBackups(storage, draftsSlice.name)) {
      // The launch that created the backup has reported its error.
      const state = await parseStoredSlice(backup, DRAFTS_FORMAT).catch(() => undefined);
      if (!state) {
        continue;
      }
      dispatch(draftsRestored(state as unknown as StoredDrafts));
      await persistor.flush();
      if (!getState().drafts.hasWriteFailed) {
        await removeSliceBackups(storage, draftsSlice.name, (value) => value === backup);
      }
    }
  };
}
