import { waitFor } from '@testing-library/react-native';

import { api } from './api';
import { purchasePlan } from './billing/billingThunks';
import { selectAppearance, setAppearance } from './preferencesSlice';
import { selectAccount } from './sessionSlice';
import { signOut } from './sessionThunks';
import { setPreviewControls } from '../../dev/previewControls';
import { createBillingServices } from '../../test/billingFactories';
import { createDeferredResponse } from '../../test/communityFactories';
import { createAccount, createBuild } from '../../test/factories';
import { createFailure } from '../../test/fakeServer';
import { createFakeServices, revokeSession } from '../../test/fakeServices';
import { startStore, waitUntilPersisted } from '../../test/startStore';

const DRAFT_PHOTO_URI = 'file:///documents/accounts/user-1/front.jpg';
const MODEL_URI = 'file:///cache/models/user-1/model.glb';

async function startSignedInStore() {
  const services = createFakeServices();
  services.files.contents.set(DRAFT_PHOTO_URI, new Uint8Array(1));
  services.files.contents.set(MODEL_URI, new Uint8Array(1));
  const store = await startStore(services);
  await waitUntilPersisted(services, 'session', 'user-1');
  return { services, store, listFileUris: () => [...services.files.contents.keys()] };
}

describe('the session', () => {
  it('opens with the saved account after an offline restart', async () => {
    const { services } = await startSignedInStore();
    setPreviewControls({ isOnline: false });

    const store = await startStore(services);

    expect(store.getState().session).toMatchObject({
      status: 'signedIn',
      account: { id: 'user-1' },
    });
  });

  it('deletes drafts, models and images on sign-out', async () => {
    const { services, store, listFileUris } = await startSignedInStore();

    await store.dispatch(signOut());

    await waitFor(() => expect(listFileUris()).toEqual([]));
    expect(services.files.clearImageCache).toHaveBeenCalledTimes(1);
  });

  it('deletes the copy of the last shared file on sign-out', async () => {
    const { services, store, listFileUris } = await startSignedInStore();
    services.files.contents.set('file:///cache/shared/Cottage.glb', new Uint8Array(1));

    await store.dispatch(signOut());

    await waitFor(() => expect(listFileUris()).toEqual([]));
  });

  it('signs out while offline', async () => {
    const { services, store } = await startSignedInStore();
    setPreviewControls({ isOnline: false });

    await store.dispatch(signOut());

    expect(await services.api.hasSession()).toBe(false);
  });

  it('deletes models but keeps drafts when the session expires', async () => {
    const { services, store, listFileUris } = await startSignedInStore();
    revokeSession(services.server);

    await store.dispatch(api.endpoints.getAccount.initiate(undefined, { forceRefetch: true }));

    await waitFor(() => expect(listFileUris()).toEqual([DRAFT_PHOTO_URI]));
  });

  it('keeps drafts when a backup restored the account without its token', async () => {
    const { services, listFileUris } = await startSignedInStore();
    await services.secureStorage.removeItem('refreshToken');

    await startStore(services);

    await waitFor(() => expect(listFileUris()).toEqual([DRAFT_PHOTO_URI]));
  });

  it('stores no build from a response that arrives after the sign-out', async () => {
    const { services, store } = await startSignedInStore();
    services.server.stubRoute('POST /builds/build-1/jobs', async () => {
      await store.dispatch(signOut());
      return createBuild();
    });

    await store.dispatch(api.endpoints.createJob.initiate({ id: 'build-1' }, { track: false }));

    expect(store.getState().library.buildsById).toEqual({});
  });

  it('keeps a purchased plan when an earlier account request answers last', async () => {
    const services = createBillingServices('free');
    const store = await startStore(services);
    const earlyResponse = createDeferredResponse();
    services.server.stubRoute('GET /me', earlyResponse.handleRequest);
    const earlyRequest = store.dispatch(
      api.endpoints.getAccount.initiate(undefined, { forceRefetch: true })
    );
    await store.dispatch(purchasePlan('builder'));
    services.server.stubRoute('GET /me', createFailure(503, 'service_unavailable'));

    earlyResponse.sendResponse(createAccount());
    await earlyRequest;

    expect(selectAccount(store.getState()).plan.id).toBe('builder');
  });

  it('gives crash reporting the user id only while signed in', async () => {
    const { services, store } = await startSignedInStore();

    await store.dispatch(signOut());

    expect(services.crashReporting.setUserId.mock.calls).toEqual([['user-1'], [null]]);
  });

  it('keeps the appearance after a sign-out and a restart', async () => {
    const { services, store } = await startSignedInStore();
    store.dispatch(setAppearance('dark'));
    await store.dispatch(signOut());
    await waitUntilPersisted(services, 'preferences', 'dark');

    const restartedStore = await startStore(services);

    expect(selectAppearance(restartedStore.getState())).toBe('dark');
  });
});
