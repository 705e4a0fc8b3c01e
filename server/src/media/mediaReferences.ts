import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../shared/database/database.js';
import { builds } from '../shared/database/tables/builds.js';
import { photos } from '../shared/database/tables/photos.js';
import { users } from '../shared/database/tables/users.js';
import type { MediaFile } from './mediaKeys.js';

function matchBuildsWithFile({ key, kind }: MediaFile): SQL {
  if (kind === 'photo') {
    return sql`exists (select from ${photos} where ${photos.buildId} = ${builds.id}
      and ${key} in (${photos.imageKey}, ${photos.smallImageKey}))`;
  }
  return sql`${key} in (${builds.modelKey}, ${builds.usdzKey},
    ${builds.thumbnailKey}, ${builds.smallThumbnailKey})`;
}

/** `condition` restricts the record that holds the key: an avatar's user, or any other file's build. */
export async function isMediaReferenced(
  database: Queryable,
  file: MediaFile,
  condition?: SQL
): Promise<boolean> {
  const { key, kind, recordId } = file;
  const recordCount = await (kind === 'avatar'
    ? database.$count(users, and(eq(users.id, recordId), eq(users.avatarKey, key), condition))
    : database.$count(builds, and(eq(builds.id, recordId), matchBuildsWithFile(file), condition)));
  return recordCount > 0;
}
