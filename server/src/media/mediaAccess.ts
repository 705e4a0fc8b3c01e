import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import {
  matchBuildsWithViewablePhotos,
  matchViewableBuilds,
  matchVisibleUsers,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Queryable } from '../shared/database/database.js';
import { builds } from '../shared/database/tables/builds.js';
import { photos } from '../shared/database/tables/photos.js';
import { users } from '../shared/database/tables/users.js';
import type { MediaFile } from './mediaKeys.js';

/** A grant outlives its holder's tokens, so the holder's account is checked here. */
function matchActiveViewer({ userId }: Viewer): SQL | undefined {
  if (userId === null) return undefined;
  return sql`exists (select from ${users} where id = ${userId} and deleted_at is null)`;
}

/** Counts the rows that reference the file and that the viewer may see. */
function countVisibleReferences(
  database: Queryable,
  viewer: Viewer,
  { key, kind, recordId }: MediaFile
): Promise<number> {
  const isViewerActive = matchActiveViewer(viewer);
  if (kind === 'avatar') {
    const hasAvatar = and(eq(users.id, recordId), eq(users.avatarKey, key));
    return database.$count(
      users,
      and(hasAvatar, isViewerActive, matchVisibleUsers(users.id, viewer))
    );
  }
  const isViewable =
    kind === 'photo' ? matchViewablePhoto(viewer, key) : matchViewableModelFile(viewer, key);
  return database.$count(builds, and(eq(builds.id, recordId), isViewerActive, isViewable));
}

function matchViewablePhoto(viewer: Viewer, key: string): SQL | undefined {
  return and(
    sql`exists (select from ${photos} where ${photos.buildId} = ${builds.id}
      and ${key} in (${photos.imageKey}, ${photos.smallImageKey}))`,
    matchBuildsWithViewablePhotos(viewer)
  );
}

function matchViewableModelFile(viewer: Viewer, key: string): SQL | undefined {
  const keyColumns = [
    builds.modelKey,
    builds.usdzKey,
    builds.thumbnailKey,
    builds.smallThumbnailKey,
  ];
  return and(or(...keyColumns.map((column) => eq(column, key))), matchViewableBuilds(viewer));
}

export async function canViewMedia(
  database: Queryable,
  viewer: Viewer,
  file: MediaFile
): Promise<boolean> {
  return (await countVisibleReferences(database, viewer, file)) > 0;
}
