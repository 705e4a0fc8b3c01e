import { and, count, countDistinct, desc, eq, max, sql } from 'drizzle-orm';

import { mapBuildSummary } from '../builds/builds.mapper.js';
import { BUILD_SUMMARY_COLUMNS } from '../builds/buildSummaries.js';
import { matchVisibleUsers, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import { builds } from '../shared/database/tables/builds.js';
import { reports } from '../shared/database/tables/reports.js';
import { users } from '../shared/database/tables/users.js';
import { createPage, DEFAULT_PAGE_SIZE, matchRowsAfterCursor } from '../shared/http/pagination.js';
import type { ReportQueue, ReportQueueQuery, ReportReason } from './moderation.schemas.js';

/** Blocks do not apply, or an owner could leave the queue by blocking the moderators. */
const HAS_ACTIVE_OWNER = matchVisibleUsers(builds.ownerId, { userId: null });

const IS_OPEN = eq(reports.status, 'open');

const CONDITIONS_BY_STATUS = {
  open: { isListed: IS_OPEN, isCounted: IS_OPEN },
  hidden: { isListed: eq(builds.hidden, true), isCounted: eq(reports.status, 'actioned') },
};

/** Lists one entry per build, the most recently reported first. */
export async function listReports(
  context: Context,
  moderator: Viewer,
  { status, cursor }: ReportQueueQuery
): Promise<ReportQueue> {
  const { isListed, isCounted } = CONDITIONS_BY_STATUS[status];
  const lastReportedAt = max(reports.createdAt);
  const sortTime = sql`coalesce(${lastReportedAt}, ${builds.createdAt})`.mapWith(builds.createdAt);
  const rows = await context.database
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
    .having(matchRowsAfterCursor(sortTime, builds.id, cursor))
    .orderBy(desc(sortTime), desc(builds.id))
    .limit(DEFAULT_PAGE_SIZE + 1);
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
