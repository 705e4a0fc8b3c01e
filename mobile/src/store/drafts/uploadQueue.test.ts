import { selectDrafts } from './draftSelectors';
import { draftCreated, photosRemoved, uploadStopped } from './draftsSlice';
import { submitDraft } from './uploadQueue';
import { acceptChunk, createBuildDetails, createDraft } from '../../../test/draftFactories';
import { createBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { CHUNK_ROUTE, JOB_ROUTE, setUpQueue } from '../../../test/setUpQueue';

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

  test('skips a draft that was never submitted', async () => {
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

  test('continues with the next draft after a failure', async () => {
    const { runQueue, server, store } = await setUpQueue();
    server.stubRoute(CHUNK_ROUTE, createFailure(500, 'internal_error'));
    server.stubRoute('GET /builds/draft-2', createBuild({ id: 'draft-2', status: 'queued' }));
    store.dispatch(draftCreated(createDraft({ id: 'draft-2', submission: createBuildDetails() })));

    await runQueue();

    expect(selectDrafts(store.getState()).map(({ id }) => id)).toEqual(['draft-1']);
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
