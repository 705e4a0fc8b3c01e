import { waitFor } from '@testing-library/react-native';

import { selectDraft, selectDrafts, selectHasQueuedWork } from './draftSelectors';
import { draftCreated, draftDeleted, photosRemoved, uploadStopped } from './draftsSlice';
import { runUploadQueue, submitDraft } from './uploadQueue';
import { selectUploads } from './uploadQueueSlice';
import { setPreviewControls } from '../../../dev/previewControls';
import {
  acceptChunk,
  createBuildDetails,
  createDraft,
  createDraftPhoto,
  stubUploadRoutes,
} from '../../../test/draftFactories';
import { createBuild, createOwnBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { createFakeServices } from '../../../test/fakeServices';
import { startStore } from '../../../test/startStore';
import { libraryPageReceived } from '../library/libraryApi';
import { selectLibraryBuilds, selectUnannouncedBuilds } from '../library/librarySlice';

const CHUNK_ROUTE = 'POST /builds/draft-1/photos';
const JOB_ROUTE = 'POST /builds/draft-1/jobs';

/** Queues a draft whose front photo takes three chunks, and whose back photo takes one. */
async function setUpQueue(overrides = {}) {
  const services = createFakeServices();
  const { server } = services;
  stubUploadRoutes(services);
  const store = await startStore(services);
  const photos = {
    front: createDraftPhoto(services, 'front', 196_608),
    back: createDraftPhoto(services, 'back', 65_536),
  };
  store.dispatch(
    draftCreated(
      createDraft({
        photos,
        submission: createBuildDetails(),
        mayExistOnServer: true,
        ...overrides,
      })
    )
  );
  return {
    services,
    server,
    store,
    runQueue: () => store.dispatch(runUploadQueue()),
    getDraft: () => selectDraft(store.getState(), 'draft-1'),
    getChunks: () =>
      server.getRequests(CHUNK_ROUTE).map(({ params }) => `${params.angle} ${params.offset}`),
  };
}

describe('upload', () => {
  test('sends each photo in chunks', async () => {
    const { runQueue, getChunks } = await setUpQueue();

    await runQueue();

    expect(getChunks()).toEqual(['front 0', 'front 65536', 'front 131072', 'back 0']);
  });

  test('removes the draft and its files once the job exists', async () => {
    const { runQueue, getDraft, server, services } = await setUpQueue();

    await runQueue();

    expect(server.getRequests(JOB_ROUTE)).toHaveLength(1);
    expect(getDraft()).toBeUndefined();
    expect(services.files.contents.size).toBe(0);
  });

  test('leaves a draft alone that was never submitted', async () => {
    const { runQueue, server } = await setUpQueue({ submission: null });

    await runQueue();

    expect(server.getRequests('POST /builds')).toEqual([]);
  });

  test('does not queue a draft whose photos changed during the Generate request', async () => {
    const { getDraft, server, store } = await setUpQueue({ submission: null });
    server.stubRoute('POST /builds', () => {
      store.dispatch(photosRemoved({ draftId: 'draft-1', angles: ['back'] }));
      return { uploads: [] };
    });

    await store.dispatch(submitDraft(getDraft(), createBuildDetails()));

    expect(getDraft().submission).toBeNull();
  });

  test('sends the build to Unsorted when its collection was deleted', async () => {
    const { runQueue, getDraft, server } = await setUpQueue({
      submission: createBuildDetails({ collectionId: 'deleted' }),
    });
    server.stubRoute('POST /builds', ({ body }) =>
      body.collectionId ? createFailure(404, 'collection_not_found') : { uploads: [] }
    );

    await runQueue();

    expect(getDraft()).toBeUndefined();
  });

  test('creates no job when the user stops the upload', async () => {
    const { runQueue, getChunks, server, store } = await setUpQueue();
    server.stubRoute(CHUNK_ROUTE, (request) => {
      store.dispatch(uploadStopped({ draftId: 'draft-1', problem: null }));
      return acceptChunk(request);
    });

    await runQueue();

    expect(getChunks()).toEqual(['front 0']);
    expect(server.getRequests(JOB_ROUTE)).toEqual([]);
  });

  test('goes on to the next draft after a failure', async () => {
    const { runQueue, server, store } = await setUpQueue();
    server.stubRoute(CHUNK_ROUTE, createFailure(500, 'internal_error'));
    server.stubRoute('GET /builds/draft-2', createBuild({ id: 'draft-2', status: 'queued' }));
    store.dispatch(draftCreated(createDraft({ id: 'draft-2', submission: createBuildDetails() })));

    await runQueue();

    expect(selectDrafts(store.getState()).map(({ id }) => id)).toEqual(['draft-1']);
  });
});

describe('resumption', () => {
  test('keeps the draft queued with its progress when the connection drops', async () => {
    const { runQueue, server, store } = await setUpQueue();
    server.stubRoute(CHUNK_ROUTE, (request) => {
      setPreviewControls({ isOnline: false });
      return acceptChunk(request);
    });

    await runQueue();

    expect(selectHasQueuedWork(store.getState())).toBe(true);
    expect(selectUploads(store.getState())).toEqual({
      'draft-1': { progress: 0.25, isInterrupted: true },
    });
  });

  test("continues at the server's offset and skips complete photos", async () => {
    const { runQueue, getChunks, services } = await setUpQueue();
    stubUploadRoutes(services, [
      { angle: 'front', uploadId: 'front', receivedBytes: 131_072 },
      { angle: 'back', uploadId: 'back', receivedBytes: 65_536 },
    ]);

    await runQueue();

    expect(getChunks()).toEqual(['front 131072']);
  });

  test('restarts a slot in which the server holds another photo', async () => {
    const { runQueue, getChunks, services } = await setUpQueue();
    stubUploadRoutes(services, [{ angle: 'back', uploadId: 'replaced', receivedBytes: 65_536 }]);

    await runQueue();

    expect(getChunks()).toContain('back 0');
  });

  test('continues at the offset of an upload_offset_mismatch response', async () => {
    const { runQueue, getChunks, server } = await setUpQueue();
    server.stubRoute(CHUNK_ROUTE, (request) =>
      getChunks().length === 1
        ? createFailure(409, 'upload_offset_mismatch', { receivedBytes: 131_072 })
        : acceptChunk(request)
    );

    await runQueue();

    expect(getChunks()).toEqual(['front 0', 'front 131072', 'back 0']);
  });

  test('requests no second job when the response to the first was lost', async () => {
    const { runQueue, getDraft, server } = await setUpQueue();
    server.stubRoute('GET /builds/draft-1', createBuild({ id: 'draft-1', status: 'processing' }));

    await runQueue();

    expect(server.getRequests(JOB_ROUTE)).toEqual([]);
    expect(getDraft()).toBeUndefined();
  });

  test('lists the build in the library when the response to its job was lost', async () => {
    const { runQueue, server, store } = await setUpQueue();
    server.stubRoute('GET /builds/draft-1', createBuild({ id: 'draft-1', status: 'processing' }));

    await runQueue();

    expect(selectLibraryBuilds(store.getState())).toMatchObject([{ status: 'processing' }]);
  });

  test('refetches the quota when the response to the job was lost', async () => {
    const { runQueue, server } = await setUpQueue();
    server.stubRoute('GET /builds/draft-1', createBuild({ id: 'draft-1', status: 'processing' }));

    await runQueue();

    await waitFor(() => expect(server.getRequests('GET /me')).toHaveLength(2));
  });

  test('announces a job that finished after its response was lost', async () => {
    const { runQueue, server, store } = await setUpQueue();
    server.stubRoute(JOB_ROUTE, createFailure(503, 'service_unavailable'));
    await runQueue();
    server.stubRoute('GET /builds/draft-1', createBuild({ id: 'draft-1', status: 'ready' }));

    await runQueue();

    expect(selectUnannouncedBuilds(store.getState())).toMatchObject([{ id: 'draft-1' }]);
  });

  test('removes a stopped draft when the library shows that it has a job', async () => {
    const { getDraft, store } = await setUpQueue({ submission: null });

    store.dispatch(libraryPageReceived([createOwnBuild({ id: 'draft-1', status: 'queued' })]));

    expect(getDraft()).toBeUndefined();
  });

  test.each([
    [500, 'internal_error'],
    [429, 'rate_limited'],
    [409, 'photos_incomplete'],
    // A proxy's response has no code.
    [408, undefined],
    [429, undefined],
  ])('keeps the draft queued after %i %s', async (status, code) => {
    const { runQueue, getDraft, server } = await setUpQueue();
    server.stubRoute(JOB_ROUTE, createFailure(status, code));

    await runQueue();

    expect(getDraft()).toMatchObject({ submission: { title: 'Race Kart' }, problem: null });
  });
});

describe('problems', () => {
  test.each([
    ['upload_expired', null, 'GET /builds/draft-1', createFailure(404, 'not_found')],
    ['quota_exceeded', null, JOB_ROUTE, createFailure(402, 'quota_exceeded')],
    ['too_many_photos', null, 'POST /builds', createFailure(409, 'too_many_photos')],
    ['daily_job_limit_reached', null, JOB_ROUTE, createFailure(429, 'daily_job_limit_reached')],
    ['photo_too_small', 'front', CHUNK_ROUTE, createFailure(422, 'photo_too_small')],
    [
      'photo_duplicate',
      'back',
      JOB_ROUTE,
      createFailure(422, 'photo_duplicate', { fields: { back: 'duplicates front' } }),
    ],
  ])('keeps a marked local draft and its photos after %s', async (code, angle, route, failure) => {
    const { runQueue, getDraft, server, services } = await setUpQueue();
    server.stubRoute(route, failure);

    await runQueue();

    expect(getDraft()).toMatchObject({ submission: null, problem: { code, angle } });
    expect(services.files.contents.size).toBe(2);
  });

  test('marks the slot whose file is missing', async () => {
    const { runQueue, getDraft, services } = await setUpQueue();
    await services.files.documents.deleteFile(getDraft().photos.back.fileName);

    await runQueue();

    expect(getDraft().problem).toEqual({ code: 'photo_unreadable', angle: 'back' });
  });
});

describe('deletions', () => {
  test('deletes the upload of a draft that was deleted offline once it is online', async () => {
    const { runQueue, server, store } = await setUpQueue();
    setPreviewControls({ isOnline: false });
    store.dispatch(draftDeleted({ draftId: 'draft-1' }));
    await runQueue();
    setPreviewControls({ isOnline: true });

    await runQueue();

    expect(server.getRequests('DELETE /builds/draft-1')).toHaveLength(1);
    expect(selectHasQueuedWork(store.getState())).toBe(false);
  });

  test.each([
    ['deletes', 'failed', 1],
    ['keeps', 'ready', 0],
  ])(
    '%s the build that a retake replaces when it is %s',
    async (_result, status, expectedCount) => {
      const { runQueue, server } = await setUpQueue({ replacedBuildId: 'build-1' });
      server.stubRoute('GET /builds/build-1', createBuild({ status }));
      server.stubRoute('DELETE /builds/build-1', null);
      await runQueue();

      await runQueue();

      expect(server.getRequests('DELETE /builds/build-1')).toHaveLength(expectedCount);
    }
  );

  test('queues no deletion of the failed build while the retake has no job', async () => {
    const { runQueue, server, store } = await setUpQueue({ replacedBuildId: 'build-1' });
    server.stubRoute(JOB_ROUTE, createFailure(402, 'quota_exceeded'));

    await runQueue();

    expect(selectHasQueuedWork(store.getState())).toBe(false);
  });
});
