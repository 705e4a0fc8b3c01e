import { selectHasQueuedWork } from './draftSelectors';
import { draftDeleted } from './draftsSlice';
import { setPreviewControls } from '../../../dev/previewControls';
import { createBuild } from '../../../test/factories';
import { createFailure } from '../../../test/fakeServer';
import { JOB_ROUTE, setUpQueue } from '../../../test/setUpQueue';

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
