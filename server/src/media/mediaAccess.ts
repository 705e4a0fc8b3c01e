import { and, type SQL, sql } from 'drizzle-orm';

import {
  matchBuildsWithViewablePhotos,
  matchViewableBuilds,
  matchVisibleUsers,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Queryable } from '../shared/database/database.js';
import { users } from '../shared/database/tables/users.js';
import type { MediaFile, MediaKind } from './mediaKeys.js';
import { isMediaReferenced } from './mediaReferences.js';

/** A grant outlives its holder's tokens, so the holder's account is checked here. */
function matchActiveViewer({ userId }: Viewer): SQL | undefined {
  if (userId === null) return undefined;
  return sql`exists (select from ${users} where id = ${userId} and deleted_at is null)`;
}

function matchViewableRecords(viewer: Viewer, kind: MediaKind): SQL {
  if (kind === 'avatar') return matchVisibleUsers(users.id, viewer);
  return kind === 'photo' ? matchBuildsWithViewablePhotos(viewer) : matchViewableBuilds(viewer);
}

export function canViewMedia(
  database: Queryable,
  viewer: Viewer,
  file: MediaFile
): Promise<boolean> {
  const isViewable = and(matchActiveViewer(viewer), matchViewableRecords(viewer, file.kind));
  return isMediaReferenced(database, file, isViewable);
}
