import { api } from '~/store/api';
import { libraryApi } from '~/store/library/libraryApi';

/** Keeps loaded, and so saved, what Capture and My Builds need offline before their first visit. */
export function useOfflinePrefetch(): void {
  api.endpoints.listThemes.useQuerySubscription();
  api.endpoints.listCollections.useQuerySubscription();
  libraryApi.endpoints.syncLibrary.useQuerySubscription();
}
