import { selectDraft } from '~/store/drafts/draftSelectors';
import { draftCreated } from '~/store/drafts/draftsSlice';
import { runUploadQueue } from '~/store/drafts/uploadQueue';

import {
  createBuildDetails,
  createDraft,
  createDraftPhoto,
  stubUploadRoutes,
} from './draftFactories';
import { createFakeServices } from './fakeServices';
import { startStore } from './startStore';

export const CHUNK_ROUTE = 'POST /builds/draft-1/photos';
export const JOB_ROUTE = 'POST /builds/draft-1/jobs';

/** Queues a draft whose front photo takes three chunks, and whose back photo takes one. */
export async function setUpQueue(overrides = {}) {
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
