import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';

/**
 * Files of the media store that no row references. The `track_media_keys` trigger adds a key when
 * its row is deleted or changed, and removes it when a row takes it. A new media key column must be
 * added to that trigger, or its files are deleted.
 */
export const unreferencedMedia = pgTable('unreferenced_media', {
  key: text().primaryKey(),
  // Protects a new file until its row is committed. Null means that it can be deleted at once.
  reservedUntil: timestamp(TIMESTAMP_OPTIONS),
});
