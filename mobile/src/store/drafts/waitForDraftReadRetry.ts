import { addListener, type Dispatch } from '@reduxjs/toolkit';

import { draftReadFailed, draftReadRetryRequested } from './draftsSlice';

/** Records the failed read, and resolves at the next `draftReadRetryRequested`. */
export function waitForDraftReadRetry(dispatch: Dispatch): Promise<void> {
  return new Promise((resolve) => {
    dispatch(
      addListener({
        actionCreator: draftReadRetryRequested,
        effect(_action, { unsubscribe }) {
          unsubscribe();
          resolve();
        },
      })
    );
    dispatch(draftReadFailed());
  });
}
