import type { BuildDetails } from '~/utils/capture/buildDetails';
import { listFilledAngles } from '~/utils/capture/photoSlots';

import type { Draft } from './Draft';
import { api, type BuildStatus, type BuildUpload, toApiError } from '../api';
import type { AppThunk } from '../types';

/** No component reads the state of these mutations. */
export const UNTRACKED = { track: false };

/** Rejects with `not_found` when the build has expired or was deleted. */
export const fetchBuildStatus =
  (id: string): AppThunk<Promise<BuildStatus>> =>
  async (dispatch) => {
    const request = api.endpoints.getBuild.initiate(
      { id },
      { subscribe: false, forceRefetch: true }
    );
    const build = await dispatch(request).unwrap();
    return build.status;
  };

/** Creates or updates the draft's build. It goes to Unsorted if its collection has been deleted. */
export const saveBuild =
  (draft: Draft, details: BuildDetails): AppThunk<Promise<BuildUpload>> =>
  async (dispatch) => {
    const body = { ...details, id: draft.id, angles: listFilledAngles(draft.photos) };
    try {
      return await dispatch(api.endpoints.createBuild.initiate({ body }, UNTRACKED)).unwrap();
    } catch (error) {
      if (details.collectionId !== null && toApiError(error).code === 'collection_not_found') {
        return dispatch(saveBuild(draft, { ...details, collectionId: null }));
      }
      throw error;
    }
  };
