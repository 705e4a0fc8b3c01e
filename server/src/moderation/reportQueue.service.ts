import { and, count, countDistinct, desc, eq, max, sql } from 'drizzle-orm';

import { mapBuildSummary } from '../builds/builds.mapper.js';
import { BUILD_SUMMARY_COLUMNS } from '../builds/buildSummaries.js';
import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { defineQuery, type Placeholders } from '../shared/database/preparedQuery.js';
import { builds } from '../shared/database/tables/builds.js';
import { reports } from '../shared/database/tables/reports.js';
import { users } from '../shared/database/tables/users.js';
import {
  createPage,
  type CursorParameters,
  DEFAULT_PAGE_SIZE,
  getCursorParameters,
  matchRowsAfterPosition,
  PAGE_LIMIT,
} from '../shared/http/pagination.js';
import type { ReportQueue, ReportQueueQuery, ReportReason } from './moderation.schemas.js';

/** Blocks do not apply, or an owner could leave the queue by blocking the moderators. */
const HAS_ACTIVE_OWNER = matchVisibleUsers(builds.ownerId, { userId: null });

/** A literal, so that a reused plan can read the partial index of open reports. */
const IS_OPEN = sql`${reports.status} = 'open'`;

interface QueueParameters extends CursorParameters {
  isHiddenList: boolean;
}

const queryReportedBuilds = defineQuery(
  (database, { isHiddenList, ...position }: Placeholders<QueueParameters>) => {
    const isListed = isHiddenList ? builds.hidden : IS_OPEN;
    const isCounted = isHiddenList ? eq(reports.status, 'actioned') : IS_OPEN;
    const lastReportedAt = max(reports.createdAt);
    const sortTime = sql`coalesce(${lastReportedAt}, ${builds.createdAt})`.mapWith(
      builds.createdAt
    );
    return database
      .select({
        ...BUILD_SUMMARY_COLUMNS,
        reportCount: count(reports.id),
        reasons: sql<
          ReportReason[]
        >`array_remove(array_agg(distinct ${reports.reason}), null)::text[]`,
        lastReportedAt,
        sortTime,
      })
      .from(builds)
      .innerJoin(users, eq(users.id, builds.ownerId))
      .leftJoin(reports, and(eq(reports.buildId, builds.id), isCounted))
      .where(and(isListed, HAS_ACTIVE_OWNER))
      .groupBy(builds.id, users.id)
      .having(matchRowsAfterPosition(sortTime, builds.id, position))
      .orderBy(desc(sortTime), desc(builds.id))
      .limit(PAGE_LIMIT);
  }
);

/** Lists one entry per build, the most recently reported first. */
export async function listReports(
  context: Context,
  moderator: Viewer,
  { status, cursor }: ReportQueueQuery
): Promise<ReportQueue> {
  const rows = await queryReportedBuilds(context.database, {
    isHiddenList: status === 'hidden',
    ...getCursorParameters(cursor),
  });
  const page = createPage(rows, DEFAULT_PAGE_SIZE, (row) => ({
    time: row.sortTime,
    id: row.build.id,
  }));
  return {
    items: page.items.map((row) => ({
      build: mapBuildSummary(context, moderator, row),
      reportCount: row.reportCount,
      reasons: row.reasons,
      lastReportedAt: row.lastReportedAt?.toISOString() ?? null,
    })),
    nextCursor: page.nextCursor,
    openCount: await countReportedBuilds(context),
  };
}

async function countReportedBuilds({ database }: Context): Promise<number> {
  const [{ buildCount }] = await database
    .select({ buildCount: countDistinct(reports.buildId) })
    .from(reports)
    .innerJoin(builds, eq(builds.id, reports.buildId))
    .where(and(IS_OPEN, HAS_ACTIVE_OWNER));
  return buildCount;
}
