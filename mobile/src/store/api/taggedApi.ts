import { pagedApi } from './generated/pagedEndpoints';

// Tags name kinds of data, not rows. An invalidation refetches only the mounted queries, so a
// coarse tag costs a few small requests and cannot miss a list.
const ALL_TAGS = [
  'Account',
  'BuildDetail',
  'BuildList',
  'Collection',
  'Builder',
  'FollowingFeed',
  'Report',
  'SuggestedBuilders',
] as const;

type Tag = (typeof ALL_TAGS)[number];

/** Builds also appear in the counts and covers of collections and builders. */
const BUILD_TAGS: Tag[] = ['BuildDetail', 'BuildList', 'Collection', 'Builder'];

/** The account holds the quota, the pinned builds and the publishing defaults. */
const BUILD_AND_ACCOUNT_TAGS: Tag[] = [...BUILD_TAGS, 'Account'];

export const api = pagedApi.enhanceEndpoints({
  addTagTypes: ALL_TAGS,
  endpoints: {
    getAccount: { providesTags: ['Account'] },
    // A rejected `saveProfile` invalidates too, so a handle conflict repeats the check.
    checkHandle: { providesTags: ['Account'] },
    getBuild: { providesTags: ['BuildDetail'] },
    getSharedBuild: { providesTags: ['BuildDetail'] },
    getBuildAr: { providesTags: ['BuildDetail'] },
    getBuildExport: { providesTags: ['BuildDetail'] },
    listUserBuildsPages: { providesTags: ['BuildList'] },
    listCollectionBuildsPages: { providesTags: ['BuildList'] },
    getFeedPages: {
      providesTags: (_result, _error, { following }) =>
        following ? ['BuildList', 'FollowingFeed'] : ['BuildList'],
    },
    searchPages: { providesTags: ['BuildList', 'Builder'] },
    listThemes: { providesTags: ['BuildList'] },
    getTheme: { providesTags: ['BuildList'] },
    listCollections: { providesTags: ['Collection'] },
    listUserCollections: { providesTags: ['Collection'] },
    getCollection: { providesTags: ['Collection'] },
    getProfile: { providesTags: ['Builder'] },
    listFollowersPages: { providesTags: ['Builder'] },
    listFollowingPages: { providesTags: ['Builder'] },
    // Not `Builder`: a refetch after each follow would drop that row and move the others.
    listSuggestedBuilders: { providesTags: ['SuggestedBuilders'] },
    listBlockedUsers: { providesTags: ['Builder'] },
    listReportsPages: { providesTags: ['Report'] },

    createJob: { invalidatesTags: BUILD_AND_ACCOUNT_TAGS },
    retryBuild: { invalidatesTags: BUILD_TAGS },
    updateBuild: { invalidatesTags: BUILD_TAGS },
    moveBuilds: { invalidatesTags: BUILD_TAGS },
    resizeBuild: { invalidatesTags: ['BuildDetail'] },
    deleteBuild: { invalidatesTags: BUILD_AND_ACCOUNT_TAGS },
    deleteBuilds: { invalidatesTags: BUILD_AND_ACCOUNT_TAGS },
    publishBuild: { invalidatesTags: BUILD_AND_ACCOUNT_TAGS },
    unpublishBuild: { invalidatesTags: BUILD_AND_ACCOUNT_TAGS },
    createCollection: { invalidatesTags: ['Collection'] },
    updateCollection: { invalidatesTags: ['Collection', 'BuildDetail'] },
    deleteCollection: { invalidatesTags: BUILD_TAGS },
    followUser: { invalidatesTags: ['Builder', 'FollowingFeed'] },
    unfollowUser: { invalidatesTags: ['Builder', 'FollowingFeed'] },
    // After a lost response, the next account request shows whether the deletion happened.
    deleteAccount: { invalidatesTags: (_result, error) => (error ? ['Account'] : []) },
    createReport: { invalidatesTags: ['Report'] },
    dismissReports: { invalidatesTags: ['Report'] },
    hideBuild: { invalidatesTags: [...BUILD_TAGS, 'Report'] },
    unhideBuild: { invalidatesTags: [...BUILD_TAGS, 'Report'] },
    // A user's name, avatar, badge and visibility are part of nearly every response.
    saveProfile: { invalidatesTags: ALL_TAGS },
    uploadAvatar: { invalidatesTags: ALL_TAGS },
    deleteAvatar: { invalidatesTags: ALL_TAGS },
    submitPurchase: { invalidatesTags: ALL_TAGS },
    blockUser: { invalidatesTags: ALL_TAGS },
    unblockUser: { invalidatesTags: ALL_TAGS },
  },
});
