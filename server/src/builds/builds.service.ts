import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { assertCollectionOwned } from '../collections/collections.service.js';
import type { Context } from '../context.js';
import { cancelJobs } from '../jobs/jobTransitions.js';
import { builds } from '../shared/database/tables/builds.js';
import { users } from '../shared/database/tables/users.js';
import { runUserTransaction } from '../shared/database/transaction.js';
import { createBuildNotFoundError, getOwnedBuild } from './buildQueries.js';
import type { BuildChanges, Publication } from './builds.schemas.js';
import { assertBuildReady } from './models.service.js';
import { recordPublishedBuildId } from './publishedBuildIds.js';

function matchOwnedBuilds(userId: string, buildIds: string[]): SQL | undefined {
  return and(eq(builds.ownerId, userId), inArray(builds.id, buildIds));
}

/** An optional text that the user left empty is stored as null. */
export function clearEmptyTexts<Details extends BuildChanges>(details: Details): Details {
  const { description, setNumber } = details;
  return {
    ...details,
    description: description === '' ? null : description,
    setNumber: setNumber === '' ? null : setNumber,
  };
}

/** Returns the count of changed builds. Ids of missing builds and of other users' are ignored. */
export function updateBuilds(
  { database, getCurrentTime }: Context,
  userId: string,
  buildIds: string[],
  changes: BuildChanges
): Promise<number> {
  return runUserTransaction(database, userId, async (transaction) => {
    await assertCollectionOwned(transaction, userId, changes.collectionId);
    const { rowCount } = await transaction
      .update(builds)
      .set({ ...clearEmptyTexts(changes), updatedAt: getCurrentTime() })
      .where(matchOwnedBuilds(userId, buildIds));
    return rowCount ?? 0;
  });
}

export async function updateBuild(
  context: Context,
  userId: string,
  buildId: string,
  changes: BuildChanges
): Promise<void> {
  const updatedCount = await updateBuilds(context, userId, [buildId], changes);
  if (updatedCount === 0) throw createBuildNotFoundError(buildId);
}

/**
 * Cancels and refunds unfinished jobs; photos, reports and files follow by cascade and trigger.
 * Returns the count of deleted builds. Ids of missing builds and of other users' are ignored.
 */
export function deleteBuilds(
  context: Context,
  userId: string,
  buildIds: string[]
): Promise<number> {
  return runUserTransaction(context.database, userId, async (transaction) => {
    await cancelJobs(context, transaction, userId, buildIds);
    const { rowCount } = await transaction.delete(builds).where(matchOwnedBuilds(userId, buildIds));
    return rowCount ?? 0;
  });
}

export async function deleteBuild(
  context: Context,
  userId: string,
  buildId: string
): Promise<void> {
  const deletedCount = await deleteBuilds(context, userId, [buildId]);
  if (deletedCount === 0) throw createBuildNotFoundError(buildId);
}

/** Republishing keeps the first publication time, and a hidden build stays hidden. */
export function publishBuild(
  { database, getCurrentTime }: Context,
  userId: string,
  buildId: string,
  { showPhotos, allowExport }: Publication
): Promise<void> {
  return runUserTransaction(database, userId, async (transaction) => {
    const build = await getOwnedBuild(transaction, userId, buildId);
    assertBuildReady(build);
    await recordPublishedBuildId(transaction, buildId);
    const publishedAt = build.publishedAt ?? getCurrentTime();
    await transaction
      .update(users)
      .set({ defaultShowPhotos: showPhotos, defaultAllowExport: allowExport })
      .where(eq(users.id, userId));
    await transaction
      .update(builds)
      .set({ isPublished: true, publishedAt, showPhotos, allowExport })
      .where(eq(builds.id, buildId));
  });
}

export async function unpublishBuild(
  { database }: Context,
  userId: string,
  buildId: string
): Promise<void> {
  const { rowCount } = await runUserTransaction(database, userId, (transaction) =>
    transaction
      .update(builds)
      .set({ isPublished: false })
      .where(matchOwnedBuilds(userId, [buildId]))
  );
  if (!rowCount) throw createBuildNotFoundError(buildId);
}
