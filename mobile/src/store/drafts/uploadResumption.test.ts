import { waitFor } from '@testing-library/react-native';

import { selectHasQueuedWork } from './draftSelectors';
import { selectUploads } from './uploadQueueSlice';
import { setPreviewControls } from '../../../dev/previewControls';
import { acceptChunk, stubUploadRoutes } from '../../../test/draftFactories';
import { createBuild, createOwnBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { CHUNK_ROUTE, JOB_ROUTE, setUpQueue } from '../../../test/setUpQueue';
import { libraryPageReceived } from '../library/libraryApi';
import { selectLibraryBuilds, selectUnannouncedBuilds } from '../library/librarySlice';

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
