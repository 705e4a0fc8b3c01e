import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BuildDetails, BuildDetailsValues } from '~/utils/capture/buildDetails';

import {
  type Draft,
  type DraftPhoto,
  type DraftProblem,
  isDraftEmpty,
  type QueuedDeletion,
} from './Draft';
import type { Angle } from '../api';
import type { StoredFormat } from '../parseStoredSlice';
import { sessionEnded, shouldDeleteDrafts } from '../sessionSlice';

/** Holds every account's drafts. Read it through draftSelectors.ts, which filters by account. */
interface DraftsState {
  /** Oldest first. */
  items: Draft[];
  /** The draft that the Capture tab shows. */
  activeDraftId: string | null;
  deletions: QueuedDeletion[];
  /** The fields above differ from their stored copy, and a restart would lose the changes. */
  hasWriteFailed: boolean;
  /** The stored copy could not be read, and the launch waits for the user's decision. */
  hasReadFailed: boolean;
}

export type StoredDrafts = Pick<DraftsState, 'items' | 'deletions'>;

export const DRAFTS_FORMAT: StoredFormat = { version: 1, migrations: {} };

const initialState: DraftsState = {
  items: [],
  activeDraftId: null,
  deletions: [],
  hasWriteFailed: false,
  hasReadFailed: false,
};

type DraftAction<Payload> = PayloadAction<{ draftId: string } & Payload>;

/** Creates a case reducer that does nothing when the draft has been removed. */
function createDraftReducer<Payload = unknown>(
  updateDraft: (draft: Draft, payload: Payload, state: DraftsState) => void
) {
  return (state: DraftsState, { payload }: DraftAction<Payload>): void => {
    const draft = state.items.find(({ id }) => id === payload.draftId);
    if (draft) {
      updateDraft(draft, payload, state);
    }
  };
}

function setSlot(draft: Draft, angle: Angle, photo: DraftPhoto | undefined): void {
  if (photo) {
    draft.photos[angle] = photo;
  } else {
    delete draft.photos[angle];
  }
  if (draft.problem?.angle === angle) {
    draft.problem = null;
  }
}

function removeDraft(state: DraftsState, draftId: string): void {
  state.items = state.items.filter(({ id }) => id !== draftId);
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftCreated(state, { payload: draft }: PayloadAction<Draft>) {
      state.items = [...state.items.filter((item) => !isDraftEmpty(item)), draft];
      state.activeDraftId = draft.id;
    },
    activeDraftChanged(state, { payload: draftId }: PayloadAction<string | null>) {
      state.activeDraftId = draftId;
    },
    draftValuesChanged: createDraftReducer<{ values: Partial<BuildDetailsValues> }>(
      (draft, { values }) => Object.assign(draft.values, values)
    ),
    draftMoved: createDraftReducer<{ collectionId: string | null }>((draft, { collectionId }) => {
      draft.values.collectionId = collectionId;
      if (draft.submission) {
        draft.submission.collectionId = collectionId;
      }
    }),
    photoAdded: createDraftReducer<{ angle: Angle; photo: DraftPhoto }>((draft, { angle, photo }) =>
      setSlot(draft, angle, photo)
    ),
    photosRemoved: createDraftReducer<{ angles: Angle[] }>((draft, { angles }) =>
      angles.forEach((angle) => setSlot(draft, angle, undefined))
    ),
    photosSwapped: createDraftReducer<{ angles: [Angle, Angle] }>(
      (draft, { angles: [firstAngle, secondAngle] }) => {
        const firstPhoto = draft.photos[firstAngle];
        setSlot(draft, firstAngle, draft.photos[secondAngle]);
        setSlot(draft, secondAngle, firstPhoto);
      }
    ),
    submissionStarted: createDraftReducer((draft) => {
      draft.mayExistOnServer = true;
    }),
    draftSubmitted: createDraftReducer<{ details: BuildDetails }>((draft, { details }, state) => {
      draft.submission = details;
      draft.problem = null;
      if (state.activeDraftId === draft.id) {
        state.activeDraftId = null;
      }
    }),
    uploadStopped: createDraftReducer<{ problem: DraftProblem | null }>((draft, { problem }) => {
      draft.submission = null;
      draft.problem = problem;
    }),
    /** The server has a job for the draft. */
    draftCompleted: createDraftReducer(({ id, accountId, replacedBuildId }, _payload, state) => {
      if (replacedBuildId) {
        state.deletions.push({
          accountId,
          buildId: replacedBuildId,
          deletableStatuses: ['failed'],
        });
      }
      removeDraft(state, id);
    }),
    draftDeleted: createDraftReducer(({ id, accountId, mayExistOnServer }, _payload, state) => {
      if (mayExistOnServer) {
        // A ready build has been charged, and its deletion would refund nothing.
        state.deletions.push({
          accountId,
          buildId: id,
          deletableStatuses: ['uploading', 'queued', 'processing', 'failed'],
        });
      }
      removeDraft(state, id);
    }),
    deletionFinished(state, { payload: buildId }: PayloadAction<string>) {
      state.deletions = state.deletions.filter((deletion) => deletion.buildId !== buildId);
    },
    draftReadFailed(state) {
      state.hasReadFailed = true;
    },
    draftReadRetryRequested(state) {
      state.hasReadFailed = false;
    },
    draftReadSkipped(state) {
      state.hasReadFailed = false;
    },
    draftsRestored(state, { payload: { items, deletions } }: PayloadAction<StoredDrafts>) {
      const existingIds = new Set(state.items.map(({ id }) => id));
      state.items.unshift(...items.filter(({ id }) => !existingIds.has(id)));
      state.deletions.push(...deletions);
    },
    draftWriteEnded(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasWriteFailed = payload.hasFailed;
    },
    draftWriteRetryRequested(state) {
      if (state.hasWriteFailed) {
        // redux-persist writes the whole slice when any stored field has a new identity.
        state.items = [...state.items];
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state, { payload }) => {
      if (shouldDeleteDrafts(payload.reason)) {
        const isOfOtherAccount = ({ accountId }: Draft | QueuedDeletion): boolean =>
          accountId !== payload.accountId;
        state.items = state.items.filter(isOfOtherAccount);
        state.deletions = state.deletions.filter(isOfOtherAccount);
      }
    });
  },
});

export const {
  activeDraftChanged,
  deletionFinished,
  draftCompleted,
  draftCreated,
  draftDeleted,
  draftMoved,
  draftReadFailed,
  draftReadRetryRequested,
  draftReadSkipped,
  draftsRestored,
  draftSubmitted,
  draftValuesChanged,
  draftWriteEnded,
  draftWriteRetryRequested,
  photoAdded,
  photosRemoved,
  photosSwapped,
  submissionStarted,
  uploadStopped,
} = draftsSlice.actions;
