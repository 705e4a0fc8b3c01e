import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { TIMESTAMP_OPTIONS } from '../columns.js';
import { builds } from './builds.js';
import {
  jobPriorityEnum,
  jobStageEnum,
  jobStateEnum,
  meshQualityEnum,
  quotaPeriodEnum,
} from './enums.js';
import { users } from './users.js';

export const jobs = pgTable(
  'jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    // Null once the build is deleted: the job still counts towards the daily limit.
    buildId: uuid().references(() => builds.id, { onDelete: 'set null' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    meshQuality: meshQualityEnum().notNull(),
    priority: jobPriorityEnum().notNull(),
    isRetry: boolean().notNull().default(false),
    // The allowance and the month that paid for the job. Null for a retry.
    chargedPeriod: quotaPeriodEnum(),
    chargedMonth: date(),
    state: jobStateEnum().notNull().default('queued'),
    stage: jobStageEnum().notNull().default('queued'),
    attempts: integer().notNull().default(0),
    // A fencing token: only the worker that holds it may change a running job.
    attemptId: uuid(),
    // The expected duration of one attempt, from the run times of recent jobs.
    etaSeconds: integer().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    // The first pickup, from which the timeout counts.
    startedAt: timestamp(TIMESTAMP_OPTIONS),
    attemptStartedAt: timestamp(TIMESTAMP_OPTIONS),
    heartbeatAt: timestamp(TIMESTAMP_OPTIONS),
    finishedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    check(
      'jobs_running_has_attempt',
      sql`(${table.state} = 'running') = (${table.attemptId} is not null)`
    ),
    check('jobs_retry_is_free', sql`${table.isRetry} = (${table.chargedPeriod} is null)`),
    // A build has at most one first job and one retry, and at most one of them is live.
    uniqueIndex('jobs_build_unique').on(table.buildId, table.isRetry),
    uniqueIndex('jobs_live_unique')
      .on(table.buildId)
      .where(sql`${table.state} in ('queued', 'running')`),
    index('jobs_user_index').on(table.userId, table.createdAt),
    index('jobs_succeeded_index')
      .on(table.meshQuality, table.finishedAt)
      .where(sql`${table.state} = 'succeeded'`),
  ]
);

export type JobRow = typeof jobs.$inferSelect;
