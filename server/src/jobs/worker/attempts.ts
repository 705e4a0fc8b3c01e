import { randomUUID } from 'node:crypto';

import { and, eq, lt, type SQL } from 'drizzle-orm';

import type { Context } from '../../context.js';
import { builds } from '../../shared/database/tables/builds.js';
import { type JobRow, jobs } from '../../shared/database/tables/jobs.js';
import {
  lockUser,
  runTransaction,
  runUserTransaction,
  type Transaction,
} from '../../shared/database/transaction.js';
import { addMilliseconds, MS_PER_MINUTE } from '../../shared/time.js';
import { matchLiveJobs } from '../jobProgress.js';
import { failAttempt, failJob, getBuildId } from '../jobTransitions.js';

const JOB_TIMEOUT_MS = 15 * MS_PER_MINUTE;
const HEARTBEAT_TIMEOUT_MS = 30_000;

/** A running job, as read by the worker that holds its `attemptId`. */
export type Attempt = JobRow & { attemptId: string; buildId: string };

type JobTransition = (transaction: Transaction, job: JobRow) => Promise<void>;

/** Returns null when the job was cancelled while it waited. */
async function startAttempt(
  { getCurrentTime }: Context,
  transaction: Transaction,
  jobId: string
): Promise<Attempt | null> {
  const isQueuedJob = and(eq(jobs.id, jobId), eq(jobs.state, 'queued'));
  const [queuedJob] = await transaction.select().from(jobs).where(isQueuedJob);
  if (!queuedJob) return null;
  await lockUser(transaction, queuedJob.userId);
  const attemptId = randomUUID();
  const currentTime = getCurrentTime();
  const [job] = await transaction
    .update(jobs)
    .set({
      state: 'running',
      stage: 'locating',
      attempts: queuedJob.attempts + 1,
      attemptId,
      startedAt: queuedJob.startedAt ?? currentTime,
      attemptStartedAt: currentTime,
      heartbeatAt: currentTime,
    })
    .where(isQueuedJob)
    .returning();
  if (!job) return null;
  const buildId = getBuildId(job);
  await transaction.update(builds).set({ status: 'processing' }).where(eq(builds.id, buildId));
  return { ...job, attemptId, buildId };
}

/** Returns null when no job is queued. */
export async function startNextAttempt(context: Context): Promise<Attempt | null> {
  for (;;) {
    const { jobId, attempt } = await runTransaction(context.database, async (transaction) => {
      const jobId = await context.queue.dequeueJob(transaction);
      return {
        jobId,
        attempt: jobId === null ? null : await startAttempt(context, transaction, jobId),
      };
    });
    if (attempt || jobId === null) return attempt;
  }
}

function matchAttempt({ id, attemptId }: Attempt): SQL | undefined {
  return and(eq(jobs.id, id), eq(jobs.attemptId, attemptId));
}

/** Returns false when the attempt was cancelled, timed out or superseded. */
export async function recordHeartbeat(
  { database, getCurrentTime }: Context,
  attempt: Attempt,
  stage: JobRow['stage']
): Promise<boolean> {
  const { rowCount } = await database
    .update(jobs)
    .set({ heartbeatAt: getCurrentTime(), stage })
    .where(matchAttempt(attempt));
  return rowCount === 1;
}

/** Applies `transition` to each job that matches `condition`, and still does under its user's lock. */
async function transitionJobs(
  { database }: Context,
  condition: SQL | undefined,
  transition: JobTransition
): Promise<void> {
  for (const { id, userId } of await database.select().from(jobs).where(condition)) {
    await runUserTransaction(database, userId, async (transaction) => {
      const [job] = await transaction
        .select()
        .from(jobs)
        .where(and(eq(jobs.id, id), condition));
      if (job) await transition(transaction, job);
    });
  }
}

/** Does nothing when the attempt was cancelled, timed out or superseded. */
export async function endAttempt(
  context: Context,
  attempt: Attempt,
  transition: JobTransition
): Promise<void> {
  await failTimedOutJobs(context);
  await transitionJobs(context, matchAttempt(attempt), transition);
}

export function failTimedOutJobs(context: Context): Promise<void> {
  const hasTimedOut = lt(
    jobs.startedAt,
    addMilliseconds(context.getCurrentTime(), -JOB_TIMEOUT_MS)
  );
  return transitionJobs(context, and(matchLiveJobs(), hasTimedOut), (transaction, job) =>
    failJob(context, transaction, job, { code: 'timeout', angle: null })
  );
}

/** Ends the attempts of workers that have stopped sending heartbeats. */
export function failAbandonedAttempts(context: Context): Promise<void> {
  const isAbandoned = lt(
    jobs.heartbeatAt,
    addMilliseconds(context.getCurrentTime(), -HEARTBEAT_TIMEOUT_MS)
  );
  return transitionJobs(
    context,
    and(eq(jobs.state, 'running'), isAbandoned),
    (transaction, job) => {
      context.logger.warn({ jobId: job.id }, 'Attempt has no recent heartbeat');
      return failAttempt(context, transaction, job);
    }
  );
}
