import type { Context } from '../../context.js';
import { SCHEDULED_TASKS } from '../../scheduledTasks.js';
import { repeatTask } from '../../shared/repeatTask.js';
import { startNextAttempt } from './attempts.js';
import type { ModelGenerator } from './ModelGenerator.js';
import { runAttempt } from './runAttempt.js';

const POLL_INTERVAL_MS = 500;

export interface Worker {
  /** Returns the running jobs to the queue and waits for the running tasks. */
  stop(): Promise<void>;
}

/** Runs up to `WORKER_CONCURRENCY` jobs at a time, and the scheduled tasks. */
export function startWorker(context: Context, generateModel: ModelGenerator): Worker {
  const { config, logger } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const runningAttempts = new Set<Promise<unknown>>();

  async function startQueuedJobs(): Promise<void> {
    while (runningAttempts.size < config.WORKER_CONCURRENCY && !signal.aborted) {
      const attempt = await startNextAttempt(context);
      if (!attempt) return;
      const runningAttempt = runAttempt(context, attempt, generateModel, signal)
        // The job stays `running` until `failAbandonedAttempts` finds it.
        .catch((error: unknown) =>
          logger.error({ err: error, jobId: attempt.id }, 'Attempt outcome was not recorded')
        )
        .finally(() => runningAttempts.delete(runningAttempt));
      runningAttempts.add(runningAttempt);
    }
  }

  const tasks = [
    { name: 'startQueuedJobs', intervalMs: POLL_INTERVAL_MS, run: startQueuedJobs },
    ...SCHEDULED_TASKS.map(({ run, intervalSeconds }) => ({
      name: run.name,
      intervalMs: intervalSeconds * 1000,
      run: () => run(context),
    })),
  ];
  const runningTasks = tasks.map((task) => repeatTask(task, logger, signal));

  return {
    async stop() {
      controller.abort();
      await Promise.all(runningTasks);
      await Promise.all(runningAttempts);
    },
  };
}
