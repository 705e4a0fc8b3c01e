import type { Context } from '../context.js';
import type { JobStatus } from '../jobs/jobProgress.js';
import { createMediaUrl, createThumbnailUrls } from '../media/mediaUrls.js';
import { mapPhotos } from '../photos/photos.mapper.js';
import { type BuildRow, builds } from '../shared/database/tables/builds.js';
import type { CollectionRow } from '../shared/database/tables/collections.js';
import type { PhotoRow } from '../shared/database/tables/photos.js';
import { mapUserSummary, type UserSummaryRow } from '../users/users.mapper.js';
import type { UserSummary } from '../users/users.schemas.js';
import type { Build, BuildSummary, OwnBuild } from './builds.schemas.js';
import type { Viewer } from './buildVisibility.js';

export const SUMMARY_COLUMNS = {
  id: builds.id,
  title: builds.title,
  theme: builds.theme,
  setNumber: builds.setNumber,
  pieceCount: builds.pieceCount,
  thumbnailKey: builds.thumbnailKey,
  smallThumbnailKey: builds.smallThumbnailKey,
  publishedAt: builds.publishedAt,
  hidden: builds.hidden,
};

export const OWN_BUILD_COLUMNS = {
  ...SUMMARY_COLUMNS,
  status: builds.status,
  collectionId: builds.collectionId,
  isPublished: builds.isPublished,
  failureReason: builds.failureReason,
  failureAngle: builds.failureAngle,
  createdAt: builds.createdAt,
  updatedAt: builds.updatedAt,
};

export interface BuildSummaryRow {
  build: Pick<BuildRow, keyof typeof SUMMARY_COLUMNS>;
  owner: UserSummaryRow;
}

interface OwnBuildSource {
  build: Pick<BuildRow, keyof typeof OWN_BUILD_COLUMNS>;
  owner: UserSummary;
  coverPhotoKey: string | null;
  jobStatus: JobStatus | undefined;
}

interface BuildSource {
  build: BuildRow;
  owner: UserSummaryRow;
  collection: CollectionRow | null;
  /** Empty when the viewer may not see the photos. */
  photoSlots: PhotoRow[];
  jobStatus: JobStatus | undefined;
}

function mapSummaryFields(
  context: Context,
  viewer: Viewer,
  build: BuildSummaryRow['build'],
  owner: UserSummary
): BuildSummary {
  const { thumbnailUrl, smallThumbnailUrl } = createThumbnailUrls(context, viewer, build);
  return {
    id: build.id,
    title: build.title,
    theme: build.theme,
    setNumber: build.setNumber,
    pieceCount: build.pieceCount,
    thumbnailUrl,
    smallThumbnailUrl,
    owner,
    publishedAt: build.publishedAt?.toISOString() ?? null,
    hidden: build.hidden,
  };
}

export function mapBuildSummary(
  context: Context,
  viewer: Viewer,
  { build, owner }: BuildSummaryRow
): BuildSummary {
  return mapSummaryFields(context, viewer, build, mapUserSummary(context, viewer, owner));
}

export function mapOwnBuild(
  context: Context,
  viewer: Viewer,
  { build, owner, coverPhotoKey, jobStatus }: OwnBuildSource
): OwnBuild {
  return {
    status: build.status,
    collectionId: build.collectionId,
    isPublished: build.isPublished,
    coverPhotoUrl: createMediaUrl(context, viewer, coverPhotoKey),
    progress: jobStatus?.progress ?? null,
    failure: build.failureReason && {
      code: build.failureReason,
      angle: build.failureAngle,
      canRetry: jobStatus?.isRetry === false,
    },
    createdAt: build.createdAt.toISOString(),
    updatedAt: build.updatedAt.toISOString(),
    // Last, because Node 20 is slow at adding properties after a leading spread.
    ...mapSummaryFields(context, viewer, build, owner),
  };
}

function mapDimensions({
  widthCm,
  heightCm,
  depthCm,
  isSizeEstimated,
}: BuildRow): Build['dimensions'] {
  if (widthCm === null || heightCm === null || depthCm === null) return null;
  return { widthCm, heightCm, depthCm, isEstimated: isSizeEstimated };
}

export function mapBuild(context: Context, viewer: Viewer, source: BuildSource): Build {
  const { build, photoSlots, jobStatus } = source;
  const owner = mapUserSummary(context, viewer, source.owner);
  const isOwn = build.ownerId === viewer.userId;
  const collection = isOwn || source.collection?.visibility === 'public' ? source.collection : null;
  const coverPhotoKey = photoSlots.find(({ angle }) => angle === 'front')?.smallImageKey ?? null;
  return {
    ...mapOwnBuild(context, viewer, { build, owner, coverPhotoKey, jobStatus }),
    collectionId: collection?.id ?? null,
    collection: collection && {
      id: collection.id,
      name: collection.name,
      visibility: collection.visibility,
    },
    description: build.description,
    meshQuality: build.meshQuality,
    modelUrl: createMediaUrl(context, viewer, build.modelKey),
    dimensions: mapDimensions(build),
    photos: mapPhotos(context, viewer, photoSlots),
    isOwn,
    showPhotos: build.showPhotos,
    allowExport: build.allowExport,
  };
}
