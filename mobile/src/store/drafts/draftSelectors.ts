import { createSelector } from '@reduxjs/toolkit';

import { type Draft, isDraftEmpty, isDraftSubmitted } from './Draft';
import { selectAccountId } from '../sessionSlice';
import type { RootState } from '../types';

const selectAccountDrafts = createSelector(
  [(state: RootState) => state.drafts.items, selectAccountId],
  (drafts, accountId) => drafts.filter((draft) => draft.accountId === accountId)
);

/** The signed-in account's drafts that hold a photo or a detail, oldest first. */
export const selectDrafts = createSelector([selectAccountDrafts], (drafts) =>
  drafts.filter((draft) => !isDraftEmpty(draft))
);

export const selectDraftCount = (state: RootState): number => selectDrafts(state).length;

export function selectDraft(state: RootState, draftId: string | null): Draft | undefined {
  return selectAccountDrafts(state).find(({ id }) => id === draftId);
}

/** Undefined until the first photo of a new build is added. */
export function selectActiveDraft(state: RootState): Draft | undefined {
  return selectDraft(state, state.drafts.activeDraftId);
}

export const selectQueuedDeletions = createSelector(
  [(state: RootState) => state.drafts.deletions, selectAccountId],
  (deletions, accountId) => deletions.filter((deletion) => deletion.accountId === accountId)
);

/** Builds that the server still lists, but that the user has deleted or replaced. */
export const selectDiscardedBuildIds = createSelector([selectQueuedDeletions], (deletions) =>
  deletions.map(({ buildId }) => buildId)
);

export function selectHasQueuedWork(state: RootState): boolean {
  return selectDrafts(state).some(isDraftSubmitted) || selectQueuedDeletions(state).length > 0;
}

export const selectHasDraftReadFailed = (state: RootState): boolean => state.drafts.hasReadFailed;

export function selectHasUnsavedDrafts(state: RootState): boolean {
  return state.drafts.hasWriteFailed && selectDraftCount(state) > 0;
}
