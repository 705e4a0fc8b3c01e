import { setTimeout } from 'node:timers/promises';

import type { Context } from '../../src/context.js';
import { matchLiveJobs } from '../../src/jobs/jobProgress.js';
import { jobs } from '../../src/shared/database/tables/jobs.js';
import { repeatTask } from '../../src/shared/repeatTask.js';

const POLL_INTERVAL_MS = 500;

async function hasLiveJobs({ database }: Context): Promise<boolean> {
  return (await database.$count(jobs, matchLiveJobs())) > 0;
}

/** Starts `run` when no job is live. A new job aborts it, and it starts again after that job. */
export async function runPreemptibleTask<Result>(
  context: Context,
  run: (signal: AbortSignal) => Promise<Result>,
  shutdownSignal: AbortSignal
): Promise<Result> {
  while (await hasLiveJobs(context)) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: shutdownSignal });
  }

  const controller = new AbortController();
  const abortForLiveJob = async (): Promise<void> => {
    if (await hasLiveJobs(context)) controller.abort();
  };
  const polling = repeatTask(
    { name: 'abortForLiveJob', intervalMs: POLL_INTERVAL_MS, run: abortForLiveJob },
    context.logger,
    controller.signal
  );
  try {
    return await run(AbortSignal.any([controller.signal, shutdownSignal]));
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    return await runPreemptibleTask(context, run, shutdownSignal);
  } finally {
    controller.abort();
    await polling;
  }
}
