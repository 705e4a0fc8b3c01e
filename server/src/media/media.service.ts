import { buffer } from 'node:stream/consumers';

import { eq, isNull, lt, or, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import { unreferencedMedia } from '../shared/database/tables/media.js';
import { addMilliseconds, MS_PER_MINUTE } from '../shared/time.js';
import { createMediaKey, type MediaKind, parseMediaKey } from './mediaKeys.js';
import { isMediaReferenced } from './mediaReferences.js';

/** Exceeds the longest time between writing a file and committing the row that references it. */
const RESERVATION_MS = 30 * MS_PER_MINUTE;
const MAX_DELETIONS_PER_RUN = 1000;

/**
 * Writes a file and returns its key. Unless a row stores the key within `RESERVATION_MS`, the file
 * is deleted again, so a caller that fails or dies has nothing to clean up.
 */
export async function storeMedia(
  { database, mediaStore, getCurrentTime }: Context,
  kind: MediaKind,
  recordId: string,
  data: Buffer
): Promise<string> {
  const key = createMediaKey(kind, recordId);
  const reservedUntil = addMilliseconds(getCurrentTime(), RESERVATION_MS);
  await database.insert(unreferencedMedia).values({ key, reservedUntil });
  await mediaStore.writeFile(key, data);
  return key;
}

export async function readMedia({ mediaStore }: Context, key: string): Promise<Buffer> {
  return buffer(await mediaStore.openFile(key));
}

/**
 * Stops at the first failure and leaves the rest for the next run. The order is random, so that a
 * file that can never be deleted does not block the others.
 */
export async function deleteUnreferencedMedia({
  database,
  logger,
  mediaStore,
  getCurrentTime,
}: Context): Promise<void> {
  const { reservedUntil } = unreferencedMedia;
  const files = await database
    .select()
    .from(unreferencedMedia)
    .where(or(isNull(reservedUntil), lt(reservedUntil, getCurrentTime())))
    .orderBy(sql`random()`)
    .limit(MAX_DELETIONS_PER_RUN);
  for (const { key } of files) {
    const file = parseMediaKey(key);
    // A restore or replication writes rows without triggers, which leaves their keys listed.
    if (file && (await isMediaReferenced(database, file))) {
      logger.warn(
        { key },
        'File is kept: a row holds its key although unreferenced_media lists it'
      );
    } else {
      await mediaStore.deleteFile(key);
    }
    await database.delete(unreferencedMedia).where(eq(unreferencedMedia.key, key));
  }
}
