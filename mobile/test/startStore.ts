import type { UnknownAction } from '@reduxjs/toolkit';
import { configure, waitFor } from '@testing-library/react-native';

import { api } from '~/store/api';
import { type AppStore, createAppStore } from '~/store/createAppStore';
import { selectHasDraftReadFailed } from '~/store/drafts/draftSelectors';
import { selectSessionStatus } from '~/store/sessionSlice';

import type { FakeServices } from './fakeServices';

// The default of 1 s for `waitFor` and `findBy` is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

const startedStores: AppStore[] = [];

// Cancels the polling and cache timers, which would keep Jest running.
afterAll(() => startedStores.forEach((store) => store.dispatch(api.util.resetApiState())));

interface StartOptions {
  /** Dispatched once the read of the stored drafts has failed. */
  draftReadDecision?: UnknownAction;
}

/** Creates a store as a launch does. Call it again with the same services to simulate a restart. */
export async function startStore(services: FakeServices, { draftReadDecision }: StartOptions = {}) {
  const store = createAppStore(services);
  startedStores.push(store);
  const getStatus = () => selectSessionStatus(store.getState());

  if (draftReadDecision) {
    await waitFor(() => expect(selectHasDraftReadFailed(store.getState())).toBe(true));
    store.dispatch(draftReadDecision);
  }
  await new Promise<void>((resolve) => {
    store.subscribe(() => getStatus() !== 'restoring' && resolve());
  });
  if (getStatus() === 'signedIn') {
    await store.dispatch(api.endpoints.getAccount.initiate());
  }
  return store;
}

/** redux-persist writes after a delay. Wait for the write before simulating a restart. */
export function waitUntilPersisted({ storage }: FakeServices, sliceName: string, text: string) {
  return waitFor(async () => expect(await storage.getItem(`persist:${sliceName}`)).toContain(text));
}
