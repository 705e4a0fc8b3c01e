import { and, type SQL, sql } from 'drizzle-orm';

import {
  matchBuildsWithViewablePhotos,
  matchViewableBuilds,
  matchVisibleUsers,
  type Viewer,
} from '../builds/buildVisibility.js';
import type { Database } from '../shared/database/database.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { users } from '../shared/database/tables/users.js';
import type { MediaFile } from './mediaKeys.js';
import {
  type FileParameters,
  getFileParameters,
  selectReferencingRecord,
} from './mediaReferences.js';

type AccessParameters = FileParameters & Viewer;

/** A grant outlives its holder's tokens, so the holder's account is checked here. */
function matchActiveViewer({ userId }: Placeholders<Viewer>): SQL {
  return sql`(${userId}::uuid is null
    or exists (select from ${users} where id = ${userId} and deleted_at is null))`;
}

function matchViewableRecords({
  isAvatar,
  isPhoto,
  ...viewer
}: Placeholders<AccessParameters>): SQL {
  if (isAvatar) return matchVisibleUsers(users.id, viewer);
  return isPhoto ? matchBuildsWithViewablePhotos(viewer) : matchViewableBuilds(viewer);
}

const queryViewableRecord = defineQuery(
  (database, placeholders: Placeholders<AccessParameters>) => {
    const isViewable = and(matchActiveViewer(placeholders), matchViewableRecords(placeholders));
    return selectReferencingRecord(database, placeholders, isViewable);
  }
);

export async function canViewMedia(
  database: Database,
  viewer: Viewer,
  file: MediaFile
): Promise<boolean> {
  const rows = await queryViewableRecord(database, { ...viewer, ...getFileParameters(file) });
  return rows.length > 0;
}
