import { createSelector, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { hasLiveJob, isBuildFinished } from '~/utils/build/buildStatus';

import { libraryApi, libraryPageReceived } from './libraryApi';
import { type LibraryBuild, toLibraryBuild } from './libraryBuild';
import type { OwnBuild } from '../api';
import { sessionEnded } from '../sessionSlice';

/** A copy of all the signed-in user's builds. A response changes it at once; a sync reconciles it. */
interface LibraryState {
  buildsById: Record<string, LibraryBuild>;
  /** Tells an empty library from one that has never been loaded. */
  hasSynced: boolean;
  /** Builds that became ready or failed, and for which no banner has been shown. */
  unannouncedIds: string[];
  /** The running sync began before a mutation and is ignored. The mutation's tags start another. */
  isSyncStale: boolean;
}

const initialState: LibraryState = {
  buildsById: {},
  hasSynced: false,
  unannouncedIds: [],
  isSyncStale: true,
};

function storeBuild(state: LibraryState, build: OwnBuild): void {
  const storedBuild = state.buildsById[build.id];
  if (!storedBuild) {
    state.buildsById[build.id] = toLibraryBuild(build);
    return;
  }
  // A poll and a sync can answer out of order, which must not finish a build twice.
  if (!isBuildFinished(build) && build.updatedAt < storedBuild.updatedAt) {
    return;
  }
  if (isBuildFinished(build) && !isBuildFinished(storedBuild)) {
    state.unannouncedIds.push(build.id);
  }
  // Assigning field by field keeps the identity of an unchanged build, so its tile does not render.
  Object.assign(storedBuild, toLibraryBuild(build));
}

function removeBuilds(state: LibraryState, buildIds: string[]): void {
  for (const buildId of buildIds) {
    delete state.buildsById[buildId];
  }
  state.unannouncedIds = state.unannouncedIds.filter((id) => id in state.buildsById);
}

function setCollectionId(
  state: LibraryState,
  collectionId: string | null,
  matchesBuild: (build: LibraryBuild) => boolean
): void {
  for (const build of Object.values(state.buildsById).filter(matchesBuild)) {
    build.collectionId = collectionId;
  }
}

const { endpoints } = libraryApi;

const isChangedBuildResponse = isAnyOf(
  endpoints.createJob.matchFulfilled,
  endpoints.retryBuild.matchFulfilled,
  endpoints.updateBuild.matchFulfilled,
  endpoints.publishBuild.matchFulfilled,
  endpoints.unpublishBuild.matchFulfilled
);

const isLibraryMutationResponse = isAnyOf(
  isChangedBuildResponse,
  endpoints.moveBuilds.matchFulfilled,
  endpoints.deleteBuild.matchFulfilled,
  endpoints.deleteBuilds.matchFulfilled,
  endpoints.deleteCollection.matchFulfilled
);

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    completionsAnnounced(state, { payload: buildIds }: PayloadAction<string[]>) {
      state.unannouncedIds = state.unannouncedIds.filter((id) => !buildIds.includes(id));
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(libraryPageReceived, (state, { payload: builds }) => {
        if (!state.isSyncStale) {
          builds.forEach((build) => storeBuild(state, build));
        }
      })
      .addMatcher(endpoints.syncLibrary.matchPending, (state) => {
        state.isSyncStale = false;
      })
      .addMatcher(endpoints.syncLibrary.matchFulfilled, (state, { payload }) => {
        if (!state.isSyncStale) {
          const serverIds = new Set(payload);
          const deletedIds = Object.keys(state.buildsById).filter((id) => !serverIds.has(id));
          removeBuilds(state, deletedIds);
          state.hasSynced = true;
        }
      })
      .addMatcher(endpoints.getBuild.matchFulfilled, (state, { payload: build }) => {
        if (build.isOwn) {
          storeBuild(state, build);
        }
      })
      .addMatcher(endpoints.getBuild.matchRejected, (state, { payload: error, meta }) => {
        if (error?.code === 'not_found') {
          removeBuilds(state, [meta.arg.originalArgs.id]);
        }
      })
      .addMatcher(isChangedBuildResponse, (state, { payload }) => storeBuild(state, payload))
      .addMatcher(endpoints.moveBuilds.matchFulfilled, (state, { meta }) => {
        const { buildIds, collectionId } = meta.arg.originalArgs.body;
        setCollectionId(state, collectionId, ({ id }) => buildIds.includes(id));
      })
      .addMatcher(endpoints.deleteCollection.matchFulfilled, (state, { meta }) =>
        setCollectionId(state, null, (build) => build.collectionId === meta.arg.originalArgs.id)
      )
      .addMatcher(endpoints.deleteBuild.matchFulfilled, (state, { meta }) =>
        removeBuilds(state, [meta.arg.originalArgs.id])
      )
      .addMatcher(endpoints.deleteBuilds.matchFulfilled, (state, { meta }) =>
        removeBuilds(state, meta.arg.originalArgs.body.buildIds)
      )
      .addMatcher(isLibraryMutationResponse, (state) => {
        state.isSyncStale = true;
      });
  },
  selectors: {
    selectLibraryBuilds: createSelector(
      (state: LibraryState) => state.buildsById,
      (buildsById) =>
        Object.values(buildsById).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    ),
    selectLibraryBuild: (state, buildId: string) => state.buildsById[buildId],
    selectHasLibrarySynced: (state) => state.hasSynced,
    selectUnannouncedIds: (state) => state.unannouncedIds,
  },
});

export const { completionsAnnounced } = librarySlice.actions;

/** `selectLibraryBuilds` lists the newest build first. */
export const { selectLibraryBuild, selectLibraryBuilds, selectHasLibrarySynced } =
  librarySlice.selectors;

export const selectLiveJobBuildIds = createSelector(selectLibraryBuilds, (builds) =>
  builds.filter(hasLiveJob).map(({ id }) => id)
);

/** Omits a failed build that was retried before its banner. */
export const selectUnannouncedBuilds = createSelector(
  [selectLibraryBuilds, librarySlice.selectors.selectUnannouncedIds],
  (builds, ids) => builds.filter((build) => ids.includes(build.id) && isBuildFinished(build))
);
