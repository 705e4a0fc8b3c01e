import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../shared/database/database.js';
import {
  defineQuery,
  type Placeholders,
  type PreparableQuery,
} from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { photos } from '../shared/database/tables/photos.js';
import { users } from '../shared/database/tables/users.js';
import type { MediaFile } from './mediaKeys.js';

export interface FileParameters extends Pick<MediaFile, 'key' | 'recordId'> {
  isAvatar: boolean;
  isPhoto: boolean;
}

export function getFileParameters({ key, kind, recordId }: MediaFile): FileParameters {
  return { key, recordId, isAvatar: kind === 'avatar', isPhoto: kind === 'photo' };
}

function matchBuildsWithFile({ key, isPhoto }: Placeholders<FileParameters>): SQL {
  if (isPhoto) {
    return sql`exists (select from ${photos} where ${photos.buildId} = ${builds.id}
      and ${key} in (${photos.imageKey}, ${photos.smallImageKey}))`;
  }
  return sql`${key} in (${builds.modelKey}, ${builds.usdzKey},
    ${builds.thumbnailKey}, ${builds.smallThumbnailKey})`;
}

/** Selects the record that holds the key: an avatar's user, or any other file's build. */
export function selectReferencingRecord(
  database: Database,
  file: Placeholders<FileParameters>,
  condition?: SQL
): PreparableQuery<{ id: string }[]> {
  const table = file.isAvatar ? users : builds;
  const hasKey = file.isAvatar ? eq(users.avatarKey, file.key) : matchBuildsWithFile(file);
  return database
    .select({ id: table.id })
    .from(table)
    .where(and(eq(table.id, file.recordId), hasKey, condition));
}

const queryReferencingRecord = defineQuery((database, file: Placeholders<FileParameters>) =>
  selectReferencingRecord(database, file)
);

export async function isMediaReferenced(database: Database, file: MediaFile): Promise<boolean> {
  return (await queryReferencingRecord(database, getFileParameters(file))).length > 0;
}
