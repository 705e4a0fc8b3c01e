import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { getAccountDirectory } from '~/services/files/accountDirectory';
import type { JpegPhoto, SourcePhoto } from '~/services/photos/PhotoService';
import { EMPTY_BUILD_DETAILS, toBuildDetailsValues } from '~/utils/capture/buildDetails';
import { checkPhotoSize, MAX_LONG_SIDE_PX, type PhotoRefusal } from '~/utils/capture/photoRules';
import { listFilledSlots } from '~/utils/capture/photoSlots';

import type { Draft } from './Draft';
import { selectActiveDraft, selectDraft, selectDrafts } from './draftSelectors';
import { activeDraftChanged, draftCreated, photoAdded, uploadStopped } from './draftsSlice';
import type { Angle, Build } from '../api';
import { selectAccountId } from '../sessionSlice';
import type { AppThunk } from '../types';

const startDraft =
  (initialFields?: Pick<Draft, 'values' | 'replacedBuildId'>): AppThunk<Draft> =>
  (dispatch, getState) => {
    const accountId = selectAccountId(getState());
    if (!accountId) {
      throw new Error('startDraft was called without a signed-in account');
    }
    const draft: Draft = {
      id: randomUUID(),
      accountId,
      createdAt: new Date().toISOString(),
      values: EMPTY_BUILD_DETAILS,
      photos: {},
      submission: null,
      mayExistOnServer: false,
      problem: null,
      replacedBuildId: null,
      ...initialFields,
    };
    dispatch(draftCreated(draft));
    return draft;
  };

export const getOrStartActiveDraft = (): AppThunk<Draft> => (dispatch, getState) =>
  selectActiveDraft(getState()) ?? dispatch(startDraft());

/** Makes the draft the one that the Capture tab edits, which takes it out of the upload queue. */
export const openDraft =
  (draftId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectDraft(getState(), draftId)?.submission) {
      dispatch(uploadStopped({ draftId, problem: null }));
    }
    dispatch(activeDraftChanged(draftId));
  };

/** Opens the draft that replaces `failedBuild`, and creates it from the build's details if needed. */
export const startRetake =
  (failedBuild: Build): AppThunk =>
  (dispatch, getState) => {
    const replacedBuildId = failedBuild.id;
    const draft = selectDrafts(getState()).find((item) => item.replacedBuildId === replacedBuildId);
    if (draft) {
      dispatch(openDraft(draft.id));
    } else {
      dispatch(startDraft({ values: toBuildDetailsValues(failedBuild), replacedBuildId }));
    }
  };

async function computeHash(bytes: JpegPhoto['bytes']): Promise<string> {
  const hashBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hashBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

const savePhoto =
  (draft: Draft, angle: Angle, { bytes }: JpegPhoto): AppThunk<Promise<PhotoRefusal | null>> =>
  async (dispatch, getState, { files }) => {
    const hash = await computeHash(bytes);
    const duplicate = listFilledSlots(selectDraft(getState(), draft.id)?.photos ?? {}).find(
      (slot) => slot.photo.hash === hash && slot.angle !== angle
    );
    if (duplicate) {
      return { reason: 'duplicate', otherAngle: duplicate.angle };
    }

    const uploadId = randomUUID();
    const fileName = `${getAccountDirectory(draft.accountId)}/drafts/${uploadId}.jpg`;
    await files.documents.writeFile(fileName, bytes);
    if (selectDraft(getState(), draft.id)) {
      const photo = { uploadId, fileName, hash, byteCount: bytes.length };
      dispatch(photoAdded({ draftId: draft.id, angle, photo }));
    } else {
      await files.documents.deleteFile(fileName);
    }
    return null;
  };

/**
 * Compresses `source` into the slot `angle` of `draft`. Resolves to null, or to the reason
 * for leaving the slot as it was.
 */
export const addPhoto =
  (draft: Draft, angle: Angle, source: SourcePhoto): AppThunk<Promise<PhotoRefusal | null>> =>
  async (dispatch, _getState, { crashReporting, photos }) => {
    let jpeg: JpegPhoto;
    try {
      jpeg = await photos.convertToJpeg(source, MAX_LONG_SIDE_PX);
    } catch {
      return { reason: 'unreadable' };
    }
    try {
      return checkPhotoSize(jpeg) ?? (await dispatch(savePhoto(draft, angle, jpeg)));
    } catch (error) {
      crashReporting.reportError(error);
      return { reason: 'notSaved' };
    }
  };
