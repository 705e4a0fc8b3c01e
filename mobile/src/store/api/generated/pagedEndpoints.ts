// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import * as Api from './endpoints';

export const pagedApi = Api.generatedApi.injectEndpoints({
  endpoints: (build) => ({
    listOwnBuildsPages: build.infiniteQuery<Api.ListOwnBuildsApiResponse, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => ({
        url: `/builds`,
        params: { cursor: pageParam },
      }),
    }),
    listCollectionBuildsPages: build.infiniteQuery<
      Api.ListCollectionBuildsApiResponse,
      Omit<Api.ListCollectionBuildsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/collections/${encodeURIComponent(queryArg.id)}/builds`,
        params: { cursor: pageParam },
      }),
    }),
    getFeedPages: build.infiniteQuery<
      Api.GetFeedApiResponse,
      Omit<Api.GetFeedApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/feed`,
        params: { theme: queryArg.theme, following: queryArg.following, cursor: pageParam },
      }),
    }),
    listFollowersPages: build.infiniteQuery<
      Api.ListFollowersApiResponse,
      Omit<Api.ListFollowersApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/users/${encodeURIComponent(queryArg.handle)}/followers`,
        params: { cursor: pageParam },
      }),
    }),
    listFollowingPages: build.infiniteQuery<
      Api.ListFollowingApiResponse,
      Omit<Api.ListFollowingApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/users/${encodeURIComponent(queryArg.handle)}/following`,
        params: { cursor: pageParam },
      }),
    }),
    listReportsPages: build.infiniteQuery<
      Api.ListReportsApiResponse,
      Omit<Api.ListReportsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/moderation/reports`,
        params: { status: queryArg.status, cursor: pageParam },
      }),
    }),
    searchPages: build.infiniteQuery<
      Api.SearchApiResponse,
      Omit<Api.SearchApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/search`,
        params: { theme: queryArg.theme, q: queryArg.q, type: queryArg.type, cursor: pageParam },
      }),
    }),
    listUserBuildsPages: build.infiniteQuery<
      Api.ListUserBuildsApiResponse,
      Omit<Api.ListUserBuildsApiArg, 'cursor'>,
      string | null
    >({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        url: `/users/${encodeURIComponent(queryArg.handle)}/builds`,
        params: { theme: queryArg.theme, cursor: pageParam },
      }),
    }),
  }),
});

export const {
  useListOwnBuildsPagesInfiniteQuery,
  useListCollectionBuildsPagesInfiniteQuery,
  useGetFeedPagesInfiniteQuery,
  useListFollowersPagesInfiniteQuery,
  useListFollowingPagesInfiniteQuery,
  useListReportsPagesInfiniteQuery,
  useSearchPagesInfiniteQuery,
  useListUserBuildsPagesInfiniteQuery,
} = pagedApi;
