import { setTimeout } from 'node:timers/promises';

import type { Logger } from 'pino';

interface RepeatedTask {
  name: string;
  /** The delay between the end of one run and the start of the next. */
  intervalMs: number;
  run: () => Promise<void>;
}

/** Runs a task now and repeatedly until `signal` aborts. A failed run is logged and ends nothing. */
export async function repeatTask(
  { name, intervalMs, run }: RepeatedTask,
  logger: Logger,
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted) {
    await run().catch((error: unknown) => logger.error({ err: error, task: name }, 'Task failed'));
    await setTimeout(intervalMs, undefined, { signal }).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }
}
