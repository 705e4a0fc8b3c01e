import type { BuildDetails } from '~/utils/capture/buildDetails';

import { type Draft, isDraftSubmitted, type QueuedDeletion, type SubmittedDraft } from './Draft';
import { fetchBuildStatus, saveBuild, UNTRACKED } from './buildRequests';
import { selectDraft, selectDrafts, selectQueuedDeletions } from './draftSelectors';
import {
  deletionFinished,
  draftCompleted,
  draftSubmitted,
  submissionStarted,
  uploadStopped,
} from './draftsSlice';
import { uploadDraft } from './uploadDraft';
import { toDraftProblem } from './uploadErrors';
import { queueRunEnded, queueRunStarted, uploadInterrupted } from './uploadQueueSlice';
import { api, isNotFoundError } from '../api';
import type { AppThunk } from '../types';

type TaskResult = 'done' | 'retry';
type ProblemListener = (draft: SubmittedDraft) => void;

/**
 * Queues the draft once the server has accepted its build, and resolves to whether it did. It
 * rejects with an API error, such as `quota_exceeded`, and the draft then stays local.
 */
export const submitDraft =
  (draft: Draft, details: BuildDetails): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    dispatch(submissionStarted({ draftId: draft.id }));
    await dispatch(saveBuild(draft, details));
    // The user can return to the slots and change them during the request.
    if (selectDraft(getState(), draft.id)?.photos !== draft.photos) {
      return false;
    }
    dispatch(draftSubmitted({ draftId: draft.id, details }));
    return true;
  };

const runUpload =
  (draft: SubmittedDraft, onProblem?: ProblemListener): AppThunk<Promise<TaskResult>> =>
  async (dispatch, getState, { crashReporting }) => {
    const draftId = draft.id;
    try {
      await dispatch(uploadDraft(draft));
      dispatch(draftCompleted({ draftId }));
    } catch (error) {
      // The error concerns an earlier version of the draft. The next run takes the current one.
      if (selectDraft(getState(), draftId) !== draft) {
        return 'done';
      }
      const problem = toDraftProblem(error);
      if (!problem) {
        // An API error is a plain object, and has already left a breadcrumb.
        if (error instanceof Error) {
          crashReporting.reportError(error);
        }
        dispatch(uploadInterrupted({ draftId }));
        return 'retry';
      }
      dispatch(uploadStopped({ draftId, problem }));
      dispatch(api.util.invalidateTags(['Account']));
      onProblem?.(draft);
    }
    return 'done';
  };

const runDeletion =
  ({ buildId: id, deletableStatuses }: QueuedDeletion): AppThunk<Promise<TaskResult>> =>
  async (dispatch) => {
    try {
      if (deletableStatuses.includes(await dispatch(fetchBuildStatus(id)))) {
        await dispatch(api.endpoints.deleteBuild.initiate({ id }, UNTRACKED)).unwrap();
      }
    } catch (error) {
      if (!isNotFoundError(error)) {
        return 'retry';
      }
    }
    dispatch(deletionFinished(id));
    return 'done';
  };

/** Attempts each queued deletion and upload once, in turn. A failure does not block the rest. */
export const runUploadQueue =
  (onProblem?: ProblemListener): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(queueRunStarted());
    const results: TaskResult[] = [];
    for (const deletion of selectQueuedDeletions(getState())) {
      results.push(await dispatch(runDeletion(deletion)));
    }
    for (const draft of selectDrafts(getState()).filter(isDraftSubmitted)) {
      results.push(await dispatch(runUpload(draft, onProblem)));
    }
    dispatch(queueRunEnded({ hasFailed: results.includes('retry') }));
  };
