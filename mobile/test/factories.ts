import type {
  Account,
  Build,
  BuildSummary,
  Collection,
  OwnBuild,
  OwnProfile,
  PlanDefinition,
  UserSummary,
} from '~/store/api';

const TIMESTAMP = '2026-01-15T12:00:00.000Z';

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function createUserSummary(overrides?: Partial<UserSummary>): UserSummary {
  return {
    id: 'user-1',
    handle: 'mira_builds',
    displayName: 'Mira',
    avatarUrl: null,
    badge: 'none',
    profileColor: 'violet',
    ...overrides,
  };
}

export function createOwnProfile(overrides?: Partial<OwnProfile>): OwnProfile {
  return {
    ...createUserSummary(),
    bio: null,
    bannerPattern: 'dots',
    favoriteThemes: [],
    pinnedBuildIds: [],
    ...overrides,
  };
}

/** Defaults to the Free plan. */
export function createPlan(overrides?: Partial<PlanDefinition>): PlanDefinition {
  return {
    id: 'free',
    modelLimit: 3,
    quotaPeriod: 'lifetime',
    minPhotoCount: 2,
    maxPhotoCount: 2,
    meshQuality: 'standard',
    hasAr: false,
    hasExport: false,
    hasPriority: false,
    badge: 'none',
    productId: null,
    ...overrides,
  };
}

export function createAccount(overrides?: Partial<Account>): Account {
  return {
    id: 'user-1',
    email: 'mira@example.com',
    isModerator: false,
    plan: createPlan(),
    planExpiresAt: null,
    quota: { limit: 3, remaining: 3, period: 'lifetime', resetsAt: null },
    publishDefaults: { showPhotos: true, allowExport: true },
    profile: createOwnProfile(),
    ...overrides,
  };
}

export function createBuildSummary(overrides?: Partial<BuildSummary>): BuildSummary {
  return {
    id: 'build-1',
    title: 'Small Cottage',
    theme: 'creator',
    setNumber: null,
    pieceCount: 271,
    thumbnailUrl: 'https://api.test/media/build-1.webp',
    smallThumbnailUrl: 'https://api.test/media/build-1-small.webp',
    owner: createUserSummary(),
    publishedAt: null,
    hidden: false,
    ...overrides,
  };
}

export function createOwnBuild(overrides?: Partial<OwnBuild>): OwnBuild {
  return {
    ...createBuildSummary(),
    status: 'ready',
    collectionId: null,
    isPublished: false,
    coverPhotoUrl: null,
    progress: null,
    failure: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Defaults to a ready, unpublished build of the signed-in user. */
export function createBuild(overrides?: Partial<Build>): Build {
  return {
    ...createOwnBuild(),
    description: null,
    meshQuality: 'standard',
    modelUrl: 'https://api.test/media/build-1.glb',
    dimensions: { widthCm: 12.8, heightCm: 13, depthCm: 12.8, isEstimated: true },
    photos: [],
    collection: null,
    isOwn: true,
    showPhotos: true,
    allowExport: true,
    ...overrides,
  };
}

export function createCollection(overrides?: Partial<Collection>): Collection {
  return {
    id: 'collection-1',
    name: 'Houses',
    visibility: 'private',
    buildCount: 0,
    covers: [],
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
