import { and, eq, inArray } from 'drizzle-orm';

import type { StoredModel } from '../builds/models.service.js';
import type { Context } from '../context.js';
import { refundQuota } from '../quotas/quotas.service.js';
import { builds } from '../shared/database/tables/builds.js';
import { type JobRow, jobs } from '../shared/database/tables/jobs.js';
import type { Transaction } from '../shared/database/transaction.js';
import { matchLiveJobs } from './jobProgress.js';
import type { Failure } from './jobs.schemas.js';

// The ways in which a live job stops running. Each caller holds the user's lock and has read `job`
// under it, which is why a job ends, and is refunded, only once.

const MAX_ATTEMPT_COUNT = 2;

/** An interrupted job goes first, because its timeout is already counting. */
export const QUEUE_PRIORITIES = { normal: 0, high: 1, interrupted: 2 };

export type FailureCause = Pick<Failure, 'code' | 'angle'>;

async function endJob(
  { getCurrentTime }: Context,
  transaction: Transaction,
  job: JobRow,
  state: 'succeeded' | 'failed'
): Promise<void> {
  await transaction
    .update(jobs)
    .set({ state, attemptId: null, finishedAt: getCurrentTime() })
    .where(eq(jobs.id, job.id));
  if (state === 'failed') await refundQuota(transaction, job);
}

/** Deleting a build ends its job first, so a live job always has one. */
export function getBuildId(liveJob: JobRow): string {
  if (liveJob.buildId === null) throw new Error(`Live job ${liveJob.id} has no build`);
  return liveJob.buildId;
}

export async function completeJob(
  context: Context,
  transaction: Transaction,
  job: JobRow,
  model: StoredModel
): Promise<void> {
  await endJob(context, transaction, job, 'succeeded');
  await transaction
    .update(builds)
    .set({ ...model, status: 'ready' })
    .where(eq(builds.id, getBuildId(job)));
}

export async function failJob(
  context: Context,
  transaction: Transaction,
  job: JobRow,
  { code, angle }: FailureCause
): Promise<void> {
  await endJob(context, transaction, job, 'failed');
  await transaction
    .update(builds)
    .set({ status: 'failed', failureReason: code, failureAngle: angle })
    .where(eq(builds.id, getBuildId(job)));
}

/** The build stays `processing`. */
export async function requeueJob(
  { queue }: Context,
  transaction: Transaction,
  job: JobRow,
  attemptCount: number
): Promise<void> {
  await transaction
    .update(jobs)
    .set({ state: 'queued', stage: 'queued', attemptId: null, attempts: attemptCount })
    .where(eq(jobs.id, job.id));
  await queue.enqueueJob(transaction, job.id, QUEUE_PRIORITIES.interrupted);
}

/** Handles a failure that the photos did not cause, and that another attempt may not repeat. */
export function failAttempt(
  context: Context,
  transaction: Transaction,
  job: JobRow
): Promise<void> {
  if (job.attempts < MAX_ATTEMPT_COUNT) return requeueJob(context, transaction, job, job.attempts);
  return failJob(context, transaction, job, { code: 'reconstruction_failed', angle: null });
}

/** A worker that runs one of the jobs stops at its next heartbeat. */
export async function cancelJobs(
  context: Context,
  transaction: Transaction,
  userId: string,
  buildIds: string[]
): Promise<void> {
  const liveJobs = await transaction
    .select()
    .from(jobs)
    .where(and(eq(jobs.userId, userId), inArray(jobs.buildId, buildIds), matchLiveJobs()));
  for (const job of liveJobs) await endJob(context, transaction, job, 'failed');
}
