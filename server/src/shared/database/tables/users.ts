import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { bannerPatternEnum, planEnum, profileColorEnum, themeEnum } from './enums.js';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: text().notNull().unique('users_auth_subject_unique'),
    // `handle` and `displayName` are null until Profile setup.
    handle: text().unique('users_handle_unique'),
    displayName: text(),
    bio: text(),
    avatarKey: text(),
    profileColor: profileColorEnum().notNull().default('violet'),
    bannerPattern: bannerPatternEnum().notNull().default('dots'),
    favoriteThemes: themeEnum().array().notNull().default([]),
    // In display order. Readers skip builds that were unpublished or deleted since.
    pinnedBuildIds: uuid().array().notNull().default([]),
    // The purchased plan; `getActivePlan` applies `planExpiresAt`.
    plan: planEnum().notNull().default('free'),
    planExpiresAt: timestamp(TIMESTAMP_OPTIONS),
    isModerator: boolean().notNull().default(false),
    defaultShowPhotos: boolean().notNull().default(true),
    defaultAllowExport: boolean().notNull().default(true),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    check('users_handle_format', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
    check(
      'users_profile_complete',
      sql`(${table.handle} is null) = (${table.displayName} is null)`
    ),
    check(
      'users_paid_plan_expires',
      sql`${table.plan} = 'free' or ${table.planExpiresAt} is not null`
    ),
    index('users_deleted_index')
      .on(table.id)
      .where(sql`${table.deletedAt} is not null`),
  ]
);

export type UserRow = typeof users.$inferSelect;
