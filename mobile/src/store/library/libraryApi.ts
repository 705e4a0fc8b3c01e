import { createAction } from '@reduxjs/toolkit';

import { api, type OwnBuild, type OwnBuildPage } from '../api';

export const libraryPageReceived = createAction<OwnBuild[]>('library/pageReceived');

export const libraryApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Loads every page of the user's builds into the library slice, and resolves to their ids. */
    syncLibrary: build.query<string[], void>({
      providesTags: ['BuildList'],
      async queryFn(_argument, { dispatch }, _options, sendRequest) {
        const buildIds: string[] = [];
        let cursor: string | null = null;
        do {
          const { data, error } = await sendRequest({ url: '/builds', params: { cursor } });
          if (error) {
            return { error };
          }
          const page = data as OwnBuildPage;
          dispatch(libraryPageReceived(page.items));
          buildIds.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        } while (cursor !== null);
        return { data: buildIds };
      },
    }),
  }),
});

export const { useSyncLibraryQuery } = libraryApi;
