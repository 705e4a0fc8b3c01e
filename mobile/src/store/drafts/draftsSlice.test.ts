import { waitFor } from '@testing-library/react-native';

import { EMPTY_BUILD_DETAILS } from '~/utils/capture/buildDetails';

import { selectActiveDraft, selectDraftCount } from './draftSelectors';
import { draftCreated, photoAdded, photosSwapped } from './draftsSlice';
import { createDraft, createDraftPhoto } from '../../../test/draftFactories';
import { createFakeServices } from '../../../test/fakeServices';
import { startStore } from '../../../test/startStore';
import { expireSession, signOut } from '../sessionThunks';

async function startStoreWithDraft(overrides = {}, services = createFakeServices()) {
  const store = await startStore(services);
  store.dispatch(draftCreated(createDraft(overrides)));
  return store;
}

test('opens a draft that was stored in format version 1', async () => {
  const services = createFakeServices();
  const storedState = {
    _persist: '{"version":1,"rehydrated":true}',
    activeDraftId: '"draft-1"',
    deletions: '[]',
    items: `[{"id":"draft-1","accountId":"user-1","createdAt":"2026-01-15T12:00:00.000Z",
      "values":{"title":"Race Kart","theme":"technic","description":"","pieceCount":"",
        "setNumber":"","collectionId":null},
      "photos":{"front":{"uploadId":"front","fileName":"accounts/user-1/drafts/front.jpg",
        "byteCount":100,"hash":"front"}},
      "submission":null,"mayExistOnServer":false,"problem":null,"replacedBuildId":null}]`,
  };
  await services.storage.setItem('persist:drafts', JSON.stringify(storedState));

  const store = await startStore(services);

  expect(selectActiveDraft(store.getState())).toEqual(
    createDraft({ photos: { front: createDraftPhoto(services, 'front') } })
  );
});

test('reports a failed write of the drafts', async () => {
  const services = createFakeServices();
  const error = new Error('Database is full');
  jest.spyOn(services.storage, 'setItem').mockImplementation(async (_key, json) => {
    if (json.includes('draft-1')) {
      throw error;
    }
  });

  await startStoreWithDraft({}, services);

  await waitFor(() => expect(services.crashReporting.reportError).toHaveBeenCalledWith(error));
});

test("hides another account's draft", async () => {
  const store = await startStoreWithDraft({ accountId: 'user-2' });

  expect(selectDraftCount(store.getState())).toBe(0);
  expect(selectActiveDraft(store.getState())).toBeUndefined();
});

test('does not count a draft without photos and details', async () => {
  const store = await startStoreWithDraft({ values: EMPTY_BUILD_DETAILS });

  expect(selectDraftCount(store.getState())).toBe(0);
});

test("deletes only the account's own drafts at sign-out", async () => {
  const store = await startStoreWithDraft();
  store.dispatch(draftCreated(createDraft({ id: 'draft-2', accountId: 'user-2' })));

  await store.dispatch(signOut());

  expect(store.getState().drafts.items.map(({ id }) => id)).toEqual(['draft-2']);
});

test('keeps the drafts when the session expires', async () => {
  const store = await startStoreWithDraft();

  store.dispatch(expireSession('expired'));

  expect(store.getState().drafts.items).toHaveLength(1);
});

test('moves a photo that is swapped with an empty slot', async () => {
  const services = createFakeServices();
  const photo = createDraftPhoto(services, 'photo');
  const store = await startStoreWithDraft({ photos: { front: photo } }, services);

  store.dispatch(photosSwapped({ draftId: 'draft-1', angles: ['front', 'back'] }));

  expect(selectActiveDraft(store.getState()).photos).toStrictEqual({ back: photo });
});

test('clears the problem when the rejected photo is replaced', async () => {
  const services = createFakeServices();
  const store = await startStoreWithDraft(
    { problem: { code: 'photo_duplicate', angle: 'back' } },
    services
  );

  store.dispatch(
    photoAdded({ draftId: 'draft-1', angle: 'back', photo: createDraftPhoto(services, 'back') })
  );

  expect(selectActiveDraft(store.getState()).problem).toBeNull();
});
