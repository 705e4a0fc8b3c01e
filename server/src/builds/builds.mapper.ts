import type { Context } from '../context.js';
import type { JobStatus } from '../jobs/jobProgress.js';
import { createMediaUrl } from '../media/mediaUrls.js';
import { mapPhotos } from '../photos/photos.mapper.js';
import type { BuildRow } from '../shared/database/tables/builds.js';
import type { CollectionRow } from '../shared/database/tables/collections.js';
import type { PhotoRow } from '../shared/database/tables/photos.js';
import { mapUserSummary, type UserSummaryRow } from '../users/users.mapper.js';
import type { Build, BuildSummary, OwnBuild } from './builds.schemas.js';
import type { Viewer } from './buildVisibility.js';

export interface BuildSummaryRow {
  build: Pick<
    BuildRow,
    | 'id'
    | 'title'
    | 'theme'
    | 'setNumber'
    | 'pieceCount'
    | 'thumbnailKey'
    | 'smallThumbnailKey'
    | 'publishedAt'
    | 'hidden'
  >;
  owner: UserSummaryRow;
}

interface OwnBuildRows {
  build: BuildRow;
  owner: UserSummaryRow;
  coverPhotoKey: string | null;
  jobStatus: JobStatus | undefined;
}

interface BuildDetailRows extends Omit<OwnBuildRows, 'coverPhotoKey'> {
  collection: CollectionRow | null;
  /** Empty when the viewer may not see the photos. */
  photoSlots: PhotoRow[];
}

export function mapBuildSummary(
  context: Context,
  viewer: Viewer,
  { build, owner }: BuildSummaryRow
): BuildSummary {
  return {
    id: build.id,
    title: build.title,
    theme: build.theme,
    setNumber: build.setNumber,
    pieceCount: build.pieceCount,
    thumbnailUrl: createMediaUrl(context, viewer, build.thumbnailKey),
    smallThumbnailUrl: createMediaUrl(context, viewer, build.smallThumbnailKey),
    owner: mapUserSummary(context, viewer, owner),
    publishedAt: build.publishedAt?.toISOString() ?? null,
    hidden: build.hidden,
  };
}

export function mapOwnBuild(context: Context, viewer: Viewer, rows: OwnBuildRows): OwnBuild {
  const { build, coverPhotoKey, jobStatus } = rows;
  return {
    ...mapBuildSummary(context, viewer, rows),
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

export function mapBuild(context: Context, viewer: Viewer, rows: BuildDetailRows): Build {
  const { build, photoSlots } = rows;
  const isOwn = build.ownerId === viewer.userId;
  const collection = isOwn || rows.collection?.visibility === 'public' ? rows.collection : null;
  const coverPhotoKey = photoSlots.find(({ angle }) => angle === 'front')?.smallImageKey ?? null;
  return {
    ...mapOwnBuild(context, viewer, { ...rows, coverPhotoKey }),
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
