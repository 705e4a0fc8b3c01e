import type { UploadSlot } from '~/store/api';
import type { Draft, DraftPhoto } from '~/store/drafts/Draft';
import { type BuildDetails, toBuildDetailsValues } from '~/utils/capture/buildDetails';

import { createBuild } from './factories';
import type { FakeRequest } from './fakeServer';
import type { FakeServices } from './fakeServices';

export function createBuildDetails(overrides?: Partial<BuildDetails>): BuildDetails {
  return {
    title: 'Race Kart',
    theme: 'technic',
    description: null,
    pieceCount: null,
    setNumber: null,
    collectionId: null,
    ...overrides,
  };
}

/** Defaults to a local draft of the signed-in user, with valid details and no photos. */
export function createDraft(overrides?: Partial<Draft>): Draft {
  return {
    id: 'draft-1',
    accountId: 'user-1',
    createdAt: '2026-01-15T12:00:00.000Z',
    values: toBuildDetailsValues(createBuildDetails()),
    photos: {},
    submission: null,
    mayExistOnServer: false,
    problem: null,
    replacedBuildId: null,
    ...overrides,
  };
}

/** Also writes the photo's file. `name` is its `uploadId`. */
export function createDraftPhoto(
  services: FakeServices,
  name: string,
  byteCount = 100
): DraftPhoto {
  const fileName = `accounts/user-1/drafts/${name}.jpg`;
  services.files.contents.set(`file:///documents/${fileName}`, new Uint8Array(byteCount));
  return { uploadId: name, fileName, byteCount, hash: name };
}

/** Stubs a server that accepts the build `draft-1`, every chunk and the job. */
export function stubUploadRoutes({ server }: FakeServices, uploads: Partial<UploadSlot>[] = []) {
  server.stubRoute('POST /builds', { id: 'draft-1', status: 'uploading', uploads });
  server.stubRoute('GET /builds/draft-1', createBuild({ id: 'draft-1', status: 'uploading' }));
  server.stubRoute('POST /builds/draft-1/photos', acceptChunk);
  server.stubRoute('POST /builds/draft-1/jobs', createBuild({ id: 'draft-1', status: 'queued' }));
  server.stubRoute('DELETE /builds/draft-1', null);
}

export function acceptChunk({ params, body }: FakeRequest) {
  const receivedBytes = Number(params.offset) + (body as ArrayBuffer).byteLength;
  return { receivedBytes, isComplete: receivedBytes === params.totalBytes };
}
