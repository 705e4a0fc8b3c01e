import { listFilledSlots } from '~/utils/capture/photoSlots';

import type { DraftPhoto, SubmittedDraft } from './Draft';
import { fetchBuildStatus, saveBuild, UNTRACKED } from './buildRequests';
import { selectDraft } from './draftSelectors';
import { PhotoRejectedError, UploadCancelledError } from './uploadErrors';
import { uploadProgressed } from './uploadQueueSlice';
import { type Angle, api, toApiError, type UploadSlot } from '../api';
import type { AppThunk, RootState } from '../types';

/** A chunk of this size stays within the 15 s request timeout down to about 35 kbit/s. */
const CHUNK_BYTE_COUNT = 64 * 1024;

interface Transfer {
  angle: Angle;
  photo: DraftPhoto;
  /** The count of bytes that the server has confirmed. */
  offset: number;
}

function assertStillSubmitted(state: RootState, draft: SubmittedDraft): void {
  if (selectDraft(state, draft.id) !== draft) {
    throw new UploadCancelledError(`Draft ${draft.id} changed during its upload`);
  }
}

function createTransfers({ photos }: SubmittedDraft, serverSlots: UploadSlot[]): Transfer[] {
  return listFilledSlots(photos).map(({ angle, photo }) => {
    const slot = serverSlots.find((serverSlot) => serverSlot.angle === angle);
    return { angle, photo, offset: slot?.uploadId === photo.uploadId ? slot.receivedBytes : 0 };
  });
}

function computeProgress(transfers: Transfer[]): number {
  const receivedBytes = transfers.reduce((sum, { offset }) => sum + offset, 0);
  const totalBytes = transfers.reduce((sum, { photo }) => sum + photo.byteCount, 0);
  return receivedBytes / totalBytes;
}

/** Resolves to the offset that the server expects next. */
const uploadChunk =
  (id: string, { angle, photo, offset }: Transfer): AppThunk<Promise<number>> =>
  async (dispatch, _getState, { files }) => {
    const { fileName, uploadId, byteCount: totalBytes } = photo;
    if ((await files.documents.getSize(fileName)) !== totalBytes) {
      throw new PhotoRejectedError('photo_unreadable', angle);
    }
    const body = await files.documents.readChunk(fileName, offset, CHUNK_BYTE_COUNT);
    const chunk = { id, angle, uploadId, offset, totalBytes, body };
    try {
      const request = api.endpoints.uploadPhotoChunk.initiate(chunk, UNTRACKED);
      return (await dispatch(request).unwrap()).receivedBytes;
    } catch (error) {
      const { status, code, receivedBytes } = toApiError(error);
      if (code === 'upload_offset_mismatch' && receivedBytes !== undefined) {
        return receivedBytes;
      }
      throw status === 422 ? new PhotoRejectedError(code, angle) : error;
    }
  };

const uploadPhotos =
  (draft: SubmittedDraft, serverSlots: UploadSlot[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const transfers = createTransfers(draft, serverSlots);
    function reportProgress(): void {
      assertStillSubmitted(getState(), draft);
      dispatch(uploadProgressed({ draftId: draft.id, progress: computeProgress(transfers) }));
    }

    reportProgress();
    for (const transfer of transfers) {
      while (transfer.offset < transfer.photo.byteCount) {
        transfer.offset = await dispatch(uploadChunk(draft.id, transfer));
        reportProgress();
      }
    }
  };

/** Resolves once the server has a job for `draft`. It can be repeated after a failure at any step. */
export const uploadDraft =
  (draft: SubmittedDraft): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    // `saveBuild` would silently recreate a build that has expired or was deleted.
    if ((await dispatch(fetchBuildStatus(draft.id))) !== 'uploading') {
      // The response to `createJob` was lost, so the stored quota can predate the charge.
      dispatch(api.util.invalidateTags(['Account', 'Collection']));
      return;
    }
    assertStillSubmitted(getState(), draft);
    const { uploads } = await dispatch(saveBuild(draft, draft.submission));
    await dispatch(uploadPhotos(draft, uploads));
    await dispatch(api.endpoints.createJob.initiate({ id: draft.id }, UNTRACKED)).unwrap();
  };
