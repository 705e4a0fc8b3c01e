import { and, eq, sql } from 'drizzle-orm';

import { createBuildNotFoundError } from '../builds/buildQueries.js';
import { matchViewableBuilds, type Viewer } from '../builds/buildVisibility.js';
import type { Context } from '../context.js';
import type { Queryable } from '../shared/database/database.js';
import { type BuildRow, builds } from '../shared/database/tables/builds.js';
import { reports } from '../shared/database/tables/reports.js';
import { runTransaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import type { NewReport } from './moderation.schemas.js';

/** A user has one open report per build: a repeat replaces its reason. */
export async function createReport(
  { database, getCurrentTime }: Context,
  reporterId: string,
  { buildId, reason, linkToken }: NewReport
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const build = await lockViewableBuild(transaction, { userId: reporterId, linkToken }, buildId);
    if (build.ownerId === reporterId) {
      throw new ApiError('invalid_request', "buildId must be another user's build");
    }
    if (build.hidden) throw new ApiError('build_hidden', `Build ${buildId} is already hidden`);
    await transaction
      .insert(reports)
      .values({ buildId, reporterId, reason, createdAt: getCurrentTime() })
      .onConflictDoUpdate({
        target: [reports.buildId, reports.reporterId],
        targetWhere: sql`status = 'open'`,
        set: { reason },
      });
  });
}

/** Applies `hideBuild`, `unhideBuild` or `dismissReports` to a build that the moderator may see. */
export async function moderateBuild(
  { database }: Context,
  moderator: Viewer,
  buildId: string,
  applyAction: (transaction: Queryable, buildId: string) => Promise<void>
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await lockViewableBuild(transaction, moderator, buildId);
    await applyAction(transaction, buildId);
  });
}

export async function hideBuild(transaction: Queryable, buildId: string): Promise<void> {
  await transaction.update(builds).set({ hidden: true }).where(eq(builds.id, buildId));
  await closeReports(transaction, buildId, 'actioned');
}

/** The build's reports stay closed. */
export async function unhideBuild(transaction: Queryable, buildId: string): Promise<void> {
  await transaction.update(builds).set({ hidden: false }).where(eq(builds.id, buildId));
}

export function dismissReports(transaction: Queryable, buildId: string): Promise<void> {
  return closeReports(transaction, buildId, 'dismissed');
}

/** The lock keeps a new report from staying open on a build that is being hidden. */
async function lockViewableBuild(
  transaction: Queryable,
  viewer: Viewer,
  buildId: string
): Promise<BuildRow> {
  const [build] = await transaction
    .select()
    .from(builds)
    .where(and(eq(builds.id, buildId), matchViewableBuilds(viewer)))
    .for('no key update');
  if (!build) throw createBuildNotFoundError(buildId);
  return build;
}

async function closeReports(
  transaction: Queryable,
  buildId: string,
  status: 'actioned' | 'dismissed'
): Promise<void> {
  await transaction
    .update(reports)
    .set({ status })
    .where(and(eq(reports.buildId, buildId), eq(reports.status, 'open')));
}
