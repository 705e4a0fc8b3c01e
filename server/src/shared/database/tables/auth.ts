import { index, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { AdapterPayload } from 'oidc-provider';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { users } from './users.js';

export const logins = pgTable('logins', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  // Normalized by `emailSchema`.
  email: text().notNull().unique('logins_email_unique'),
  passwordHash: text().notNull(),
});

export const passwordResets = pgTable(
  'password_resets',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => logins.userId, { onDelete: 'cascade' }),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('password_resets_user_index').on(table.userId)]
);

/** One row for each signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    /** Null once the account is deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)]
);

/** The OpenID provider's interactions, browser sessions, grants, codes and tokens. */
export const oidcRecords = pgTable(
  'oidc_records',
  {
    model: text().notNull(),
    id: text().notNull(),
    payload: jsonb().$type<AdapterPayload>().notNull(),
    uid: text(),
    grantId: text(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.model, table.id] }),
    index('oidc_records_uid_index').on(table.uid),
    index('oidc_records_grant_index').on(table.grantId),
  ]
);
