import { sql } from 'drizzle-orm';
import { index, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { builds } from './builds.js';
import { reportReasonEnum, reportStatusEnum } from './enums.js';
import { users } from './users.js';

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    buildId: uuid()
      .notNull()
      .references(() => builds.id, { onDelete: 'cascade' }),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: reportReasonEnum().notNull(),
    status: reportStatusEnum().notNull().default('open'),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('reports_open_unique')
      .on(table.buildId, table.reporterId)
      .where(sql`${table.status} = 'open'`),
    index('reports_build_index').on(table.buildId),
    index('reports_reporter_index').on(table.reporterId),
  ]
);
