import { and, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../context.js';
import { clampValue } from '../reconstruction/math/scalar.js';
import type { ModelQuality } from '../reconstruction/types.js';
import type { Queryable } from '../shared/database/database.js';
import type { BuildRow } from '../shared/database/tables/builds.js';
import { type JobRow, jobs } from '../shared/database/tables/jobs.js';
import type { Progress } from './jobs.schemas.js';

const RECENT_JOB_COUNT = 20;
/** Applies until a job of the same quality has succeeded. */
const DEFAULT_RUN_SECONDS = 20;

const PERCENT_RANGE_BY_STAGE: Record<JobRow['stage'], [number, number]> = {
  queued: [0, 0],
  locating: [1, 35],
  shaping: [35, 60],
  texturing: [60, 90],
  finishing: [90, 99],
};

/** What a build shows of its latest job. */
export interface JobStatus {
  progress: Progress | null;
  isRetry: boolean;
}

export function matchLiveJobs(): SQL {
  return inArray(jobs.state, ['queued', 'running']);
}

/** Returns the mean run time of the latest successful jobs of `meshQuality`. */
export async function estimateRunSeconds(
  database: Queryable,
  meshQuality: ModelQuality
): Promise<number> {
  const recentJobs = await database
    .select({
      seconds: sql`extract(epoch from ${jobs.finishedAt} - ${jobs.attemptStartedAt})`.mapWith(
        Number
      ),
    })
    .from(jobs)
    .where(and(eq(jobs.state, 'succeeded'), eq(jobs.meshQuality, meshQuality)))
    .orderBy(desc(jobs.finishedAt))
    .limit(RECENT_JOB_COUNT);
  if (recentJobs.length === 0) return DEFAULT_RUN_SECONDS;
  const totalSeconds = recentJobs.reduce((total, { seconds }) => total + seconds, 0);
  return Math.max(1, Math.round(totalSeconds / recentJobs.length));
}

/**
 * Divides the work ahead of a queued job among the workers. While jobs wait, every worker is busy,
 * so the running jobs count the workers; on average each of them is half done.
 */
async function estimateQueueSeconds(database: Queryable, job: JobRow): Promise<number> {
  const isRunning = eq(jobs.state, 'running');
  const isAhead = sql`(${jobs.priority} > ${job.priority}
    or (${jobs.priority} = ${job.priority} and ${jobs.createdAt} <= ${job.createdAt.toISOString()}))`;
  const [{ workSeconds, workerCount }] = await database
    .select({
      workSeconds:
        sql`coalesce(sum(${jobs.etaSeconds} * case when ${isRunning} then 0.5 else 1 end), 0)`.mapWith(
          Number
        ),
      workerCount: sql`count(*) filter (where ${isRunning})`.mapWith(Number),
    })
    .from(jobs)
    .where(and(matchLiveJobs(), ne(jobs.id, job.id), sql`(${isRunning} or ${isAhead})`));
  return workSeconds / Math.max(1, workerCount);
}

async function getProgress(
  { database, getCurrentTime }: Context,
  job: JobRow
): Promise<Progress | null> {
  if (job.state === 'queued') {
    const queueSeconds = await estimateQueueSeconds(database, job);
    return { stage: 'queued', percent: 0, etaSeconds: Math.ceil(queueSeconds) + job.etaSeconds };
  }
  if (job.state !== 'running' || job.attemptStartedAt === null) return null;
  const elapsedSeconds = (getCurrentTime().getTime() - job.attemptStartedAt.getTime()) / 1000;
  const percent = Math.round(
    clampValue((100 * elapsedSeconds) / job.etaSeconds, ...PERCENT_RANGE_BY_STAGE[job.stage])
  );
  // A job that has overrun its stage is extrapolated from its own speed.
  const totalSeconds = Math.max(job.etaSeconds, (100 * elapsedSeconds) / percent);
  return {
    stage: job.stage,
    percent,
    etaSeconds: Math.ceil((totalSeconds * (100 - percent)) / 100),
  };
}

/** Returns the status by build id, for the builds that are queued, processing or failed. */
export async function getJobStatuses(
  context: Context,
  buildRows: Pick<BuildRow, 'id' | 'status'>[]
): Promise<Map<string, JobStatus>> {
  const statuses = new Map<string, JobStatus>();
  const buildIds = buildRows
    .filter(({ status }) => status !== 'ready' && status !== 'uploading')
    .map(({ id }) => id);
  if (buildIds.length === 0) return statuses;
  // A retry is sorted last, so that it replaces the first job in the map.
  const jobRows = await context.database
    .select()
    .from(jobs)
    .where(inArray(jobs.buildId, buildIds))
    .orderBy(jobs.isRetry);
  for (const job of jobRows) {
    if (job.buildId === null) continue;
    statuses.set(job.buildId, { progress: await getProgress(context, job), isRetry: job.isRetry });
  }
  return statuses;
}
