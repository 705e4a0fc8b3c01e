import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytea, TIMESTAMP_OPTIONS } from '../columns.js';
import { collections } from './collections.js';
import {
  angleEnum,
  buildStatusEnum,
  failureReasonEnum,
  meshQualityEnum,
  type SlotAngle,
  themeEnum,
} from './enums.js';
import { users } from './users.js';

export const builds = pgTable(
  'builds',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    collectionId: uuid().references(() => collections.id, { onDelete: 'set null' }),
    title: text().notNull(),
    theme: themeEnum().notNull(),
    description: text(),
    pieceCount: integer(),
    setNumber: text(),
    status: buildStatusEnum().notNull().default('uploading'),
    // Fixed when the first job is created.
    meshQuality: meshQualityEnum(),
    failureReason: failureReasonEnum(),
    failureAngle: angleEnum().$type<SlotAngle>(),
    isPublished: boolean().notNull().default(false),
    // The first publication; republishing keeps it.
    publishedAt: timestamp(TIMESTAMP_OPTIONS),
    showPhotos: boolean().notNull().default(false),
    allowExport: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    linkToken: text().unique('builds_link_token_unique'),
    modelKey: text(),
    usdzKey: text(),
    thumbnailKey: text(),
    smallThumbnailKey: text(),
    widthCm: doublePrecision(),
    heightCm: doublePrecision(),
    depthCm: doublePrecision(),
    isSizeEstimated: boolean().notNull().default(true),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    updatedAt: timestamp(TIMESTAMP_OPTIONS)
      .notNull()
      .defaultNow()
      .$onUpdate(() => new Date()),
  },
  (table) => {
    const isListed = sql`${table.isPublished} and not ${table.hidden}`;
    return [
      check('builds_piece_count_range', sql`${table.pieceCount} between 1 and 100000`),
      check(
        'builds_ready_has_model',
        sql`${table.status} <> 'ready' or ${table.modelKey} is not null`
      ),
      check(
        'builds_failed_has_reason',
        sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`
      ),
      check(
        'builds_published_is_ready',
        sql`not ${table.isPublished} or (${table.status} = 'ready' and ${table.publishedAt} is not null)`
      ),
      index('builds_owner_index').on(table.ownerId, table.createdAt, table.id),
      index('builds_collection_index').on(table.collectionId),
      index('builds_listed_index').on(table.publishedAt, table.id).where(isListed),
      index('builds_listed_theme_index')
        .on(table.theme, table.publishedAt, table.id)
        .where(isListed),
      index('builds_listed_owner_index')
        .on(table.ownerId, table.publishedAt, table.id)
        .where(isListed),
      index('builds_hidden_index')
        .on(table.id)
        .where(sql`${table.hidden}`),
      index('builds_uploading_index')
        .on(table.createdAt)
        .where(sql`${table.status} = 'uploading'`),
    ];
  }
);

export type BuildRow = typeof builds.$inferSelect;

/** The SHA-256 of every build id that was ever published. A row outlives its build and names no user. */
export const publishedBuildIds = pgTable('published_build_ids', { idHash: bytea().primaryKey() });
