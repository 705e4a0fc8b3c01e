import { api } from '~/store/api';
import { libraryApi } from '~/store/library/libraryApi';

/** Keeps loaded, and so saved, what Capture, My Builds and the Paywall need to open offline. */
export function useOfflinePrefetch(): void {
  api.endpoints.listThemes.useQuerySubscription();
  api.endpoints.listPlans.useQuerySubscription();
  api.endpoints.listCollections.useQuerySubscription();
  libraryApi.endpoints.syncLibrary.useQuerySubscription();
}
