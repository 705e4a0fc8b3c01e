import { and, eq, gt } from 'drizzle-orm';

import { getActivePlan } from '../billing/plans.js';
import { getOwnedBuild } from '../builds/buildQueries.js';
import type { Context } from '../context.js';
import { assertPhotosReady, listPhotoSlots } from '../photos/photos.service.js';
import { assertModelAllowed, chargeQuota } from '../quotas/quotas.service.js';
import { builds } from '../shared/database/tables/builds.js';
import { jobs } from '../shared/database/tables/jobs.js';
import type { UserRow } from '../shared/database/tables/users.js';
import { runUserTransaction, type Transaction } from '../shared/database/transaction.js';
import { ApiError } from '../shared/errors/ApiError.js';
import { addMilliseconds, MS_PER_DAY } from '../shared/time.js';
import { estimateRunSeconds } from './jobProgress.js';
import { QUEUE_PRIORITIES } from './jobTransitions.js';

/** Failed jobs are refunded, so the quota alone does not bound a user's compute. */
const MAX_JOBS_PER_DAY = 30;

type NewJob = Omit<typeof jobs.$inferInsert, 'etaSeconds' | 'createdAt'> & { buildId: string };

async function assertBelowDailyLimit(
  transaction: Transaction,
  userId: string,
  currentTime: Date
): Promise<void> {
  const windowStart = addMilliseconds(currentTime, -MS_PER_DAY);
  const jobCount = await transaction.$count(
    jobs,
    and(eq(jobs.userId, userId), gt(jobs.createdAt, windowStart))
  );
  if (jobCount >= MAX_JOBS_PER_DAY) {
    throw new ApiError(
      'daily_job_limit_reached',
      `A user starts at most ${MAX_JOBS_PER_DAY} jobs in 24 hours`
    );
  }
}

async function insertJob(
  { queue, getCurrentTime }: Context,
  transaction: Transaction,
  newJob: NewJob
): Promise<void> {
  const { buildId, userId, meshQuality } = newJob;
  const createdAt = getCurrentTime();
  await assertBelowDailyLimit(transaction, userId, createdAt);
  const etaSeconds = await estimateRunSeconds(transaction, meshQuality);
  const [job] = await transaction
    .insert(jobs)
    .values({ ...newJob, etaSeconds, createdAt })
    .returning();
  await transaction
    .update(builds)
    .set({ status: 'queued', meshQuality, failureReason: null, failureAngle: null })
    .where(eq(builds.id, buildId));
  await queue.enqueueJob(transaction, job.id, QUEUE_PRIORITIES[job.priority]);
}

/** Charges the quota and queues the build's first job. A repeated call changes nothing. */
export function createJob(context: Context, user: UserRow, buildId: string): Promise<void> {
  return runUserTransaction(context.database, user.id, async (transaction) => {
    const build = await getOwnedBuild(transaction, user.id, buildId);
    if (build.status !== 'uploading') return;
    const currentTime = context.getCurrentTime();
    const photoSlots = await listPhotoSlots(transaction, buildId);
    await assertModelAllowed(transaction, user, photoSlots.length, currentTime);
    assertPhotosReady(photoSlots);
    const charge = await chargeQuota(transaction, user, currentTime);
    const { meshQuality, hasPriority } = getActivePlan(user, currentTime);
    const priority = hasPriority ? 'high' : 'normal';
    await insertJob(context, transaction, { ...charge, buildId, meshQuality, priority });
  });
}

/** Queues the one free retry, with the first job's quality and priority. Repeatable while it runs. */
export function retryBuild(context: Context, userId: string, buildId: string): Promise<void> {
  return runUserTransaction(context.database, userId, async (transaction) => {
    const build = await getOwnedBuild(transaction, userId, buildId);
    const [firstJob, retryJob] = await transaction
      .select()
      .from(jobs)
      .where(eq(jobs.buildId, buildId))
      .orderBy(jobs.isRetry);
    if (retryJob && retryJob.state !== 'failed') return;
    if (retryJob || build.status !== 'failed') {
      throw new ApiError('retry_unavailable', 'Only a failed build can be retried, and only once');
    }
    const { meshQuality, priority } = firstJob;
    await insertJob(context, transaction, {
      buildId,
      userId,
      meshQuality,
      priority,
      isRetry: true,
    });
  });
}
