import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { visibilityEnum } from './enums.js';
import { users } from './users.js';

export const collections = pgTable(
  'collections',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    visibility: visibilityEnum().notNull().default('private'),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [index('collections_owner_index').on(table.ownerId, table.createdAt)]
);

export type CollectionRow = typeof collections.$inferSelect;
