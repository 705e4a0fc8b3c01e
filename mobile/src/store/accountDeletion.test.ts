import { waitFor } from '@testing-library/react-native';

import { api } from './api';
import { draftCreated } from './drafts/draftsSlice';
import { selectSignInNotice } from './sessionSlice';
import { fetchAccount } from './sessionThunks';
import { createDraft, createDraftPhoto } from '../../test/draftFactories';
import { dropResponse } from '../../test/fakeServer';
import { createFakeServices, revokeSession } from '../../test/fakeServices';
import { startStore } from '../../test/startStore';

/** The connection fails from the deletion request on, so its outcome is unknown. */
async function startStoreWithUnconfirmedDeletion() {
  const services = createFakeServices();
  const store = await startStore(services);
  const photos = { front: createDraftPhoto(services, 'front') };
  store.dispatch(draftCreated(createDraft({ photos })));
  services.server.stubRoute('DELETE /me', dropResponse);
  services.server.stubRoute('GET /me', dropResponse);
  await store.dispatch(api.endpoints.deleteAccount.initiate());
  await requestAccount(store);
  return { services, store };
}

const requestAccount = (store) => Promise.allSettled([store.dispatch(fetchAccount())]);

test('deletes drafts and photos when the server reports the account as deleted', async () => {
  const { services, store } = await startStoreWithUnconfirmedDeletion();
  revokeSession(services.server, 'account_deleted');

  await requestAccount(store);

  await waitFor(() => expect(services.files.contents.size).toBe(0));
  expect(store.getState().drafts.items).toHaveLength(0);
  expect(selectSignInNotice(store.getState())).toBe('accountDeleted');
});

test('keeps drafts and photos when the session is revoked for another reason', async () => {
  const { services, store } = await startStoreWithUnconfirmedDeletion();
  revokeSession(services.server);

  await requestAccount(store);

  expect(services.files.contents.size).toBe(1);
  expect(store.getState().drafts.items).toHaveLength(1);
  expect(selectSignInNotice(store.getState())).toBe('failed');
});
