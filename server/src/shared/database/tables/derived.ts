import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { themeEnum } from './enums.js';

// Read-only for the application: triggers on builds, users and follows write these tables at commit
// (see the derived_tables and search_indexes migrations). They include deleted accounts until the
// purge and ignore blocks, so readers apply the visibility rule.

/** One row for each build that is published and not hidden. */
export const buildSearchDocuments = pgTable(
  'build_search_documents',
  {
    buildId: uuid().primaryKey(),
    ownerId: uuid().notNull(),
    publishedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    theme: themeEnum().notNull(),
    foldedText: text().notNull(),
  },
  (table) => [index('build_search_documents_time_index').on(table.publishedAt, table.buildId)]
);

/** One row for each user who has a profile. */
export const userSearchDocuments = pgTable(
  'user_search_documents',
  {
    userId: uuid().primaryKey(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    foldedText: text().notNull(),
  },
  (table) => [index('user_search_documents_time_index').on(table.createdAt, table.userId)]
);

/** Counts the builds that are published and not hidden. A count of 0 has no row. */
export const builderThemeCounts = pgTable(
  'builder_theme_counts',
  {
    ownerId: uuid().notNull(),
    theme: themeEnum().notNull(),
    buildCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.theme] }),
    index('builder_theme_counts_rank_index').on(table.theme, table.buildCount, table.ownerId),
  ]
);

/** The totals of `builderThemeCounts`. */
export const themeCounts = pgTable('theme_counts', {
  theme: themeEnum().primaryKey(),
  buildCount: integer().notNull(),
  builderCount: integer().notNull(),
});

/** A count of 0 has no row. */
export const followerCounts = pgTable('follower_counts', {
  userId: uuid().primaryKey(),
  followerCount: integer().notNull(),
});
