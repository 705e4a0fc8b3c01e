import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { draftCompleted, draftDeleted, draftSubmitted, uploadStopped } from './draftsSlice';
import { connectivityChanged } from '../networkSlice';

export interface UploadState {
  /** The fraction of the draft's bytes that the server has confirmed. */
  progress: number;
  /** The last attempt failed, and the queue will try again. */
  isInterrupted: boolean;
}

/** Not persisted: after a restart, the server reports how far each upload got. */
interface UploadQueueState {
  isRunning: boolean;
  /** Consecutive runs that left work behind. It sets the delay before the next run. */
  failureCount: number;
  /** Keyed by draft id. */
  uploads: Partial<Record<string, UploadState>>;
}

const initialState: UploadQueueState = { isRunning: false, failureCount: 0, uploads: {} };

function resetFailureCount(state: UploadQueueState): void {
  state.failureCount = 0;
}

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    queueRunStarted(state) {
      state.isRunning = true;
    },
    queueRunEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.isRunning = false;
      state.failureCount = payload.hasFailed ? state.failureCount + 1 : 0;
    },
    queueRetryRequested: resetFailureCount,
    uploadProgressed(state, { payload }: PayloadAction<{ draftId: string; progress: number }>) {
      state.uploads[payload.draftId] = { progress: payload.progress, isInterrupted: false };
    },
    uploadInterrupted(state, { payload: { draftId } }: PayloadAction<{ draftId: string }>) {
      const progress = state.uploads[draftId]?.progress ?? 0;
      state.uploads[draftId] = { progress, isInterrupted: true };
    },
  },
  extraReducers: (builder) => {
    builder
      .addMatcher(isAnyOf(connectivityChanged, draftSubmitted), resetFailureCount)
      .addMatcher(isAnyOf(draftCompleted, draftDeleted, uploadStopped), (state, { payload }) => {
        delete state.uploads[payload.draftId];
      });
  },
  selectors: {
    selectIsQueueRunning: (state) => state.isRunning,
    selectQueueFailureCount: (state) => state.failureCount,
    selectUploads: (state) => state.uploads,
  },
});

export const {
  queueRetryRequested,
  queueRunEnded,
  queueRunStarted,
  uploadInterrupted,
  uploadProgressed,
} = uploadQueueSlice.actions;
export const { selectIsQueueRunning, selectQueueFailureCount, selectUploads } =
  uploadQueueSlice.selectors;
