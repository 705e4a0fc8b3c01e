import { addListener, type Dispatch, isAnyOf } from '@reduxjs/toolkit';

import { draftReadFailed, draftReadRetryRequested, draftReadSkipped } from './draftsSlice';

/** Records the failed read, and resolves at the next action that retries or skips it. */
export function waitForDraftReadDecision(dispatch: Dispatch): Promise<'retry' | 'skip'> {
  return new Promise((resolve) => {
    dispatch(
      addListener({
        matcher: isAnyOf(draftReadRetryRequested, draftReadSkipped),
        effect(action, { unsubscribe }) {
          unsubscribe();
          resolve(draftReadSkipped.match(action) ? 'skip' : 'retry');
        },
      })
    );
    dispatch(draftReadFailed());
  });
}
