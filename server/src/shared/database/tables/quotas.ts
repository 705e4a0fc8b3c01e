import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { users } from './users.js';

export const quotaUsages = pgTable(
  'quota_usages',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    // The first day of the UTC month to which `modelsUsed` refers.
    periodStart: date().notNull(),
    // Models charged to a paid plan in that month.
    modelsUsed: integer().notNull(),
    // Models charged to any plan.
    lifetimeModels: integer().notNull(),
  },
  (table) => [
    check('quota_usages_range', sql`${table.modelsUsed} between 0 and ${table.lifetimeModels}`),
  ]
);
