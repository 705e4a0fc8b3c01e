import { waitFor } from '@testing-library/react-native';

import { draftCreated } from './drafts/draftsSlice';
import { selectSessionStatus } from './sessionSlice';
import { deleteAccount, fetchAccount } from './sessionThunks';
import { createDeferredResponse } from '../../test/communityFactories';
import { createDraft, createDraftPhoto } from '../../test/draftFactories';
import { createFailure, dropResponse } from '../../test/fakeServer';
import { createFakeServices, revokeSession } from '../../test/fakeServices';
import { startStore, waitUntilPersisted } from '../../test/startStore';

async function startStoreWithDraft() {
  const services = createFakeServices();
  const store = await startStore(services);
  const photos = { front: createDraftPhoto(services, 'front') };
  store.dispatch(draftCreated(createDraft({ photos })));
  return { services, server: services.server, store };
}

const runRequest = (store, thunk) => Promise.allSettled([store.dispatch(thunk)]);

const countStoredDrafts = (store) => store.getState().drafts.items.length;

test('deletes drafts and photos when the response to a completed deletion is lost', async () => {
  const { services, server, store } = await startStoreWithDraft();
  server.stubRoute('DELETE /me', () => {
    revokeSession(server);
    dropResponse();
  });

  await runRequest(store, deleteAccount());

  await waitFor(() => expect(services.files.contents.size).toBe(0));
  expect(countStoredDrafts(store)).toBe(0);
});

test('deletes drafts at the next launch when the app closed during the deletion', async () => {
  const { services, server, store } = await startStoreWithDraft();
  server.stubRoute('DELETE /me', createDeferredResponse().handleRequest);
  runRequest(store, deleteAccount());
  await waitUntilPersisted(services, 'drafts', 'draft-1');
  await waitUntilPersisted(services, 'session', '"mayAccountBeDeleted":"true"');
  revokeSession(server);

  const restartedStore = await startStore(services);

  expect(countStoredDrafts(restartedStore)).toBe(0);
});

test('keeps drafts when the session expires after a deletion that never arrived', async () => {
  const { server, store } = await startStoreWithDraft();
  server.stubRoute('DELETE /me', dropResponse);
  await runRequest(store, deleteAccount());
  await runRequest(store, fetchAccount());
  revokeSession(server);

  await runRequest(store, fetchAccount());

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(countStoredDrafts(store)).toBe(1);
});

test('keeps drafts when the session was revoked before the deletion', async () => {
  const { server, store } = await startStoreWithDraft();
  server.stubRoute('DELETE /me', createFailure(401, 'unauthorized'));
  revokeSession(server);

  await runRequest(store, deleteAccount());

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(countStoredDrafts(store)).toBe(1);
});
