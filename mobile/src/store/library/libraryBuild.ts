import type { OwnBuild } from '../api';

/** Persisted: a renamed or retyped field needs a migration of the library slice. */
export type LibraryBuild = Omit<OwnBuild, 'owner' | 'thumbnailUrl' | 'publishedAt'>;

/** Keeps only what My Builds shows, because signed URLs make up most of a build's stored size. */
export function toLibraryBuild(build: OwnBuild): LibraryBuild {
  return {
    id: build.id,
    title: build.title,
    theme: build.theme,
    setNumber: build.setNumber,
    pieceCount: build.pieceCount,
    collectionId: build.collectionId,
    status: build.status,
    progress: build.progress,
    failure: build.failure,
    isPublished: build.isPublished,
    hidden: build.hidden,
    smallThumbnailUrl: build.smallThumbnailUrl,
    coverPhotoUrl: build.status === 'ready' ? null : build.coverPhotoUrl,
    createdAt: build.createdAt,
    updatedAt: build.updatedAt,
  };
}
