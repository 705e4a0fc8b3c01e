// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '~/store/api/baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({ url: `/me` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    createSession: build.mutation<CreateSessionApiResponse, CreateSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/session`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteSession: build.mutation<DeleteSessionApiResponse, DeleteSessionApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
      query: () => ({ url: `/plans` }),
    }),
    submitPurchase: build.mutation<SubmitPurchaseApiResponse, SubmitPurchaseApiArg>({
      query: (queryArg) => ({
        url: `/billing/purchases`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listBlockedUsers: build.query<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>({
      query: () => ({ url: `/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    listOwnBuilds: build.query<ListOwnBuildsApiResponse, ListOwnBuildsApiArg>({
      query: (queryArg) => ({
        url: `/builds`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createBuild: build.mutation<CreateBuildApiResponse, CreateBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    moveBuilds: build.mutation<MoveBuildsApiResponse, MoveBuildsApiArg>({
      query: (queryArg) => ({
        url: `/builds/move`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    deleteBuilds: build.mutation<DeleteBuildsApiResponse, DeleteBuildsApiArg>({
      query: (queryArg) => ({
        url: `/builds/delete`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getBuild: build.query<GetBuildApiResponse, GetBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          linkToken: queryArg.linkToken,
        },
      }),
    }),
    updateBuild: build.mutation<UpdateBuildApiResponse, UpdateBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteBuild: build.mutation<DeleteBuildApiResponse, DeleteBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    publishBuild: build.mutation<PublishBuildApiResponse, PublishBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/publication`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    unpublishBuild: build.mutation<UnpublishBuildApiResponse, UnpublishBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/publication`,
        method: 'DELETE',
      }),
    }),
    listCollections: build.query<ListCollectionsApiResponse, ListCollectionsApiArg>({
      query: () => ({ url: `/collections` }),
    }),
    createCollection: build.mutation<CreateCollectionApiResponse, CreateCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getCollection: build.query<GetCollectionApiResponse, GetCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateCollection: build.mutation<UpdateCollectionApiResponse, UpdateCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    deleteCollection: build.mutation<DeleteCollectionApiResponse, DeleteCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listCollectionBuilds: build.query<ListCollectionBuildsApiResponse, ListCollectionBuildsApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}/builds`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listUserCollections: build.query<ListUserCollectionsApiResponse, ListUserCollectionsApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.handle))}/collections`,
      }),
    }),
    getFeed: build.query<GetFeedApiResponse, GetFeedApiArg>({
      query: (queryArg) => ({
        url: `/feed`,
        params: {
          cursor: queryArg.cursor,
          theme: queryArg.theme,
          following: queryArg.following,
        },
      }),
    }),
    followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>({
      query: (queryArg) => ({
        url: `/follows/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    listFollowers: build.query<ListFollowersApiResponse, ListFollowersApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.handle))}/followers`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listFollowing: build.query<ListFollowingApiResponse, ListFollowingApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.handle))}/following`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/jobs`,
        method: 'POST',
      }),
    }),
    retryBuild: build.mutation<RetryBuildApiResponse, RetryBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/retry`,
        method: 'POST',
      }),
    }),
    resizeBuild: build.mutation<ResizeBuildApiResponse, ResizeBuildApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/size`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    getBuildExport: build.query<GetBuildExportApiResponse, GetBuildExportApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/export`,
        params: {
          linkToken: queryArg.linkToken,
        },
      }),
    }),
    getBuildAr: build.query<GetBuildArApiResponse, GetBuildArApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/ar`,
        params: {
          linkToken: queryArg.linkToken,
        },
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/moderation/reports`,
        params: {
          cursor: queryArg.cursor,
          status: queryArg.status,
        },
      }),
    }),
    hideBuild: build.mutation<HideBuildApiResponse, HideBuildApiArg>({
      query: (queryArg) => ({
        url: `/moderation/builds/${encodeURIComponent(String(queryArg.id))}/hide`,
        method: 'POST',
      }),
    }),
    unhideBuild: build.mutation<UnhideBuildApiResponse, UnhideBuildApiArg>({
      query: (queryArg) => ({
        url: `/moderation/builds/${encodeURIComponent(String(queryArg.id))}/unhide`,
        method: 'POST',
      }),
    }),
    dismissReports: build.mutation<DismissReportsApiResponse, DismissReportsApiArg>({
      query: (queryArg) => ({
        url: `/moderation/builds/${encodeURIComponent(String(queryArg.id))}/dismiss`,
        method: 'POST',
      }),
    }),
    uploadPhotoChunk: build.mutation<UploadPhotoChunkApiResponse, UploadPhotoChunkApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/photos`,
        method: 'POST',
        body: queryArg.body,
        params: {
          angle: queryArg.angle,
          uploadId: queryArg.uploadId,
          offset: queryArg.offset,
          totalBytes: queryArg.totalBytes,
        },
      }),
    }),
    search: build.query<SearchApiResponse, SearchApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          cursor: queryArg.cursor,
          theme: queryArg.theme,
          q: queryArg.q,
          type: queryArg['type'],
        },
      }),
    }),
    createShareLink: build.mutation<CreateShareLinkApiResponse, CreateShareLinkApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/share-link`,
        method: 'POST',
        params: {
          linkToken: queryArg.linkToken,
        },
      }),
    }),
    revokeShareLink: build.mutation<RevokeShareLinkApiResponse, RevokeShareLinkApiArg>({
      query: (queryArg) => ({
        url: `/builds/${encodeURIComponent(String(queryArg.id))}/share-link`,
        method: 'DELETE',
      }),
    }),
    getSharedBuild: build.query<GetSharedBuildApiResponse, GetSharedBuildApiArg>({
      query: (queryArg) => ({
        url: `/share-links/${encodeURIComponent(String(queryArg.token))}`,
      }),
    }),
    listThemes: build.query<ListThemesApiResponse, ListThemesApiArg>({
      query: () => ({ url: `/themes` }),
    }),
    getTheme: build.query<GetThemeApiResponse, GetThemeApiArg>({
      query: (queryArg) => ({
        url: `/themes/${encodeURIComponent(String(queryArg.slug))}`,
      }),
    }),
    saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
      query: (queryArg) => ({
        url: `/me/profile`,
        method: 'PUT',
        body: queryArg.profileUpdateInput,
      }),
    }),
    uploadAvatar: build.mutation<UploadAvatarApiResponse, UploadAvatarApiArg>({
      query: (queryArg) => ({
        url: `/me/avatar`,
        method: 'PUT',
        body: queryArg.body,
      }),
    }),
    deleteAvatar: build.mutation<DeleteAvatarApiResponse, DeleteAvatarApiArg>({
      query: () => ({ url: `/me/avatar`, method: 'DELETE' }),
    }),
    checkHandle: build.query<CheckHandleApiResponse, CheckHandleApiArg>({
      query: (queryArg) => ({
        url: `/handles/availability`,
        params: {
          handle: queryArg.handle,
        },
      }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.handle))}`,
      }),
    }),
    listUserBuilds: build.query<ListUserBuildsApiResponse, ListUserBuildsApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.handle))}/builds`,
        params: {
          cursor: queryArg.cursor,
          theme: queryArg.theme,
        },
      }),
    }),
    listSuggestedBuilders: build.query<
      ListSuggestedBuildersApiResponse,
      ListSuggestedBuildersApiArg
    >({
      query: () => ({ url: `/builders/suggested` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200 Default Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type CreateSessionApiResponse = /** status 200 Default Response */ SessionTokens;
export type CreateSessionApiArg = {
  body: {
    code: string;
    codeVerifier: string;
    redirectUri: string;
  };
};
export type RefreshSessionApiResponse = /** status 200 Default Response */ SessionTokens;
export type RefreshSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = {
  body: {
    refreshToken: string;
  };
};
export type ListPlansApiResponse = /** status 200 Default Response */ {
  items: PlanDefinition[];
};
export type ListPlansApiArg = void;
export type SubmitPurchaseApiResponse = /** status 200 Default Response */ Account;
export type SubmitPurchaseApiArg = {
  body: {
    /** A StoreKit 2 signed transaction */
    receipt: string;
  };
};
export type ListBlockedUsersApiResponse = /** status 200 Default Response */ {
  items: UserSummary[];
};
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  body: {
    userId: string;
  };
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type ListOwnBuildsApiResponse = /** status 200 Default Response */ OwnBuildPage;
export type ListOwnBuildsApiArg = {
  cursor?: string;
};
export type CreateBuildApiResponse = /** status 200 Default Response */ BuildUpload;
export type CreateBuildApiArg = {
  body: {
    title: BuildTitleInput;
    theme: ThemeSlugInput;
    description?: BuildDescriptionInput | null;
    pieceCount?: PieceCountInput | null;
    setNumber?: SetNumberInput | null;
    collectionId?: string | null;
    id: string;
    angles: AngleInput[];
  };
};
export type MoveBuildsApiResponse = unknown;
export type MoveBuildsApiArg = {
  body: {
    buildIds: string[];
    collectionId: string | null;
  };
};
export type DeleteBuildsApiResponse = unknown;
export type DeleteBuildsApiArg = {
  body: {
    buildIds: string[];
  };
};
export type GetBuildApiResponse = /** status 200 Default Response */ Build;
export type GetBuildApiArg = {
  linkToken?: string;
  id: string;
};
export type UpdateBuildApiResponse = /** status 200 Default Response */ Build;
export type UpdateBuildApiArg = {
  id: string;
  body: {
    title?: BuildTitleInput;
    theme?: ThemeSlugInput;
    description?: BuildDescriptionInput | null;
    pieceCount?: PieceCountInput | null;
    setNumber?: SetNumberInput | null;
    collectionId?: string | null;
  };
};
export type DeleteBuildApiResponse = unknown;
export type DeleteBuildApiArg = {
  id: string;
};
export type PublishBuildApiResponse = /** status 200 Default Response */ Build;
export type PublishBuildApiArg = {
  id: string;
  body: {
    showPhotos: boolean;
    allowExport: boolean;
  };
};
export type UnpublishBuildApiResponse = /** status 200 Default Response */ Build;
export type UnpublishBuildApiArg = {
  id: string;
};
export type ListCollectionsApiResponse = /** status 200 Default Response */ CollectionList;
export type ListCollectionsApiArg = void;
export type CreateCollectionApiResponse = /** status 200 Default Response */ Collection;
export type CreateCollectionApiArg = {
  body: {
    name: CollectionNameInput;
    visibility?: VisibilityInput;
  };
};
export type GetCollectionApiResponse = /** status 200 Default Response */ CollectionDetail;
export type GetCollectionApiArg = {
  id: string;
};
export type UpdateCollectionApiResponse = /** status 200 Default Response */ Collection;
export type UpdateCollectionApiArg = {
  id: string;
  body: {
    name?: CollectionNameInput;
    visibility?: VisibilityInput;
  };
};
export type DeleteCollectionApiResponse = unknown;
export type DeleteCollectionApiArg = {
  id: string;
};
export type ListCollectionBuildsApiResponse = /** status 200 Default Response */ BuildSummaryPage;
export type ListCollectionBuildsApiArg = {
  cursor?: string;
  id: string;
};
export type ListUserCollectionsApiResponse = /** status 200 Default Response */ CollectionList;
export type ListUserCollectionsApiArg = {
  handle: string;
};
export type GetFeedApiResponse = /** status 200 Default Response */ BuildSummaryPage;
export type GetFeedApiArg = {
  cursor?: string;
  theme?: ThemeSlugInput;
  following?: boolean;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  body: {
    userId: string;
  };
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  userId: string;
};
export type ListFollowersApiResponse = /** status 200 Default Response */ BuilderPage;
export type ListFollowersApiArg = {
  cursor?: string;
  handle: string;
};
export type ListFollowingApiResponse = /** status 200 Default Response */ BuilderPage;
export type ListFollowingApiArg = {
  cursor?: string;
  handle: string;
};
export type CreateJobApiResponse = /** status 200 Default Response */ Build;
export type CreateJobApiArg = {
  id: string;
};
export type RetryBuildApiResponse = /** status 200 Default Response */ Build;
export type RetryBuildApiArg = {
  id: string;
};
export type ResizeBuildApiResponse = /** status 200 Default Response */ Build;
export type ResizeBuildApiArg = {
  id: string;
  body: {
    axis: 'width' | 'height' | 'depth';
    centimeters: BuildSideCmInput;
  };
};
export type GetBuildExportApiResponse = /** status 200 Default Response */ BuildExport;
export type GetBuildExportApiArg = {
  linkToken?: string;
  id: string;
};
export type GetBuildArApiResponse = /** status 200 Default Response */ BuildAr;
export type GetBuildArApiArg = {
  linkToken?: string;
  id: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  body: {
    linkToken?: string;
    buildId: string;
    reason: ReportReasonInput;
  };
};
export type ListReportsApiResponse = /** status 200 Default Response */ ReportQueue;
export type ListReportsApiArg = {
  cursor?: string;
  status?: 'open' | 'hidden';
};
export type HideBuildApiResponse = unknown;
export type HideBuildApiArg = {
  id: string;
};
export type UnhideBuildApiResponse = unknown;
export type UnhideBuildApiArg = {
  id: string;
};
export type DismissReportsApiResponse = unknown;
export type DismissReportsApiArg = {
  id: string;
};
export type UploadPhotoChunkApiResponse = /** status 200 Default Response */ UploadProgress;
export type UploadPhotoChunkApiArg = {
  angle: AngleInput;
  /** Identifies the file; a new value replaces the slot's photo */
  uploadId: string;
  offset: number;
  totalBytes: number;
  id: string;
  body: Uint8Array<ArrayBuffer>;
};
export type SearchApiResponse = /** status 200 Default Response */ SearchResults;
export type SearchApiArg = {
  cursor?: string;
  theme?: ThemeSlugInput;
  q?: SearchTextInput;
  type?: 'builds' | 'builders';
};
export type CreateShareLinkApiResponse = /** status 200 Default Response */ ShareLink;
export type CreateShareLinkApiArg = {
  linkToken?: string;
  id: string;
};
export type RevokeShareLinkApiResponse = unknown;
export type RevokeShareLinkApiArg = {
  id: string;
};
export type GetSharedBuildApiResponse = /** status 200 Default Response */ Build;
export type GetSharedBuildApiArg = {
  token: string;
};
export type ListThemesApiResponse = /** status 200 Default Response */ {
  items: ThemeSummary[];
};
export type ListThemesApiArg = void;
export type GetThemeApiResponse = /** status 200 Default Response */ ThemeDetail;
export type GetThemeApiArg = {
  slug: ThemeSlugInput;
};
export type SaveProfileApiResponse = /** status 200 Default Response */ Account;
export type SaveProfileApiArg = {
  profileUpdateInput: ProfileUpdateInput;
};
export type UploadAvatarApiResponse = /** status 200 Default Response */ Account;
export type UploadAvatarApiArg = {
  body: Uint8Array<ArrayBuffer>;
};
export type DeleteAvatarApiResponse = /** status 200 Default Response */ Account;
export type DeleteAvatarApiArg = void;
export type CheckHandleApiResponse = /** status 200 Default Response */ HandleAvailability;
export type CheckHandleApiArg = {
  handle: string;
};
export type GetProfileApiResponse = /** status 200 Default Response */ Profile;
export type GetProfileApiArg = {
  handle: string;
};
export type ListUserBuildsApiResponse = /** status 200 Default Response */ BuildSummaryPage;
export type ListUserBuildsApiArg = {
  cursor?: string;
  theme?: ThemeSlugInput;
  handle: string;
};
export type ListSuggestedBuildersApiResponse = /** status 200 Default Response */ {
  items: Builder[];
};
export type ListSuggestedBuildersApiArg = void;
export type PlanId = 'free' | 'builder' | 'master';
export type QuotaPeriod = 'lifetime' | 'month';
export type MeshQuality = 'standard' | 'high' | 'max';
export type UserBadge = 'none' | 'master';
export type PlanDefinition = {
  id: PlanId;
  modelLimit: number;
  quotaPeriod: QuotaPeriod;
  minPhotoCount: number;
  maxPhotoCount: number;
  meshQuality: MeshQuality;
  hasAr: boolean;
  hasExport: boolean;
  hasPriority: boolean;
  badge: UserBadge;
  productId: string | null;
};
export type Quota = {
  limit: number;
  remaining: number;
  period: QuotaPeriod;
  resetsAt: string | null;
};
export type ProfileColor =
  'violet' | 'blue' | 'teal' | 'green' | 'yellow' | 'orange' | 'red' | 'pink';
export type BannerPattern = 'dots' | 'wall' | 'grid' | 'plain';
export type ThemeSlug =
  | 'star-wars'
  | 'technic'
  | 'architecture'
  | 'city'
  | 'creator'
  | 'harry-potter'
  | 'batman'
  | 'botanicals'
  | 'friends'
  | 'ninjago'
  | 'ideas'
  | 'original'
  | 'other';
export type OwnProfile = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  badge: UserBadge;
  profileColor: ProfileColor;
  bio: string | null;
  bannerPattern: BannerPattern;
  favoriteThemes: ThemeSlug[];
  pinnedBuildIds: string[];
};
export type Account = {
  id: string;
  email: string;
  isModerator: boolean;
  plan: PlanDefinition;
  planExpiresAt: string | null;
  quota: Quota;
  publishDefaults: {
    showPhotos: boolean;
    allowExport: boolean;
  };
  /** Null until Profile setup */
  profile: OwnProfile | null;
};
export type ErrorCode =
  | 'invalid_request'
  | 'invalid_cursor'
  | 'unauthorized'
  | 'sign_in_failed'
  | 'account_deleted'
  | 'quota_exceeded'
  | 'plan_required'
  | 'forbidden'
  | 'profile_required'
  | 'export_not_allowed'
  | 'not_found'
  | 'collection_not_found'
  | 'handle_taken'
  | 'handle_reserved'
  | 'upload_offset_mismatch'
  | 'upload_closed'
  | 'photos_incomplete'
  | 'too_many_photos'
  | 'build_not_ready'
  | 'build_hidden'
  | 'retry_unavailable'
  | 'purchase_in_use'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'photo_unreadable'
  | 'photo_format_unsupported'
  | 'photo_too_small'
  | 'photo_too_large'
  | 'photo_too_wide'
  | 'photo_duplicate'
  | 'receipt_invalid'
  | 'collection_limit_reached'
  | 'rate_limited'
  | 'daily_job_limit_reached'
  | 'upload_limit_reached'
  | 'internal_error'
  | 'service_unavailable';
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fields?: {
    [key: string]: string;
  };
  receivedBytes?: number;
  retryAfterSeconds?: number;
};
export type SessionTokens = {
  accessToken: string;
  refreshToken: string;
};
export type UserSummary = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  badge: UserBadge;
  profileColor: ProfileColor;
};
export type BuildStatus = 'uploading' | 'queued' | 'processing' | 'ready' | 'failed';
export type BuildStage = 'queued' | 'locating' | 'shaping' | 'texturing' | 'finishing';
export type BuildProgress = {
  stage: BuildStage;
  percent: number;
  etaSeconds: number;
};
export type FailureCode =
  | 'no_build_found'
  | 'build_too_small'
  | 'build_out_of_frame'
  | 'photo_too_dark'
  | 'photo_too_blurry'
  | 'different_builds'
  | 'reconstruction_failed'
  | 'timeout';
export type Angle = 'front' | 'back' | 'left' | 'top';
export type BuildFailure = {
  code: FailureCode;
  angle: Angle | null;
  canRetry: boolean;
};
export type OwnBuild = {
  id: string;
  title: string;
  theme: ThemeSlug;
  setNumber: string | null;
  pieceCount: number | null;
  thumbnailUrl: string | null;
  smallThumbnailUrl: string | null;
  owner: UserSummary;
  publishedAt: string | null;
  hidden: boolean;
  status: BuildStatus;
  collectionId: string | null;
  isPublished: boolean;
  coverPhotoUrl: string | null;
  progress: BuildProgress | null;
  failure: BuildFailure | null;
  createdAt: string;
  updatedAt: string;
};
export type OwnBuildPage = {
  items: OwnBuild[];
  nextCursor: string | null;
};
export type UploadSlot = {
  receivedBytes: number;
  isComplete: boolean;
  angle: Angle;
  /** Null until the first chunk is received */
  uploadId: string | null;
  totalBytes: number;
};
export type BuildUpload = {
  id: string;
  status: BuildStatus;
  uploads: UploadSlot[];
};
export type BuildTitleInput = string;
export type ThemeSlugInput =
  | 'star-wars'
  | 'technic'
  | 'architecture'
  | 'city'
  | 'creator'
  | 'harry-potter'
  | 'batman'
  | 'botanicals'
  | 'friends'
  | 'ninjago'
  | 'ideas'
  | 'original'
  | 'other';
export type BuildDescriptionInput = string;
export type PieceCountInput = number;
export type SetNumberInput = string;
export type AngleInput = 'front' | 'back' | 'left' | 'top';
export type BuildDimensions = {
  widthCm: number;
  heightCm: number;
  depthCm: number;
  isEstimated: boolean;
};
export type BuildPhoto = {
  angle: Angle;
  url: string;
  smallUrl: string;
};
export type Visibility = 'private' | 'public';
export type Build = {
  id: string;
  title: string;
  theme: ThemeSlug;
  setNumber: string | null;
  pieceCount: number | null;
  thumbnailUrl: string | null;
  smallThumbnailUrl: string | null;
  owner: UserSummary;
  publishedAt: string | null;
  hidden: boolean;
  status: BuildStatus;
  collectionId: string | null;
  isPublished: boolean;
  coverPhotoUrl: string | null;
  progress: BuildProgress | null;
  failure: BuildFailure | null;
  createdAt: string;
  updatedAt: string;
  description: string | null;
  meshQuality: MeshQuality | null;
  modelUrl: string | null;
  dimensions: BuildDimensions | null;
  photos: BuildPhoto[];
  collection: {
    id: string;
    name: string;
    visibility: Visibility;
  } | null;
  isOwn: boolean;
  showPhotos: boolean;
  allowExport: boolean;
};
export type CollectionCover = {
  buildId: string;
  theme: ThemeSlug;
  smallThumbnailUrl: string;
};
export type Collection = {
  id: string;
  name: string;
  visibility: Visibility;
  buildCount: number;
  covers: CollectionCover[];
  createdAt: string;
};
export type CollectionList = {
  items: Collection[];
};
export type CollectionNameInput = string;
export type VisibilityInput = 'private' | 'public';
export type CollectionDetail = {
  id: string;
  name: string;
  visibility: Visibility;
  buildCount: number;
  covers: CollectionCover[];
  createdAt: string;
  owner: UserSummary;
  isOwn: boolean;
  shareUrl: string | null;
};
export type BuildSummary = {
  id: string;
  title: string;
  theme: ThemeSlug;
  setNumber: string | null;
  pieceCount: number | null;
  thumbnailUrl: string | null;
  smallThumbnailUrl: string | null;
  owner: UserSummary;
  publishedAt: string | null;
  hidden: boolean;
};
export type BuildSummaryPage = {
  items: BuildSummary[];
  nextCursor: string | null;
};
export type Builder = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  badge: UserBadge;
  profileColor: ProfileColor;
  buildCount: number;
  isFollowing: boolean;
};
export type BuilderPage = {
  items: Builder[];
  nextCursor: string | null;
};
export type BuildSideCmInput = number;
export type BuildExport = {
  url: string;
  fileName: string;
};
export type BuildAr = {
  glbUrl: string;
  usdzUrl: string;
};
export type ReportReasonInput = 'inappropriate' | 'not_a_brick_build' | 'spam' | 'other';
export type ReportReason = 'inappropriate' | 'not_a_brick_build' | 'spam' | 'other';
export type ReportedBuild = {
  build: BuildSummary;
  reportCount: number;
  reasons: ReportReason[];
  /** Null for a hidden build without reports */
  lastReportedAt: string | null;
};
export type ReportQueue = {
  items: ReportedBuild[];
  nextCursor: string | null;
  /** The number of builds with an open report */
  openCount: number;
};
export type UploadProgress = {
  receivedBytes: number;
  isComplete: boolean;
};
export type SearchResults = {
  builds: BuildSummary[];
  builders: Builder[];
  nextCursor: string | null;
};
export type SearchTextInput = string;
export type ShareLink = {
  url: string;
  isUnlisted: boolean;
  canRevoke: boolean;
};
export type ThemeSummary = {
  slug: ThemeSlug;
  name: string;
  buildCount: number;
  builderCount: number;
  cover: BuildSummary | null;
};
export type ThemeDetail = {
  slug: ThemeSlug;
  name: string;
  buildCount: number;
  builderCount: number;
  cover: BuildSummary | null;
  topBuilders: UserSummary[];
};
export type HandleInput = string;
export type DisplayNameInput = string;
export type BioInput = string;
export type ProfileColorInput =
  'violet' | 'blue' | 'teal' | 'green' | 'yellow' | 'orange' | 'red' | 'pink';
export type BannerPatternInput = 'dots' | 'wall' | 'grid' | 'plain';
export type FavoriteThemesInput = ThemeSlugInput[];
export type PinnedBuildIdsInput = string[];
export type ProfileUpdateInput = {
  handle: HandleInput;
  displayName: DisplayNameInput;
  bio?: BioInput | null;
  profileColor?: ProfileColorInput;
  bannerPattern?: BannerPatternInput;
  favoriteThemes?: FavoriteThemesInput;
  pinnedBuildIds?: PinnedBuildIdsInput;
};
export type HandleAvailability = {
  handle: string;
  status: 'available' | 'taken' | 'reserved' | 'invalid';
};
export type Profile = {
  id: string;
  handle: string;
  displayName: string;
  avatarUrl: string | null;
  badge: UserBadge;
  profileColor: ProfileColor;
  bio: string | null;
  bannerPattern: BannerPattern;
  favoriteThemes: ThemeSlug[];
  pinnedBuilds: BuildSummary[];
  buildCount: number;
  followerCount: number;
  followingCount: number;
  /** The themes of its builds, most frequent first */
  themes: ThemeSlug[];
  isFollowing: boolean;
  isOwn: boolean;
  shareUrl: string;
};
export const {
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useCreateSessionMutation,
  useRefreshSessionMutation,
  useDeleteSessionMutation,
  useListPlansQuery,
  useLazyListPlansQuery,
  useSubmitPurchaseMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useListOwnBuildsQuery,
  useLazyListOwnBuildsQuery,
  useCreateBuildMutation,
  useMoveBuildsMutation,
  useDeleteBuildsMutation,
  useGetBuildQuery,
  useLazyGetBuildQuery,
  useUpdateBuildMutation,
  useDeleteBuildMutation,
  usePublishBuildMutation,
  useUnpublishBuildMutation,
  useListCollectionsQuery,
  useLazyListCollectionsQuery,
  useCreateCollectionMutation,
  useGetCollectionQuery,
  useLazyGetCollectionQuery,
  useUpdateCollectionMutation,
  useDeleteCollectionMutation,
  useListCollectionBuildsQuery,
  useLazyListCollectionBuildsQuery,
  useListUserCollectionsQuery,
  useLazyListUserCollectionsQuery,
  useGetFeedQuery,
  useLazyGetFeedQuery,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useListFollowersQuery,
  useLazyListFollowersQuery,
  useListFollowingQuery,
  useLazyListFollowingQuery,
  useCreateJobMutation,
  useRetryBuildMutation,
  useResizeBuildMutation,
  useGetBuildExportQuery,
  useLazyGetBuildExportQuery,
  useGetBuildArQuery,
  useLazyGetBuildArQuery,
  useCreateReportMutation,
  useListReportsQuery,
  useLazyListReportsQuery,
  useHideBuildMutation,
  useUnhideBuildMutation,
  useDismissReportsMutation,
  useUploadPhotoChunkMutation,
  useSearchQuery,
  useLazySearchQuery,
  useCreateShareLinkMutation,
  useRevokeShareLinkMutation,
  useGetSharedBuildQuery,
  useLazyGetSharedBuildQuery,
  useListThemesQuery,
  useLazyListThemesQuery,
  useGetThemeQuery,
  useLazyGetThemeQuery,
  useSaveProfileMutation,
  useUploadAvatarMutation,
  useDeleteAvatarMutation,
  useCheckHandleQuery,
  useLazyCheckHandleQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useListUserBuildsQuery,
  useLazyListUserBuildsQuery,
  useListSuggestedBuildersQuery,
  useLazyListSuggestedBuildersQuery,
} = injectedRtkApi;
