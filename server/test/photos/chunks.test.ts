import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { readSamplePhoto } from '../../dev/sampleCatalog.js';
import { normalizePhoto } from '../../src/photos/normalizePhoto.js';
import {
  createDraft,
  createQueuedBuild,
  fetchBuild,
  PHOTOS_BY_ANGLE,
  sendChunk,
} from '../support/buildFactories.js';
import { createUser } from '../support/factories.js';
import { listMediaKindsAfterCleanup, requestMedia } from '../support/media.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

const PHOTO = await readSamplePhoto('small-cottage', 'front');
const { image: EXPECTED_IMAGE } = await normalizePhoto(PHOTO);

async function createUpload() {
  const owner = await createUser(server);
  return { owner, draft: await createDraft(server, owner), uploadId: randomUUID() };
}

function sendRange({ owner, draft, uploadId }, offset, end = PHOTO.length) {
  return sendChunk(server, owner, draft, PHOTO.subarray(offset, end), {
    uploadId,
    offset,
    totalBytes: PHOTO.length,
  });
}

async function fetchSlot({ owner, draft }) {
  return (await createDraft(server, owner, { id: draft.id })).uploads[0];
}

async function isPhotoIntact({ owner, draft }) {
  const { photos } = await fetchBuild(server, owner, draft);
  return (await requestMedia(server, photos[0].url)).rawPayload.equals(EXPECTED_IMAGE);
}

describe('POST /builds/:id/photos', () => {
  it('reports the offset of an upload that was interrupted in the middle of a photo', async () => {
    const upload = await createUpload();

    await sendRange(upload, 0, 50_000);

    expect(await fetchSlot(upload)).toMatchObject({
      uploadId: upload.uploadId,
      receivedBytes: 50_000,
      isComplete: false,
    });
  });

  it('stores the whole photo when an interrupted upload resumes', async () => {
    const upload = await createUpload();
    await sendRange(upload, 0, 50_000);

    const response = await sendRange(upload, (await fetchSlot(upload)).receivedBytes);

    expect(response.json()).toEqual({ receivedBytes: PHOTO.length, isComplete: true });
    expect(await isPhotoIntact(upload)).toBe(true);
  });

  it.each([
    ['a repeated chunk', 0],
    ['a gap', 60_000],
  ])('returns the expected offset for %s', async (_condition, offset) => {
    const upload = await createUpload();
    await sendRange(upload, 0, 50_000);

    const response = await sendRange(upload, offset, offset + 50_000);

    expect(response.json()).toMatchObject({
      code: 'upload_offset_mismatch',
      receivedBytes: 50_000,
    });
  });

  it('accepts one of four concurrent copies of a chunk', async () => {
    const upload = await createUpload();

    const responses = await Promise.all([1, 2, 3, 4].map(() => sendRange(upload, 0, 50_000)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409, 409]);
  });

  it('keeps one photo and its small copy after concurrent copies of the last chunk', async () => {
    const upload = await createUpload();
    await sendRange(upload, 0, 50_000);

    await Promise.all([1, 2, 3].map(() => sendRange(upload, 50_000)));

    expect(await listMediaKindsAfterCleanup(server)).toEqual(['photo', 'photo']);
    expect(await isPhotoIntact(upload)).toBe(true);
  });

  it('does not append a chunk with another uploadId', async () => {
    const upload = await createUpload();
    await sendRange(upload, 0, 50_000);

    const response = await sendRange({ ...upload, uploadId: randomUUID() }, 50_000);

    expect(response.json()).toMatchObject({ code: 'upload_offset_mismatch', receivedBytes: 0 });
  });

  it("replaces the slot's photo and its files when another file is uploaded", async () => {
    const upload = await createUpload();
    await sendChunk(server, upload.owner, upload.draft, PHOTOS_BY_ANGLE.front);

    await sendRange(upload, 0);

    expect(await listMediaKindsAfterCleanup(server)).toEqual(['photo', 'photo']);
    expect(await isPhotoIntact(upload)).toBe(true);
  });

  it('accepts the last chunk again after the media store rejected a write', async () => {
    const upload = await createUpload();
    await sendRange(upload, 0, 50_000);
    vi.spyOn(server.context.mediaStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await sendRange(upload, 50_000);

    const response = await sendRange(upload, 50_000);

    expect(response.json().isComplete).toBe(true);
  });

  it('returns upload_closed once the build is queued', async () => {
    const owner = await createUser(server);
    const build = await createQueuedBuild(server, owner);

    const response = await sendChunk(server, owner, build, PHOTO);

    expect(response.json().code).toBe('upload_closed');
  });

  it("returns 404 for another user's build", async () => {
    const upload = await createUpload();

    const response = await sendRange({ ...upload, owner: await createUser(server) }, 0);

    expect(response.statusCode).toBe(404);
  });

  it.each([
    ['payload_too_large', 'a chunk over 512 KiB', Buffer.alloc(512 * 1024 + 1), {}],
    ['photo_too_large', 'the first chunk of a file over 10 MiB', PHOTO, { totalBytes: 10_485_761 }],
    ['invalid_request', 'a chunk that ends after totalBytes', PHOTO, { totalBytes: 100 }],
    ['invalid_request', 'an empty chunk', Buffer.alloc(0), { totalBytes: 100 }],
    ['invalid_request', 'an angle without a slot', PHOTO, { angle: 'top' }],
  ])('returns %s for %s', async (expectedCode, _condition, data, query) => {
    const { owner, draft } = await createUpload();

    const response = await sendChunk(server, owner, draft, data, query);

    expect(response.json().code).toBe(expectedCode);
  });

  it('stores the same photo after chunks of any order, size and repetition', async () => {
    const chunkArbitrary = fc.record({
      offset: fc.constantFrom(0, 20_000, 40_000, 60_000),
      size: fc.constantFrom(1, 20_000, 40_000),
    });
    const property = fc.asyncProperty(
      fc.array(chunkArbitrary, { maxLength: 10 }),
      async (chunks) => {
        const upload = await createUpload();
        let expectedOffset = 0;
        for (const { offset, size } of chunks) {
          const response = await sendRange(upload, offset, offset + size);
          if (offset === expectedOffset) expectedOffset += size;
          expect(response.json().receivedBytes).toBe(expectedOffset);
        }
        await sendRange(upload, expectedOffset);
        expect(await isPhotoIntact(upload)).toBe(true);
      }
    );

    await fc.assert(property, { seed: 1, numRuns: 15 });
  });
});
