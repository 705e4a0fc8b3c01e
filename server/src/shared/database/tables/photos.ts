import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { bytea } from '../columns.js';
import { builds } from './builds.js';
import { angleEnum, type SlotAngle } from './enums.js';

/** One upload slot of a build. It holds a photo once `imageKey` is set. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildId: uuid()
      .notNull()
      .references(() => builds.id, { onDelete: 'cascade' }),
    angle: angleEnum().$type<SlotAngle>().notNull(),
    order: integer().notNull(),
    // Identifies the client's file, so that chunks of two files are never joined.
    uploadId: uuid(),
    receivedBytes: integer().notNull().default(0),
    totalBytes: integer().notNull().default(0),
    imageKey: text(),
    smallImageKey: text(),
    // SHA-256 of the normalized JPEG, in hex.
    imageHash: text(),
  },
  (table) => [
    unique('photos_slot_unique').on(table.buildId, table.angle),
    check('photos_received_range', sql`${table.receivedBytes} between 0 and ${table.totalBytes}`),
  ]
);

/** The received part of an unfinished upload, which any API instance can continue. */
export const photoChunks = pgTable(
  'photo_chunks',
  {
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: 'cascade' }),
    byteOffset: integer().notNull(),
    data: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.photoId, table.byteOffset] })]
);

export type PhotoRow = typeof photos.$inferSelect;
